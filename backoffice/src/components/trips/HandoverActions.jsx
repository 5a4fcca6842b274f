import { Alert, Button, Group, Text } from '@mantine/core';
import { IconCheck, IconPencil } from '@tabler/icons-react';
import { formatMoment } from '@towfolk/domain/format';
import { awaitedParties, diffRevisions, snapshotRevision } from '@towfolk/domain/inspections';
import { formatParty } from '@towfolk/domain/staff';
import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { useState } from 'react';
import { confirmHandover, recordHandover } from '../../api/trips';
import { ReasonDialog } from '../form/ReasonDialog';
import { nameActor } from './actors';
import { InspectionChanges } from './InspectionChanges';

const EFFECTS = {
  pickup: 'The trip becomes active, and the host’s payout can go out.',
  return: `The trailer counts as returned, and ${CLAIM_HOURS} hours for damage claims begin.`,
};
const READERS = 'Say how you know that it happened. Both people will read this.';

function ConfirmationActions({ trip, inspection, children }) {
  const { kind } = inspection;
  const current = snapshotRevision(inspection);
  // The page refetches by itself, so the revision that the agent has read is pinned.
  const [shown, setShown] = useState(current);
  const awaited = awaitedParties(inspection);
  const whom = awaited.length > 1 ? 'both' : `the ${formatParty(awaited[0])}`;
  const changeAlert = current.revision !== shown.revision && (
    <Alert color="bad" title="This record changed while you were looking">
      <InspectionChanges trip={trip} changes={diffRevisions(shown, current)} />
      <Button variant="default" mt="sm" onClick={() => setShown(current)}>
        I’ve read the changes
      </Button>
    </Alert>
  );
  return (
    <>
      <Text c="dimmed">
        The inspection is recorded, and waits for{' '}
        {awaited.map((party) => nameActor(trip, party)).join(' and ')} to confirm it.
      </Text>
      {changeAlert || <InspectionChanges trip={trip} changes={diffRevisions(undefined, current)} />}
      <Group gap="xs">
        <ReasonDialog
          label={`Confirm for ${whom}`}
          icon={IconCheck}
          title={`Confirm the ${kind} for ${whom}?`}
          explanation={EFFECTS[kind]}
          readers={READERS}
          confirm={`Confirm the ${kind}`}
          save={(values) => confirmHandover(trip.id, { ...values, kind, revision: shown.revision })}
          done={`The ${kind} is confirmed.`}
        >
          {() => changeAlert}
        </ReasonDialog>
        {children}
      </Group>
    </>
  );
}

function RecordingActions({ trip, kind, children }) {
  const setAside = trip.setAsideInspections.findLast((record) => record.kind === kind);
  return (
    <>
      <Text c="dimmed">
        {setAside
          ? `A return was recorded, but the host said on ${formatMoment(setAside.setAsideAt, trip.timeZone)} that the trailer isn’t back.`
          : `No one has recorded the ${kind} inspection.`}
      </Text>
      <Group gap="xs">
        <ReasonDialog
          label="Record it for them"
          icon={IconPencil}
          title={`Record the ${kind} without an inspection?`}
          explanation={`It will have no photos or checklist. ${EFFECTS[kind]}`}
          readers={READERS}
          confirm={`Record the ${kind}`}
          save={(values) => recordHandover(trip.id, { ...values, kind })}
          done={`The ${kind} is recorded.`}
        />
        {children}
      </Group>
    </>
  );
}

/** Confirms the parties' record, or records the handover if there is none. `children` are more buttons. */
export function HandoverActions({ trip, kind, children }) {
  const inspection = trip.inspections[kind];
  return inspection ? (
    <ConfirmationActions key={inspection.id} {...{ trip, inspection, children }} />
  ) : (
    <RecordingActions key={kind} {...{ trip, kind, children }} />
  );
}
