import { useQuery } from '@tanstack/react-query';
import { fetchClosingPreview } from '../../api/account';
import { SubmitFooter } from '../../components/form';
import { LoadedScreen, Screen } from '../../components/layout';
import { Column, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { deleteAccount } from '../../services/account';
import { confirm } from '../../stores/question';
import { useViewer } from '../../stores/session';
import { Consequences } from './components/Consequences';
import { UnfinishedBusiness } from './components/UnfinishedBusiness';

const TITLE = 'Delete account';

const LAST_QUESTION = {
  title: 'Delete your account for good?',
  message: 'This happens right away, and not even support can undo it.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  destructive: true,
};

export function DeleteAccountScreen({ navigation }) {
  const userId = useViewer().id;
  const query = useQuery({
    queryKey: ['bookings', 'closing'],
    queryFn: fetchClosingPreview,
    staleTime: 0,
  });
  const { run, busy } = useAction(() => deleteAccount(userId), {
    refreshes: ['bookings'],
    success: 'Your account is deleted',
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Profile' }),
  });

  const renderFooter = ({ ready }) => (
    <SubmitFooter
      title="Delete my account"
      kind="danger"
      busy={busy}
      disabledReason={!ready && 'Available once everything above is settled.'}
      onPress={async () => (await confirm(LAST_QUESTION)) && run()}
    />
  );
  return (
    <LoadedScreen title={TITLE} query={query} skeleton={[80, 240, 140]}>
      {(preview) => (
        <Screen title={TITLE} footer={renderFooter(preview)}>
          <Column gap="sm">
            <Text variant="title" role="heading" aria-level={2}>
              {preview.ready ? 'Before you go' : 'Settle up first'}
            </Text>
            <Text color="muted">
              {preview.ready
                ? 'Deleting is permanent. If you sign in again, you’ll start over with a new account.'
                : 'We wait for these so that nobody loses a trip or money.'}
            </Text>
          </Column>
          {!preview.ready && <UnfinishedBusiness {...preview} />}
          <Consequences />
        </Screen>
      )}
    </LoadedScreen>
  );
}
