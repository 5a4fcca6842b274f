import { useNavigation } from '@react-navigation/native';
import { getSubmissionStatus, hasIdExpired } from '@towfolk/domain/verification';
import { IconDisc, ListRow, RowGroup } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

function getPrompt(viewer, now) {
  const { suspended, idRejectReason } = viewer;
  const idStatus = getSubmissionStatus(viewer);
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
  if (idStatus === 'verified' && hasIdExpired(viewer, now)) {
    const detail = 'Yours has expired. You need a valid one to book.';
    return { icon: 'card', tone: 'brand', title: 'Add a new ID', detail };
  }
  return null;
}

/** What stands between this person and booking or listing, if they can do something about it. */
export function StandingPrompt({ viewer }) {
  const navigation = useNavigation();
  const prompt = getPrompt(viewer, useNow());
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
