import { Badge, Group, Text } from '@mantine/core';
import { IconCheck, IconScale } from '@tabler/icons-react';
import { ANSWER_HOURS } from '@towfolk/domain/claims';
import { formatDuration } from '@towfolk/domain/format';
import { awaitedParties, inspectionDueIn } from '@towfolk/domain/inspections';
import { CLAIM_HOURS } from '@towfolk/domain/trips';
import { confirmHandover, openDispute } from '../../api/trips';
import { ReasonDialog } from '../form/ReasonDialog';
import { Panel } from '../ui';
import { useNow } from '../../stores/clock';
import { nameActor } from './actors';

const HANDOVERS = {
  pickup: {
    due: 'startsAt',
    effect: 'The trip becomes active, and the owner’s payout can go out.',
  },
  return: {
    due: 'dueAt',
    effect: `The trailer counts as returned, and ${CLAIM_HOURS} hours for damage claims begin.`,
  },
};

const ConfirmButton = ({ trip, kind, whom }) => (
  <ReasonDialog
    label={`Confirm for ${whom}`}
    icon={IconCheck}
    title={`Confirm the ${kind} for ${whom}?`}
    explanation={HANDOVERS[kind].effect}
    readers="Say how you know that it happened. Both people can read this."
    confirm={`Confirm the ${kind}`}
    save={(why) => confirmHandover(trip.id, { ...why, kind })}
    done={`The ${kind} is confirmed.`}
  />
);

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

/** The pickup or return that a trip waits for, with the ways to get it moving. */
export function HandoverPanel({ trip }) {
  const now = useNow();
  const kind = inspectionDueIn(trip.status);
  if (!kind) return null;

  const lateBy = now - Date.parse(trip[HANDOVERS[kind].due]);
  const inspection = trip.inspections[kind];
  const mayDispute = trip.actions.includes('escalate');
  const awaited = awaitedParties(inspection ?? {});
  const names = awaited.map((party) => nameActor(trip, party)).join(' and ');
  const timing =
    lateBy > 0 ? (
      <Badge color="bad">{formatDuration(lateBy)} late</Badge>
    ) : (
      <Badge color="neutral">Due in {formatDuration(-lateBy)}</Badge>
    );
  return (
    <Panel title={`Awaiting ${kind}`} aside={timing}>
      <Text c="dimmed">
        {inspection
          ? `The inspection is recorded, and waits for ${names} to confirm it.`
          : `No one has recorded the ${kind} inspection. Once either person does, you can confirm it for the other.`}
      </Text>
      {(inspection || mayDispute) && (
        <Group gap="xs">
          {inspection && (
            <ConfirmButton
              key={kind}
              trip={trip}
              kind={kind}
              whom={awaited.length > 1 ? 'both' : `the ${awaited[0]}`}
            />
          )}
          {mayDispute && <DisputeButton trip={trip} />}
        </Group>
      )}
    </Panel>
  );
}
