import { SubmitFooter } from '../../components/form';
import { LoadedScreen, Screen } from '../../components/layout';
import { Column, Text } from '../../components/ui';
import { useAccountDeletion, useClosingPreview } from '../../hooks/useAccountDeletion';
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
  const query = useClosingPreview();
  const { run, busy } = useAccountDeletion(userId, () =>
    navigation.popTo('Tabs', { screen: 'Profile' }),
  );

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
