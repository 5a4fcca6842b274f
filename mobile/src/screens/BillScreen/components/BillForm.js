import { formatCount, formatMoment } from '@towfolk/domain/format';
import { SubmitFooter } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Card, Divider, IconButton, Row, RowGroup, Section, Text } from '../../../components/ui';
import { styles } from '../BillScreen.styles';
import { useBillForm } from '../useBillForm';
import { BillTotal } from './BillTotal';
import { EarlierBills } from './EarlierBills';
import { FeeChoice } from './FeeChoice';
import { ReturnTimes } from './ReturnTimes';

const LateDayStepper = ({ value, max, onChange }) => (
  <Row gap="md">
    <Text variant="strong" grow>
      Days to bill
    </Text>
    <IconButton
      icon="remove"
      kind="secondary"
      label="Bill one day fewer"
      disabled={value === 0}
      onPress={() => onChange(value - 1)}
    />
    <Text variant="header" center aria-live="polite" style={styles.dayCount}>
      {value}
    </Text>
    <IconButton
      icon="add"
      kind="secondary"
      label="Bill one day more"
      disabled={value === max}
      onPress={() => onChange(value + 1)}
    />
  </Row>
);

export function BillForm({ booking, draft }) {
  const form = useBillForm(booking, draft);
  const footer = (
    <SubmitFooter
      title="Review and send"
      note={`Open until ${formatMoment(draft.sendBy, booking.timeZone)}.`}
      disabledReason={booking.canBill ? form.disabledReason : 'This trip can no longer be billed.'}
      busy={form.sending.busy}
      onPress={() => form.sending.run()}
    />
  );
  return (
    <Screen title="Send a bill" footer={footer}>
      <TripSummary booking={booking}>
        <TimeLeft until={draft.sendBy} />
      </TripSummary>
      {draft.maxLateDays > 0 && (
        <Section
          title={formatCount(draft.maxLateDays, 'late day')}
          hint="You can bill fewer, or none."
        >
          <Card>
            <ReturnTimes bill={draft} booking={booking} />
            <Divider />
            <LateDayStepper
              value={form.lateDays}
              max={draft.maxLateDays}
              onChange={form.setLateDays}
            />
          </Card>
        </Section>
      )}
      {form.fees.length > 0 && (
        <Section title="Your fees" hint="As listed when this trip was booked.">
          <RowGroup>
            {form.fees.map((fee) => (
              <FeeChoice key={fee.id} fee={fee} onChange={form.changeFee} />
            ))}
          </RowGroup>
        </Section>
      )}
      <BillTotal price={form.price} role={booking.role} />
      <EarlierBills booking={booking} bills={draft.earlierBills} />
    </Screen>
  );
}
