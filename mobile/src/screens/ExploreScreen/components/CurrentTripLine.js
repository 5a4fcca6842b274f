import { useNavigation } from '@react-navigation/native';
import { Icon, Tappable, Text } from '../../../components/ui';
import { useTripHeadline } from '../../../hooks/useTripHeadline';
import { makeStyles, radius, size, space } from '../../../theme';

export function CurrentTripLine({ booking }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { title } = useTripHeadline(booking);
  return (
    <Tappable
      onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
      style={[styles.line, booking.overdue && styles.overdue]}
    >
      <Icon name="time-outline" size={20} color={booking.overdue ? 'bad' : 'brandText'} />
      <Text variant="label" grow>{`Your trip · ${title}`}</Text>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  overdue: { backgroundColor: colors.badTint },
}));
