import { Alert, Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { codeRequestSchema } from '@towfolk/domain/staff';
import { requestCode } from '../../api/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../stores/session';

export function AddressStep({ email, onAsked }) {
  const { expired } = useSession();
  const form = useSchemaForm(codeRequestSchema, {
    defaultValues: { email },
    save: requestCode,
    onDone: (_reply, request) => onAsked(request),
  });
  return (
    <Stack component="form" gap="lg" onSubmit={form.submit} noValidate>
      <Stack gap={6}>
        <Title>Sign in</Title>
        <Text c="dimmed">We’ll e-mail you a code. There’s no password.</Text>
      </Stack>
      {expired && <Alert color="waiting">Your session ended. Sign in to carry on.</Alert>}
      <TextInput
        label="Work e-mail"
        type="email"
        autoComplete="email"
        autoFocus
        {...form.field('email')}
      />
      <Button type="submit" loading={form.busy}>
        Send me a code
      </Button>
    </Stack>
  );
}
