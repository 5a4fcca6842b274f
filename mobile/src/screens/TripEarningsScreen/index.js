import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS, PAYOUT_KINDS, sumEarnings } from '@towfolk/domain/payouts';
import { TRIP_PRICE_SOURCES } from '@towfolk/domain/pricing';
import { CoverageLine } from '../../components/trips/CoverageLine';
import { LoadedTrip } from '../../components/trips/LoadedTrip';
import { PayoutLine } from '../../components/trips/PayoutLine';
import { PriceLines, TotalLine } from '../../components/trips/PriceLines';
import { TripSummary } from '../../components/trips/TripSummary';
import { Button, Card, Column, IconLine, ValueLine } from '../../components/ui';

function Earnings({ booking }) {
  const navigation = useNavigation();
  const { payouts, status, timeZone } = booking;
  const isRequest = status === 'requested';
  const lineItems = booking.lineItems.filter(({ payee }) => payee === 'owner');
  const needsAccount = payouts.some(
    (payout) => payout.status === 'failed' || payout.waitingFor === 'account',
  );
  return (
    <>
      <TripSummary booking={booking} />
      <Card>
        <Column gap="sm">
          {status !== 'cancelled' && <PriceLines price={{ lineItems }} />}
          {payouts
            .filter(({ kind }) => !TRIP_PRICE_SOURCES.includes(kind))
            .map(({ id, kind, amountCents }) => (
              <ValueLine
                key={id}
                label={PAYOUT_KINDS[kind] ?? 'Payout'}
                value={formatMoney(amountCents)}
              />
            ))}
          <ValueLine label="Host fee" value="None" color="good" />
        </Column>
        <TotalLine label="You earn" cents={sumEarnings(booking)} />
        <Column gap="xs">
          {isRequest && (
            <IconLine icon="time-outline">
              {`Pays out ${PAYOUT_DELAY_HOURS} hours after the trip starts.`}
            </IconLine>
          )}
          {payouts.map((payout) => (
            <PayoutLine
              key={payout.id}
              payout={payout}
              timeZone={timeZone}
              withAmount={payouts.length > 1}
            />
          ))}
          <CoverageLine booking={booking} />
        </Column>
        {needsAccount && (
          <Button
            title="Open payout account"
            kind="secondary"
            compact
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        )}
      </Card>
    </>
  );
}

export const TripEarningsScreen = () => (
  <LoadedTrip title="Your earnings">{(booking) => <Earnings booking={booking} />}</LoadedTrip>
);
