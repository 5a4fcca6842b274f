import { useNavigation } from '@react-navigation/native';
import { hasClaim, getClaimTitle } from '@towfolk/domain/trips';
import { useClaim } from '../../hooks/useClaim';
import { Loaded } from '../layout';
import { TimeLeft } from '../trips/TimeLeft';
import { Button, Card, IconDisc, Row, Section, Titled } from '../ui';
import { ClaimStanding } from './ClaimStanding';

function ClaimLink({ booking, ...button }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      onPress={() => navigation.navigate('Claim', { bookingId: booking.id })}
      {...button}
    />
  );
}

const Invitation = ({ booking }) => (
  <Section title="Damage" action={<TimeLeft until={booking.claimBy} />}>
    <Card>
      <Row gap="md">
        <IconDisc name="construct-outline" tone="neutral" />
        <Titled title="Anything damaged?" detail="If all is well, there’s nothing to do." />
      </Row>
      <ClaimLink booking={booking} title="Report damage" />
    </Card>
  </Section>
);

function ExistingClaim({ booking, isMainAction }) {
  const query = useClaim(booking.id);
  const claim = query.data?.claim;
  return (
    <Section
      title={getClaimTitle(booking)}
      action={claim?.status === 'awaiting_answer' && <TimeLeft until={claim.answerBy} />}
    >
      <Loaded query={query} skeleton={[150]}>
        {({ offerPause }) =>
          claim && (
            <ClaimStanding {...{ booking, claim, offerPause }}>
              {claim.actions.includes('answer') ? (
                <ClaimLink
                  booking={booking}
                  kind={isMainAction ? 'primary' : 'secondary'}
                  title="Answer the claim"
                />
              ) : (
                <ClaimLink booking={booking} title="View the claim" />
              )}
            </ClaimStanding>
          )
        }
      </Loaded>
    </Section>
  );
}

/** Trip detail's section: the offer to report damage, the trip's claim, or nothing. */
export function ClaimCard({ booking, isMainAction }) {
  if (booking.actions.includes('claim')) return <Invitation booking={booking} />;
  return hasClaim(booking) ? <ExistingClaim {...{ booking, isMainAction }} /> : null;
}
