import { formatMoney, formatPrice, formatSignedMoney } from '@towfolk/domain/format';
import { getTripCoverage } from '@towfolk/domain/pricing';
import { Column, Divider, IconLine, Row, Text, ValueLine } from '../ui';

function whoPays({ role, otherPerson }, { balanceDueCents }) {
  if (role === 'renter') return balanceDueCents ? 'You owe' : 'You paid';
  return `${otherPerson.name} ${balanceDueCents ? 'owes' : 'paid'}`;
}

function describeCoverage(booking) {
  if (booking.keptByRenter)
    return 'Support found that the trailer was kept, so the renter owes the whole award, whatever the coverage.';
  const { name, capCents } = getTripCoverage(booking);
  return capCents
    ? `${name} coverage pays up to ${formatPrice(capCents)}.`
    : 'This trip was booked without coverage.';
}

/** A decision: who pays what, and why. */
export function Settlement({ booking, decision }) {
  const { damageCents, coveredCents, balanceCents, refundCents, reason } = decision;
  const { loweredCents, waivedCents } = decision;
  const to = (party) => (party === booking.role ? 'you' : booking.otherPerson.name);
  return (
    <>
      <Divider />
      <Column gap="sm">
        <Row spread wrap>
          <Text variant="strong">{`Awarded to ${to('owner')}`}</Text>
          <Text variant="header">{formatMoney(damageCents)}</Text>
        </Row>
        {coveredCents > 0 && <ValueLine label="Towfolk pays" value={formatMoney(coveredCents)} />}
        {loweredCents > 0 && (
          <ValueLine label="Lowered by support" value={formatSignedMoney(-loweredCents)} />
        )}
        {waivedCents > 0 && (
          <ValueLine label={`Waived by ${to('owner')}`} value={formatSignedMoney(-waivedCents)} />
        )}
        {balanceCents > 0 && (
          <ValueLine label={whoPays(booking, decision)} value={formatMoney(balanceCents)} />
        )}
        {!balanceCents && booking.role === 'renter' && (
          <ValueLine label="You owe" value="Nothing" color="good" />
        )}
        {refundCents > 0 && (
          <ValueLine label={`Trip refund to ${to('renter')}`} value={formatMoney(refundCents)} />
        )}
        {damageCents > 0 && <IconLine icon="shield-outline">{describeCoverage(booking)}</IconLine>}
      </Column>
      <Divider />
      <Column gap="xs">
        <Text variant="label">Why</Text>
        <Text>{reason}</Text>
      </Column>
    </>
  );
}
