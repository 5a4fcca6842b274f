import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Icon } from '../ui';

const BOX_SIZE = 22;

/** The visual state of a checkbox or, if `round`, a radio button. Its parent has the role. */
export function CheckMark({ checked, disabled, round }) {
  const styles = useStyles();
  const checkedStyle = disabled ? styles.checkedDisabled : styles.checked;
  return (
    <View style={[styles.box, round && styles.round, checked && checkedStyle]}>
      {checked ? <Icon name="checkmark" size={16} color={disabled ? 'muted' : 'onBrand'} /> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  checkedDisabled: { borderColor: colors.line, backgroundColor: colors.line },
}));
