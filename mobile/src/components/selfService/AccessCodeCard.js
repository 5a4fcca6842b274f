import { formatMoment, preventLineBreaks } from '@towfolk/domain/format';
import { useAccessCodeOpening } from '../../hooks/useAccessCode';
import { SubmitFooter } from '../form';
import { Card, Column, IconDisc, ListRow, Row, Text, Titled } from '../ui';

const TITLE = 'Access code';

function describeAccess({ access, accessCodeOpenedAt, role, otherPerson, timeZone }) {
  const formatInstant = (instant) => preventLineBreaks(formatMoment(instant, timeZone));
  if (access.state === 'withheld') {
    return role === 'owner'
      ? `${otherPerson.name} can’t see it for now. Ask support about this trip.`
      : 'Not available while your account is suspended';
  }
  if (access.state === 'scheduled') return `Opens ${formatInstant(access.opensAt)}`;
  if (access.state === 'trailer_out') return 'Opens once the trailer is back from its last trip';
  if (access.state === 'opened')
    return `${otherPerson.name} opened it ${formatInstant(accessCodeOpenedAt)}`;
  return role === 'owner' ? `${otherPerson.name} can open it now` : 'Open it while you have signal';
}

export const canOpenAccessCode = ({ role, access }) =>
  role === 'renter' && access?.state === 'available';

export function OpenCodeButton({ booking, kind }) {
  const opening = useAccessCodeOpening(booking);
  return (
    <SubmitFooter
      title="Open the access code"
      kind={kind}
      busy={opening.busy}
      onPress={() => opening.run()}
    />
  );
}

/** For the host of a Booking with `access`. */
export const AccessCodeRow = ({ booking }) => (
  <ListRow icon="key-outline" title={TITLE} detail={describeAccess(booking)} />
);

/** The renter's code on a self-service trip, or when it opens. Nothing for any other trip. */
export function AccessCodeCard({ booking }) {
  const { access, status } = booking;
  if (!access) return null;
  return (
    <Card selected={Boolean(access.code)}>
      <Row gap="md">
        <IconDisc name="key" size={36} />
        {access.code ? (
          <Column grow>
            <Text variant="label" color="muted">
              {TITLE}
            </Text>
            <Text variant="total" selectable>
              {access.code}
            </Text>
          </Column>
        ) : (
          <Titled title={TITLE} detail={describeAccess(booking)} />
        )}
      </Row>
      {/* Before the pickup, it is the trip's main button. */}
      {canOpenAccessCode(booking) && status !== 'accepted' && (
        <OpenCodeButton booking={booking} kind="secondary" />
      )}
    </Card>
  );
}
