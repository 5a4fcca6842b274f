import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { CODE_MINUTES, codeEntrySchema } from '@towfolk/domain/staff';
import { requestCode, signIn } from '../../api/auth';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { startSession } from '../../stores/session';

const DIGITS_STYLE = {
  input: { height: 56, fontSize: 24, fontWeight: 600, letterSpacing: '0.3em', textAlign: 'center' },
};

export function CodeStep({ email, onBack }) {
  const form = useSchemaForm(codeEntrySchema, {
    defaultValues: { email, code: '' },
    save: signIn,
    onDone: startSession,
  });
  const resend = useAction(requestCode, {
    done: 'Asked for a new code. The earlier one no longer works.',
    onDone: () => form.resetField('code'),
  });
  return (
    <Stack component="form" gap="lg" onSubmit={form.submit} noValidate>
      <Stack gap={6}>
        <Title>Check your e-mail</Title>
        <Text c="dimmed">
          If <b>{email}</b> is a staff address, a code is on its way. It works once, within{' '}
          {CODE_MINUTES} minutes.
        </Text>
      </Stack>
      <TextInput
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        styles={DIGITS_STYLE}
        {...form.field('code')}
      />
      <Button type="submit" loading={form.busy}>
        Sign in
      </Button>
      <Group justify="space-between">
        <Anchor
          component="button"
          type="button"
          disabled={resend.isPending}
          onClick={() => resend.mutate({ email })}
        >
          Send a new code
        </Anchor>
        <Anchor component="button" type="button" onClick={onBack}>
          Use another address
        </Anchor>
      </Group>
    </Stack>
  );
}
