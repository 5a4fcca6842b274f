import { Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Illustration, Wordmark } from '../../components/ui';
import { usePageTitle } from '../../hooks/usePageTitle';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import classes from './SignInPage.module.css';

export function SignInPage() {
  usePageTitle('Sign in');
  const [{ email, asked }, setStep] = useState({ email: '', asked: false });
  return (
    <main className={classes.page}>
      <div className={classes.entrance}>
        <Wordmark />
        <div className={classes.form}>
          {asked ? (
            <CodeStep email={email} onBack={() => setStep({ email, asked: false })} />
          ) : (
            <AddressStep
              email={email}
              onAsked={(request) => setStep({ ...request, asked: true })}
            />
          )}
        </div>
        <Text size="sm" c="dimmed">
          For Towfolk staff. What you do here is kept in the audit log.
        </Text>
      </div>
      <Stack align="center" justify="center" gap="xs" className={classes.art}>
        <Illustration name="trust" width={460} />
        <Text fz={24} fw={700} lts="-0.015em" mt="lg">
          Keep every trip rolling
        </Text>
        <Text c="dimmed" fz="lg">
          IDs, tickets and disputes, seven days a week.
        </Text>
      </Stack>
    </main>
  );
}
