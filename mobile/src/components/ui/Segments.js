import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `options` are `{ value, label, count? }`. */
export function Segments({ options, value, onChange }) {
  const styles = useStyles();
  // Two segments are equally wide. More are sized by their labels, to fit a narrow screen.
  const widthStyle = options.length === 2 && styles.halfWidth;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, widthStyle, selected && styles.selected]}
          >
            <Text
              variant="label"
              color={selected ? 'onBrand' : 'muted'}
              center
              maxFontSizeMultiplier={1.3}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.control,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { backgroundColor: colors.brand },
}));
