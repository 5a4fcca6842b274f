import { Badge } from '@mantine/core';
import { IconScale } from '@tabler/icons-react';
import { ANSWER_HOURS } from '@towfolk/domain/claims';
import { formatDuration, formatMoment } from '@towfolk/domain/format';
import { inspectionDueIn } from '@towfolk/domain/inspections';
import { openDispute } from '../../api/trips';
import { ReasonDialog } from '../form/ReasonDialog';
import { Facts, Panel } from '../ui';
import { useNow } from '../../stores/clock';
import { listCollectionFacts } from './collectionFacts';
import { HandoverActions } from './HandoverActions';

const DUE_FIELDS = { pickup: 'startsAt', return: 'dueAt' };

const DisputeButton = ({ trip }) => (
  <ReasonDialog
    danger
    label="Trailer never came back"
    icon={IconScale}
    title="Open a dispute for the missing trailer?"
    explanation={`The trip becomes disputed and the listing is paused. The renter has ${ANSWER_HOURS} hours to answer before it can be decided.`}
    readers="Both people will read this."
    confirm="Open dispute"
    save={(why) => openDispute(trip.id, why)}
    done="The trip is now disputed."
  />
);

const listSelfServiceFacts = ({ accessCodeOpenedAt, autoConfirmAt, timeZone }) => ({
  'Self-service code': accessCodeOpenedAt
    ? `Opened ${formatMoment(accessCodeOpenedAt, timeZone)}`
    : 'Not opened',
  'The host’s silence confirms': autoConfirmAt && formatMoment(autoConfirmAt, timeZone),
});

/** The pickup or return that a trip waits for, with the ways to get it moving. */
export function HandoverPanel({ trip }) {
  const now = useNow();
  const kind = inspectionDueIn(trip.status);
  if (!kind) return null;

  const lateBy = now - Date.parse(trip[DUE_FIELDS[kind]]);
  const timing =
    lateBy > 0 ? (
      <Badge color="bad">{formatDuration(lateBy)} late</Badge>
    ) : (
      <Badge color="neutral">Due in {formatDuration(-lateBy)}</Badge>
    );
  return (
    <Panel title={`Awaiting ${kind}`} aside={timing}>
      {trip.selfService && <Facts facts={listSelfServiceFacts(trip)} />}
      {trip.delivery && kind === 'return' && lateBy > 0 && (
        <Facts facts={listCollectionFacts(trip.collectionFailedAt, trip.timeZone)} />
      )}
      <HandoverActions trip={trip} kind={kind}>
        {trip.actions.includes('escalate') && <DisputeButton trip={trip} />}
      </HandoverActions>
    </Panel>
  );
}
