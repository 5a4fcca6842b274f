import {
  CHANGE_CAUSES,
  CHANGE_LABELS,
  formatDifference,
  listMovedHandovers,
} from '@towfolk/domain/changes';
import { DAY_MS } from '@towfolk/domain/dates';
import { useAction } from '../../hooks/useAction';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { payments } from '../../services/payments';
import { SubmitFooter } from '../form';
import { TimeLeft } from '../trips/TimeLeft';
import { Badge, Card, Column, Notice, Row, Text } from '../ui';
import { getFirstName } from './proposalWording';

const FAILED_STATUSES = ['declined', 'expired', 'unpaid'];

function WithdrawButton({ booking }) {
  const withdrawal = useAction(() => payments.answerChange(booking, 'withdraw'), {
    refreshes: TRIP_SUBJECTS,
    success: 'Change withdrawn',
  });
  return (
    <SubmitFooter
      title="Withdraw change"
      kind="secondary"
      compact
      busy={withdrawal.busy}
      onPress={withdrawal.run}
    />
  );
}

function OpenChangeCard({ booking }) {
  const { openChange: change, role, timeZone } = booking;
  const name = getFirstName(booking.otherPerson);
  const isHost = role === 'owner';
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong" role="heading" aria-level={2}>
          {isHost ? 'If you accept' : `Waiting for ${name}`}
        </Text>
        {change.isCapturing ? (
          <Badge tone="waiting" label="Charging the card" />
        ) : (
          <TimeLeft until={change.respondBy} />
        )}
      </Row>
      {listMovedHandovers(change.previous, change, timeZone).map(({ label, from, to }) => (
        <Column key={label}>
          <Text>{`${label} ${to}`}</Text>
          <Text variant="caption" color="muted">{`Instead of ${from}`}</Text>
        </Column>
      ))}
      <Text variant="caption" color="muted">
        {isHost
          ? `You earn ${formatDifference(change.payoutDifferenceCents)}.`
          : `It costs ${formatDifference(change.differenceCents)}. Your trip stays as booked until ${name} agrees.`}
      </Text>
      {change.actions.includes('withdraw') && <WithdrawButton booking={booking} />}
    </Card>
  );
}

/** The trip's open change or, for a day, why the renter's last one didn't go through. */
export function ChangeCard({ booking }) {
  const now = useNow();
  if (booking.openChange) return <OpenChangeCard key={booking.openChange.id} booking={booking} />;
  if (!booking.canChange) return null;
  const { status, cause, reason, closedAt } = booking.changes.at(-1) ?? {};
  if (!FAILED_STATUSES.includes(status) || now - new Date(closedAt) > DAY_MS) return null;
  const explanation = reason ? `“${reason}”` : CHANGE_CAUSES[cause];
  return (
    <Notice
      title={CHANGE_LABELS[status].label}
      message={[explanation, 'Your trip stays as booked.'].filter(Boolean).join(' ')}
    />
  );
}
