import { hasUnreportedLateDays } from '@towfolk/domain/bills';
import { formatCount, formatMoment } from '@towfolk/domain/format';
import { Column, IconLine, ValueLine } from '../../../components/ui';

const COLLECTION_ADVICE = {
  owner:
    'Bill only the days on which it wasn’t ready to collect. Support may check any that you didn’t report.',
  renter: 'Dispute any day on which it was ready to collect.',
};

/** The times that a bill's late days come from. */
export function ReturnTimes({ bill, booking }) {
  const { timeZone, role } = booking;
  const { dueAt, receivedAt, recordedAt, maxLateDays, recordedLateDays } = bill;
  const { collectionFailedAt, earlierLateDays } = bill;
  const [due, received, recorded] = [dueAt, receivedAt, recordedAt ?? receivedAt].map((instant) =>
    formatMoment(instant, timeZone),
  );
  const canChangeDays = bill.status === 'draft' || bill.actions.includes('dispute');
  return (
    <Column gap="sm">
      <ValueLine label="Due" value={due} />
      {collectionFailedAt && (
        <ValueLine label="Not ready" value={formatMoment(collectionFailedAt, timeZone)} />
      )}
      {recorded !== received && <ValueLine label="Phone’s time" value={recorded} />}
      <ValueLine label={recorded === received ? 'Returned' : 'Received'} value={received} />
      {recordedLateDays < maxLateDays && (
        <IconLine icon="cloud-offline-outline">
          {`The return reached Towfolk later than the phone says it was recorded. By the phone, it makes ${formatCount(recordedLateDays, 'late day')}.`}
        </IconLine>
      )}
      {canChangeDays && hasUnreportedLateDays(bill, booking) && (
        <IconLine icon="car-outline">{COLLECTION_ADVICE[role]}</IconLine>
      )}
      {earlierLateDays > 0 && (
        <IconLine icon="receipt-outline">
          {`This leaves out the ${formatCount(earlierLateDays, 'late day')} billed earlier.`}
        </IconLine>
      )}
    </Column>
  );
}
