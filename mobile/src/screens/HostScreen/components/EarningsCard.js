import { useNavigation } from '@react-navigation/native';
import {
  formatMonth,
  formatMonthName,
  formatPrice,
  formatShortMonth,
} from '@towfolk/domain/format';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { EarningsFigures } from '../../../components/hosting/EarningsFigures';
import { Card, IconLine, Tappable, Text } from '../../../components/ui';
import { BAR_HEIGHTS, useStyles } from '../HostScreen.styles';

const roundToDollars = (cents) => Math.round(cents / 100) * 100;

function MonthBar({ month, paidCents, maxCents, isCurrent }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const color = isCurrent ? 'text' : 'muted';
  const height = Math.max(BAR_HEIGHTS.min, (BAR_HEIGHTS.max * paidCents) / maxCents);
  return (
    <Tappable
      label={`${formatMonth(month)}, ${formatPrice(paidCents)}`}
      onPress={() => navigation.navigate('Earnings', { from: month, to: month })}
      style={styles.month}
    >
      <View style={styles.barTrack}>
        {paidCents > 0 && (
          <Text variant="tick" color={color} center allowFontScaling={false}>
            {formatPrice(roundToDollars(paidCents))}
          </Text>
        )}
        <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
      </View>
      <Text variant="tick" color={color} center allowFontScaling={false}>
        {formatShortMonth(month)}
      </Text>
    </Tappable>
  );
}

/** Twelve full-size targets are wider than a phone, so the chart scrolls, from its latest month. */
function EarningsChart({ months }) {
  const styles = useStyles();
  const scrollView = useRef(null);
  const maxCents = Math.max(...months.map(({ paidCents }) => paidCents));
  if (maxCents === 0)
    return <IconLine icon="bar-chart-outline">Payouts will chart here by month.</IconLine>;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current.scrollToEnd({ animated: false })}
      style={styles.chart}
      contentContainerStyle={styles.months}
    >
      {months.map((total) => (
        <MonthBar
          key={total.month}
          {...total}
          maxCents={maxCents}
          isCurrent={total === months.at(-1)}
        />
      ))}
    </ScrollView>
  );
}

export function EarningsCard({ summary }) {
  const { today, earnedCents, onTheWayCents, payoutFailure, months } = summary;
  return (
    <Card>
      <EarningsFigures
        label={`Earned in ${formatMonthName(today)}`}
        paidCents={earnedCents}
        onTheWayCents={onTheWayCents}
        failedCents={payoutFailure?.amountCents}
      />
      <EarningsChart months={months} />
    </Card>
  );
}
