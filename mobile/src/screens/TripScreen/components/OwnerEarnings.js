import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS, PAYOUT_KINDS } from '@towfolk/domain/payouts';
import { PayoutLine } from '../../../components/trips/PayoutLine';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Button, Card, Column, IconLine, Section, ValueLine } from '../../../components/ui';
import { CoverageLine } from './CoverageLine';

export function OwnerEarnings({ booking }) {
  const navigation = useNavigation();
  const { payouts, status, timeZone } = booking;
  const isRequest = status === 'requested';
  if (!isRequest && payouts.length === 0) return null;
  const lineItems = booking.lineItems.filter(({ payee }) => payee === 'owner');
  const earned = payouts.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const needsAccount = payouts.some(
    (payout) => payout.status === 'failed' || payout.waitingFor === 'account',
  );
  return (
    <Section title="Your earnings">
      <Card>
        <Column gap="sm">
          {status !== 'cancelled' && <PriceLines price={{ lineItems }} />}
          {payouts
            .filter(({ kind }) => kind !== 'trip')
            .map(({ id, kind, amountCents }) => (
              <ValueLine key={id} label={PAYOUT_KINDS[kind]} value={formatMoney(amountCents)} />
            ))}
          <ValueLine label="Host fee" value="None" color="good" />
        </Column>
        <TotalLine label="You earn" cents={isRequest ? booking.payoutCents : earned} />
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
    </Section>
  );
}
