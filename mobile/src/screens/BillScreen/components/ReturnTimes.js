import { formatCount, formatMoment } from '@towfolk/domain/format';
import { Column, IconLine, ValueLine } from '../../../components/ui';

/** The times that a bill's late days come from. */
export function ReturnTimes({ bill, timeZone }) {
  const { dueAt, receivedAt, recordedAt, maxLateDays, recordedLateDays } = bill;
  const { collectionFailedAt, earlierLateDays } = bill;
  const [due, received, recorded] = [dueAt, receivedAt, recordedAt ?? receivedAt].map((instant) =>
    formatMoment(instant, timeZone),
  );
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
      {earlierLateDays > 0 && (
        <IconLine icon="receipt-outline">
          {`This leaves out the ${formatCount(earlierLateDays, 'late day')} billed earlier.`}
        </IconLine>
      )}
    </Column>
  );
}
