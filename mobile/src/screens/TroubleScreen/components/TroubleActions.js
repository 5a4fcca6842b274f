import { useNavigation } from '@react-navigation/native';
import { QuickActions } from '../../../components/trips/QuickActions';
import { useAction } from '../../../hooks/useAction';
import { callPhone } from '../../../services/outsideApps';
import { sendPositionToHost } from '../../../services/roadTrouble';

export function TroubleActions({ booking }) {
  const navigation = useNavigation();
  const { conversationId, otherPerson, role } = booking;
  const callTitle = role === 'renter' ? 'Call host' : 'Call renter';
  // The conversation shows whether the position is queued, sent or read.
  const positionSending = useAction(() => sendPositionToHost(booking), {
    onSuccess: () =>
      navigation.isFocused() && navigation.navigate('Conversation', { conversationId }),
  });
  const tiles = [
    otherPerson.phone && {
      icon: 'call-outline',
      label: callTitle,
      tileTitle: callTitle,
      onPress: () => callPhone(otherPerson.phone),
    },
    {
      icon: 'location-outline',
      label: 'Send my location',
      tileTitle: 'Send location',
      busy: positionSending.busy,
      onPress: positionSending.run,
    },
    {
      icon: 'medkit-outline',
      label: 'Call 911',
      tileTitle: 'Call 911',
      color: 'bad',
      onPress: () => callPhone('911'),
    },
  ];
  return <QuickActions tiles={tiles.filter(Boolean)} />;
}
