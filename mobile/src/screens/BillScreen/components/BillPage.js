import { BILL_STATUSES } from '@towfolk/domain/bills';
import { formatCount, formatMoment, formatMoney, getStatusLabel } from '@towfolk/domain/format';
import { describeBill } from '@towfolk/domain/trips';
import { InspectionLink } from '../../../components/claims/InspectionLink';
import { SubmitFooter } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { BalanceActions } from '../../../components/payments/BalanceActions';
import { EvidencePhotos } from '../../../components/photos/EvidencePhotos';
import { Quote } from '../../../components/trips/Quote';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Badge, Card, Column, Notice, Section, Text } from '../../../components/ui';
import { useBillWithdrawal } from '../../../hooks/useBill';
import { BillAnswer } from './BillAnswer';
import { BillTotal } from './BillTotal';
import { EarlierBills } from './EarlierBills';
import { ReturnTimes } from './ReturnTimes';

const DENIED_RETURN_MESSAGE =
  'This bill’s return was set aside. The real return can be billed too, but nothing is charged twice.';

function describeFeeAmount({ priceCents, upheldCents }) {
  const price = formatMoney(priceCents);
  if (upheldCents === null || upheldCents === priceCents) return `${price}, as listed at checkout`;
  return `${price}, ${upheldCents ? `lowered to ${formatMoney(upheldCents)}` : 'dropped'} by support`;
}

function Headline({ booking, bill }) {
  const { title, message } = describeBill(booking, bill);
  return (
    <Column gap="sm" align="flex-start">
      {bill.status === 'sent' ? (
        <TimeLeft until={bill.respondBy} />
      ) : (
        <Badge {...getStatusLabel(BILL_STATUSES, bill.status)} />
      )}
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}

function ReductionNotice({ booking, bill }) {
  const balance = booking.balances.find(({ sourceId }) => sourceId === bill.id);
  const reductionCents = balance ? balance.loweredCents + balance.waivedCents : 0;
  if (!reductionCents) return null;
  return <Notice message={`${formatMoney(reductionCents)} was later taken off this total.`} />;
}

function WithdrawButton({ booking }) {
  const { busy, run } = useBillWithdrawal(booking);
  return (
    <SubmitFooter title="Withdraw the bill" kind="secondary" busy={busy} onPress={() => run()} />
  );
}

function renderFooter(booking, bill) {
  if (bill.actions.includes('withdraw')) return <WithdrawButton booking={booking} />;
  if (bill.actions.includes('pay')) return <BillAnswer booking={booking} bill={bill} />;
  return bill.status === 'balance' ? (
    <BalanceActions booking={booking} source="bill" sourceId={bill.id} />
  ) : null;
}

/** A sent bill, as both people see it. */
export function BillPage({ booking, bill }) {
  const { role, timeZone, otherPerson } = booking;
  const { dispute, decision } = bill;
  return (
    <Screen title="Bill" footer={renderFooter(booking, bill)}>
      <TripSummary booking={booking} />
      <Headline booking={booking} bill={bill} />
      {decision && (
        <Quote
          label={`Support’s decision on the ${formatMoney(bill.billedCents)} billed`}
          text={decision.reason}
        />
      )}
      <BillTotal price={bill} role={role} />
      <ReductionNotice booking={booking} bill={bill} />
      {bill.returnDeniedAt && <Notice message={DENIED_RETURN_MESSAGE} />}
      {bill.lateDays > 0 && (
        <Section title="Late return" hint={`The host billed ${formatCount(bill.lateDays, 'day')}`}>
          <Card>
            <ReturnTimes bill={bill} booking={booking} />
          </Card>
        </Section>
      )}
      {bill.fees.map(({ id, name, photos, ...amounts }) => (
        <Section key={id} title={name} hint={describeFeeAmount(amounts)}>
          <EvidencePhotos photos={photos} subject={name} />
        </Section>
      ))}
      {dispute && (
        <Section
          title={role === 'renter' ? 'Your dispute' : `${otherPerson.name}’s dispute`}
          hint={formatMoment(dispute.at, timeZone)}
        >
          {dispute.reason ? <Text selectable>{dispute.reason}</Text> : null}
          <EvidencePhotos photos={dispute.photos} subject="the dispute" />
        </Section>
      )}
      <EarlierBills booking={booking} bills={bill.earlierBills} />
      <InspectionLink booking={booking} />
    </Screen>
  );
}
