import { ChangeAnswer } from '../../../components/changes/ChangeAnswer';
import { useBooking } from '../../../hooks/useBookings';
import { makeStyles, size, space } from '../../../theme';

/** Lets the host answer the pinned trip's open change without leaving the conversation. */
export function PinnedChange({ bookingId }) {
  const styles = useStyles();
  const booking = useBooking(bookingId).data;
  return booking?.openChange ? <ChangeAnswer booking={booking} style={styles.strip} /> : null;
}

const useStyles = makeStyles((colors) => ({
  strip: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: size.line,
    borderColor: colors.line,
  },
}));
