import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { describeTrip } from '../../../components/chat/describeTrip';
import { Column, Icon, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../ConversationScreen.styles';

const describeOffer = ({ listed, dayPriceCents, approxCity }) => ({
  text: listed
    ? `${formatPrice(dayPriceCents)}/day + fees · ${approxCity}`
    : 'Not listed right now',
  color: 'muted',
});

/** What the conversation is about. It opens the trip if there is one, or else the trailer. */
export function PinnedTrailer({ conversation }) {
  const { trailer, trip } = conversation;
  const navigation = useNavigation();
  const { text, color } = trip ? describeTrip(conversation) : describeOffer(trailer);
  const opens = Boolean(trip) || trailer.listed;
  const open = () =>
    trip
      ? navigation.navigate('Trip', { bookingId: trip.id })
      : navigation.navigate('Trailer', { listingId: trailer.id });
  return (
    <Tappable
      label={`${trip ? 'Trip' : 'Trailer'}: ${trailer.title}, ${text}`}
      disabled={!opens}
      onPress={open}
      style={useStyles().pinned}
    >
      <TrailerThumb trailer={trailer} />
      <Column grow gap="xxs">
        <Text variant="strong" numberOfLines={1}>
          {trailer.title}
        </Text>
        <Text variant={trip ? 'label' : 'caption'} color={color} numberOfLines={2}>
          {text}
        </Text>
      </Column>
      {opens && <Icon name="chevron-forward" size={18} color="muted" />}
    </Tappable>
  );
}
