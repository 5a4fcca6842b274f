import { formatDay } from '@towfolk/domain/format';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Tappable, Text } from '../ui';

const DISC = 38;
const INKS = {
  blocked: 'muted',
  imported: 'brandText',
  booked: 'good',
  requested: 'waiting',
  chosen: 'onBrand',
};

/** A day's number. Each state has a shape of its own, so none is told by color alone. */
export function DayNumber({ number, state, disabled, small }) {
  const styles = useStyles();
  const faint = state === 'blocked' || (disabled && !state);
  const weight = faint ? 'body' : 'strong';
  return (
    <View style={[styles.disc, styles[state], small && styles.small]}>
      <Text
        variant={small ? 'tag' : weight}
        color={disabled && faint ? 'outline' : INKS[state]}
        maxFontSizeMultiplier={1.3}
        style={(state === 'blocked' || state === 'imported') && styles.struck}
      >
        {number}
      </Text>
    </View>
  );
}

/** react-native-calendars' `dayComponent`. MonthCalendar makes its `marking`. */
export function DayCell({ date, marking, onPress }) {
  const styles = useStyles();
  const { state, note = state, disabled, isToday, isEnd, bandBefore, bandAfter } = marking;
  const selected = isEnd || bandBefore;
  const name = [formatDay(date.dateString), isToday && 'today', note, selected && 'selected'];
  return (
    <Tappable
      label={name.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {bandBefore && <View style={[styles.band, styles.before]} />}
      {bandAfter && <View style={[styles.band, styles.after]} />}
      <DayNumber number={date.day} state={isEnd ? 'chosen' : state} disabled={disabled} />
      {isToday && !isEnd && <View style={styles.todayDot} />}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  small: { width: space.xl, height: space.xl },
  chosen: { backgroundColor: colors.brand },
  booked: { borderRadius: radius.small, backgroundColor: colors.goodTint },
  requested: { borderWidth: size.line, borderStyle: 'dashed', borderColor: colors.waiting },
  blocked: { backgroundColor: colors.raised },
  imported: { borderRadius: radius.small, backgroundColor: colors.brandTint },
  struck: { textDecorationLine: 'line-through' },
  band: { position: 'absolute', width: '51%', height: DISC, backgroundColor: colors.brandTint },
  before: { left: 0 },
  after: { left: '50%' },
  todayDot: {
    position: 'absolute',
    bottom: space.xs + space.xxs,
    width: space.xs,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.brandText,
  },
}));
