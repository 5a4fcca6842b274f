import { useNavigation } from '@react-navigation/native';
import {
  formatMonth,
  formatMonthName,
  formatPrice,
  formatShortMonth,
} from '@towfolk/domain/format';
import { useWindowDimensions, View } from 'react-native';
import { EarningsFigures } from '../../../components/hosting/EarningsFigures';
import { Card, IconLine, Row, Tappable, Text } from '../../../components/ui';
import { BAR_HEIGHTS, useStyles } from '../HostScreen.styles';

const WIDTH_FOR_MONTH_NAMES = 385;

function MonthBar({ month, paidCents, maxCents, isCurrent }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const letterCount = useWindowDimensions().width < WIDTH_FOR_MONTH_NAMES ? 1 : 3;
  const height = Math.max(BAR_HEIGHTS.min, (BAR_HEIGHTS.max * paidCents) / maxCents);
  return (
    <Tappable
      label={`${formatMonth(month)}, ${formatPrice(paidCents)}`}
      onPress={() => navigation.navigate('Earnings', { from: month, to: month })}
      style={styles.month}
    >
      <View style={styles.barTrack}>
        <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
      </View>
      <Text variant="tick" color={isCurrent ? 'text' : 'muted'} center allowFontScaling={false}>
        {formatShortMonth(month).slice(0, letterCount)}
      </Text>
    </Tappable>
  );
}

function EarningsChart({ months }) {
  const styles = useStyles();
  const maxCents = Math.max(...months.map(({ paidCents }) => paidCents));
  if (maxCents === 0)
    return <IconLine icon="bar-chart-outline">Payouts will chart here by month.</IconLine>;
  return (
    <Row gap={null} style={styles.chart}>
      {months.map((total) => (
        <MonthBar
          key={total.month}
          {...total}
          maxCents={maxCents}
          isCurrent={total === months.at(-1)}
        />
      ))}
    </Row>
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
