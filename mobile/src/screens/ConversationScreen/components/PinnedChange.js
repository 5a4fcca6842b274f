import { formatDifference, formatNewTimes } from '@towfolk/domain/changes';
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
        <Text variant="label">{`${formatNewTimes(change, booking.timeZone)}?`}</Text>
        <Text variant="caption" color="muted">
          {`With this change you earn ${formatDifference(change.payoutDifferenceCents)}.`}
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
