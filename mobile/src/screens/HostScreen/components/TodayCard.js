import {
  formatCount,
  formatDay,
  formatFacts,
  formatMonthName,
  formatPrice,
} from '@towfolk/domain/format';
import { View } from 'react-native';
import { Card, Tappable, Text, Titled } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useStyles } from '../HostScreen.styles';

const describeCounts = ({ pickupCount, returnCount, outCount }) =>
  formatFacts([
    pickupCount > 0 && formatCount(pickupCount, 'pickup'),
    returnCount > 0 && formatCount(returnCount, 'return'),
    pickupCount + returnCount === 0 && 'No handovers',
    outCount > 0 && `${outCount} out`,
  ]);

function DateTile({ day }) {
  return (
    <View style={useStyles().dateTile}>
      <Text variant="tag" color="onBrand" allowFontScaling={false}>
        {formatDay(day).slice(0, 3)}
      </Text>
      <Text variant="header" color="onBrand" allowFontScaling={false}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

/** Today's handovers and the month's earnings, which open the Upcoming and Payouts tabs. */
export function TodayCard({ summary: { today, todayCounts, earnedCents }, onSelectView }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={styles.todayCard}>
      <Tappable onPress={() => onSelectView('agenda')} style={styles.todayHandovers}>
        {!isNarrow && <DateTile day={today} />}
        <Titled title="Today" detail={todayCounts && describeCounts(todayCounts)} />
      </Tappable>
      <Tappable
        label={`${formatPrice(earnedCents)} earned in ${formatMonthName(today)}`}
        onPress={() => onSelectView('months')}
        style={styles.todayEarnings}
      >
        <Text variant="header">{formatPrice(earnedCents)}</Text>
        <Text variant="caption" color="muted">{`in ${formatMonthName(today)}`}</Text>
      </Tappable>
    </Card>
  );
}
