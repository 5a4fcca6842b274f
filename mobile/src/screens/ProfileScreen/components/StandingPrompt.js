import { useNavigation } from '@react-navigation/native';
import { IconDisc, ListRow, RowGroup } from '../../../components/ui';

function promptFor({ suspended, idStatus, idRejectReason }) {
  if (suspended) {
    const detail = 'Booking and listing are locked. Support can help.';
    return { icon: 'pause', tone: 'bad', title: 'Your account is suspended', detail };
  }
  if (idStatus === 'rejected') {
    return { icon: 'camera', tone: 'bad', title: 'Send new ID photos', detail: idRejectReason };
  }
  if (idStatus === 'none') {
    const detail = 'Needed to book or list';
    return { icon: 'shield-checkmark', tone: 'brand', title: 'Get verified', detail };
  }
  return null;
}

/** What stands between this person and booking or listing, if they can do something about it. */
export function StandingPrompt({ viewer }) {
  const navigation = useNavigation();
  const prompt = promptFor(viewer);
  if (!prompt) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc name={prompt.icon} tone={prompt.tone} size={44} />}
        title={prompt.title}
        detail={prompt.detail}
        onPress={() => navigation.navigate('Verification')}
      />
    </RowGroup>
  );
}
