import {
  PersonalDetailsFields,
  usePersonalDetailsForm,
} from '../../components/account/PersonalDetailsFields';
import { Screen } from '../../components/layout';
import { Button, Column, Text } from '../../components/ui';

export function CompleteProfileScreen() {
  const form = usePersonalDetailsForm();
  return (
    <Screen
      title="Your details"
      closes
      footer={<Button title="Continue" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text variant="title">Welcome to Towfolk</Text>
        <Text color="muted">Two details, so that people know who they’re meeting.</Text>
      </Column>
      <PersonalDetailsFields form={form} />
    </Screen>
  );
}
