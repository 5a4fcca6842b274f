import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { CODE_DIGITS, CODE_MINUTES, codeEntrySchema } from '@towfolk/domain/staff';
import { requestCode, signIn } from '../../api/auth';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { startSession } from '../../stores/session';

const LONG_CODE_STYLE = { height: 56, fontSize: 20, fontWeight: 600, textAlign: 'center' };
const SHORT_CODE_STYLE = { ...LONG_CODE_STYLE, fontSize: 24, letterSpacing: '0.3em' };

export function CodeStep({ email, onBack }) {
  const form = useSchemaForm(codeEntrySchema, {
    defaultValues: { email, code: '' },
    save: signIn,
    onDone: startSession,
  });
  const resend = useAction(requestCode, {
    done: 'Asked for a code. Use the one in the newest e-mail.',
    onDone: () => form.resetField('code'),
  });
  const isLongCode = form.watch('code').length > CODE_DIGITS;
  return (
    <Stack component="form" gap="lg" onSubmit={form.submit} noValidate>
      <Stack gap={6}>
        <Title>Check your e-mail</Title>
        <Text c="dimmed">
          If <b>{email}</b> is a staff address, we’ve sent it a code. The newest one works once,
          within {CODE_MINUTES} minutes.
        </Text>
      </Stack>
      <TextInput
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        styles={{ input: isLongCode ? LONG_CODE_STYLE : SHORT_CODE_STYLE }}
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
