import { RouteRow } from '../../../components/account/RouteRow';
import { ListRow, RowGroup } from '../../../components/ui';
import { signOut } from '../../../services/account';
import { confirm } from '../../../stores/question';

const QUESTION = {
  title: 'Sign out of Towfolk?',
  message:
    'Your trips, messages, searches and tow vehicle leave this phone. Anything unsent waits until you sign in again.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Stay signed in',
};

export function LeavingRows() {
  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        onPress={async () => (await confirm(QUESTION)) && signOut()}
      />
      <RouteRow to="DeleteAccount" icon="trash-outline" title="Delete account" destructive />
    </RowGroup>
  );
}
