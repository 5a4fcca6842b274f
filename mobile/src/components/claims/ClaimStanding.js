import { BalanceActions } from '../payments/BalanceActions';
import { Card, IconDisc, Row, Titled } from '../ui';
import { describeClaim } from './claimWords';
import { PauseOffer } from './PauseOffer';
import { Settlement } from './Settlement';

/** Where a claim stands, and what the viewer can do about it. `children` end the card. */
export function ClaimStanding({ booking, claim, offerPause, children }) {
  const { icon, tone, ...words } = describeClaim(claim, booking);
  const { decision } = claim;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc name={icon} tone={tone} />
        <Titled {...words} />
      </Row>
      {decision && <Settlement booking={booking} decision={decision} />}
      <BalanceActions booking={booking} source="claim" />
      {offerPause && <PauseOffer listingId={booking.listingId} />}
      {children}
    </Card>
  );
}
