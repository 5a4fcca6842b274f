import { formatDifference, listMovedHandovers } from '@towfolk/domain/changes';
import { Column, Text } from '../ui';
import { ChangeAnswerButtons } from './ChangeAnswerButtons';

/** A Booking's open change in short, for its host to answer away from the trip's page. */
export function ChangeAnswer({ booking, style }) {
  const change = booking.openChange;
  return (
    <Column gap="sm" style={style}>
      <Column>
        {listMovedHandovers(change.previous, change, booking.timeZone).map(({ label, to }) => (
          <Text key={label} variant="label">{`New ${label.toLowerCase()}: ${to}`}</Text>
        ))}
        <Text variant="caption" color="muted">
          {booking.acceptObstacle?.message ??
            `If you accept, you earn ${formatDifference(change.payoutDifferenceCents)}.`}
        </Text>
      </Column>
      <ChangeAnswerButtons key={change.id} booking={booking} />
    </Column>
  );
}
