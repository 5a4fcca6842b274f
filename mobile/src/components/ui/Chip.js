import { makeStyles, radius, size, space } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Chip({ title, selected, icon, trailingIcon, style, ...props }) {
  const styles = useStyles();
  const color = selected ? 'brandText' : 'text';
  return (
    <Tappable style={[styles.chip, selected && styles.selected, style]} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
}));
