import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields';
import { Screen } from '../../components/layout';
import { Avatar, Button, Column, ListRow, RowGroup, Text } from '../../components/ui';
import { signOut } from '../../services/account';
import { useViewer } from '../../stores/session';

function CurrentAccount() {
  const viewer = useViewer();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar person={viewer} size={36} />}
        title="Google account"
        detail={viewer.email}
        trailing={<Button title="Switch" label="Switch account" kind="link" onPress={signOut} />}
      />
    </RowGroup>
  );
}

export function CompleteProfileScreen() {
  const form = usePersonalDetailsForm();
  return (
    <Screen
      title="Your details"
      closes
      footer={<Button title="Continue" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          Welcome to Towfolk
        </Text>
        <Text color="muted">Two details, so that people know who they’re meeting.</Text>
      </Column>
      <PersonalDetailsFields form={form} />
      <CurrentAccount />
    </Screen>
  );
}
