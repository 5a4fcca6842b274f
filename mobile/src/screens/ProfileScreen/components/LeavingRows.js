import { RouteRow } from '../../../components/account/RouteRow';
import { ListRow, RowGroup } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { signOut } from '../../../services/account';
import { confirm } from '../../../stores/question';

const QUESTION = {
  title: 'Sign out of Towfolk?',
  message:
    'Your trips and messages leave this phone. Anything unsent waits until you sign in again.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Stay signed in',
};

export function LeavingRows() {
  const { run, busy } = useAction(signOut);
  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        title={busy ? 'Signing out…' : 'Sign out'}
        trailing={null}
        disabled={busy}
        onPress={async () => (await confirm(QUESTION)) && run()}
      />
      <RouteRow to="DeleteAccount" icon="trash-outline" title="Delete account" destructive />
    </RowGroup>
  );
}
