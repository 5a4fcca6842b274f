import { formatDifference, listMovedHandovers } from '@towfolk/domain/changes';
import { ChangeAnswerButtons } from '../../../components/changes/ChangeAnswerButtons';
import { Column, Text } from '../../../components/ui';
import { useBooking } from '../../../hooks/useBookings';
import { makeStyles, size, space } from '../../../theme';

/** Lets the host answer the pinned trip's open change without leaving the conversation. */
export function PinnedChange({ bookingId }) {
  const styles = useStyles();
  const booking = useBooking(bookingId).data;
  const change = booking?.openChange;
  if (!change) return null;
  return (
    <Column gap="sm" style={styles.strip}>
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

const useStyles = makeStyles((colors) => ({
  strip: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: size.line,
    borderColor: colors.line,
  },
}));
