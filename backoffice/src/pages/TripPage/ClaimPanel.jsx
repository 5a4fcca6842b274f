import { Divider, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { formatMoment, formatMoney, formatPrice } from '@towfolk/domain/format';
import { getTripCoverage } from '@towfolk/domain/pricing';
import { ROLE_NAMES } from '@towfolk/domain/staff';
import { getClaimTitle } from '@towfolk/domain/trips';
import { PhotoGrid } from '../../components/photos/PhotoRow';
import { ClaimBadge } from '../../components/records/badges';
import { Facts, Figure, Panel, Quote } from '../../components/ui';
import { nameActor } from '../../components/trips/actors';
import { ClaimWarnings } from './ClaimWarnings';
import { whoPaysWhat } from './whoPaysWhat';

const Side = ({ trip, actor, did, statement: { text, photos, at } }) => (
  <Stack gap="xs">
    <div>
      <Text fw={600}>{nameActor(trip, actor)}</Text>
      <Text size="sm" c="dimmed">
        {did} {formatMoment(at, trip.timeZone)}
      </Text>
    </div>
    <Quote>{text}</Quote>
    <PhotoGrid title={nameActor(trip, actor)} photos={photos} columns={3} />
  </Stack>
);

function Answer({ trip, claim }) {
  const { answer, answerBy, respondent, status } = claim;
  if (answer) return <Side trip={trip} actor={respondent} did="Answered" statement={answer} />;
  const deadline = formatMoment(answerBy, trip.timeZone);
  return (
    <div>
      <Text fw={600}>{nameActor(trip, respondent)}</Text>
      <Text size="sm" c="dimmed">
        {status === 'awaiting_answer'
          ? `Hasn’t answered yet. You can decide once they do, or after ${deadline}.`
          : `Didn’t answer ${status === 'withdrawn' ? 'before it was withdrawn' : `by ${deadline}`}.`}
      </Text>
    </div>
  );
}

const getPanelTitle = (booking, { status }) =>
  status === 'withdrawn' ? 'Earlier dispute' : getClaimTitle(booking);

export function ClaimPanel({ trip, claim, warnings }) {
  const { capCents, name } = getTripCoverage(trip);
  return (
    <Panel title={getPanelTitle(trip, claim)} aside={<ClaimBadge status={claim.status} />}>
      <Group gap={48}>
        {claim.amountCents && <Figure label="Claimed">{formatMoney(claim.amountCents)}</Figure>}
        {claim.answer?.amountCents != null && (
          <Figure label={`${ROLE_NAMES[claim.respondent]}’s estimate`}>
            {formatMoney(claim.answer.amountCents)}
          </Figure>
        )}
        {capCents ? (
          <Figure label={`${name} covers up to`}>{formatPrice(capCents)}</Figure>
        ) : (
          <Figure label="Coverage">{name}</Figure>
        )}
        {claim.decision && (
          <Figure label="Awarded">{formatMoney(claim.decision.damageCents)}</Figure>
        )}
      </Group>
      {warnings && <ClaimWarnings warnings={warnings} />}
      <Divider />
      <SimpleGrid cols={2} spacing="lg">
        <Side
          trip={trip}
          actor={claim.reporter}
          did="Reported"
          statement={{ ...claim, at: claim.createdAt }}
        />
        <Answer trip={trip} claim={claim} />
      </SimpleGrid>
      {claim.decision && (
        <>
          <Divider />
          <SimpleGrid cols={2} spacing="lg">
            <Quote by={`Decided ${formatMoment(claim.decision.at, trip.timeZone)}`}>
              {claim.decision.reason}
            </Quote>
            <Facts facts={whoPaysWhat(claim.decision)} />
          </SimpleGrid>
        </>
      )}
    </Panel>
  );
}
