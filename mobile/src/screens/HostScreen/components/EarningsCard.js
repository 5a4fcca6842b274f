import { useNavigation } from '@react-navigation/native';
import {
  formatMonth,
  formatMonthName,
  formatPrice,
  formatShortMonth,
} from '@towfolk/domain/format';
import { useWindowDimensions, View } from 'react-native';
import { EarningsFigures } from '../../../components/hosting/EarningsFigures';
import { Card, Row, Tappable, Text } from '../../../components/ui';
import { BAR_HEIGHTS, useStyles } from '../HostScreen.styles';

const WIDTH_FOR_MONTH_NAMES = 385;

function MonthBar({ month, paidCents, bestCents, isCurrent }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const letters = useWindowDimensions().width < WIDTH_FOR_MONTH_NAMES ? 1 : 3;
  const height = Math.max(BAR_HEIGHTS.least, (BAR_HEIGHTS.most * paidCents) / bestCents);
  return (
    <Tappable
      label={`${formatMonth(month)}, ${formatPrice(paidCents)}`}
      onPress={() => navigation.navigate('Earnings', { from: month, to: month })}
      style={styles.month}
    >
      <View style={styles.barRoom}>
        <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
      </View>
      <Text variant="tick" color={isCurrent ? 'text' : 'muted'} center allowFontScaling={false}>
        {formatShortMonth(month).slice(0, letters)}
      </Text>
    </Tappable>
  );
}

export function EarningsCard({ summary: { today, earnedCents, onTheWayCents, months } }) {
  const bestCents = Math.max(1, ...months.map(({ paidCents }) => paidCents));
  return (
    <Card>
      <EarningsFigures
        label={`Earned in ${formatMonthName(today)}`}
        paidCents={earnedCents}
        unpaidCents={onTheWayCents}
      />
      <Row gap={null} style={useStyles().chart}>
        {months.map((total) => (
          <MonthBar
            key={total.month}
            {...total}
            bestCents={bestCents}
            isCurrent={total === months.at(-1)}
          />
        ))}
      </Row>
    </Card>
  );
}
