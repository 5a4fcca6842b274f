import { SignInInvitation } from '../../components/account/SignInInvitation';
import { Screen } from '../../components/layout';
import { useViewer } from '../../stores/session';
import { BellButton } from './components/BellButton';
import { AllThreads, UnreadOnly } from './components/InboxLists';
import { InboxTools } from './components/InboxTools';

export function InboxScreen({ route, navigation }) {
  const viewer = useViewer();
  if (!viewer) {
    return (
      <Screen tabTitle="Inbox">
        <SignInInvitation
          illustration="messages"
          title="Ask before you tow"
          message="Sign in to message hosts about their trailers and to plan the pickup."
        />
      </Screen>
    );
  }
  const show = route.params?.show === 'unread' ? 'unread' : 'all';
  const List = show === 'unread' ? UnreadOnly : AllThreads;
  const setShow = (chosen) => navigation.setParams({ show: chosen });
  return (
    <Screen key={viewer.id} tabTitle="Inbox" action={<BellButton />} scroll={false}>
      <InboxTools show={show} onShow={setShow} />
      <List onShowAll={() => setShow('all')} />
    </Screen>
  );
}
