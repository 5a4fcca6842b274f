import { Screen } from '../../components/layout';
import { BrandMark, Button, Column, Illustration, Notice, Row, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { signIn } from '../../services/account';
import { useSession } from '../../stores/session';
import { styles } from './SignInScreen.styles';

export function SignInScreen() {
  const expired = useSession((session) => session.expired);
  const { run, busy, error } = useAction(signIn, { inlineError: true });
  const footer = (
    <>
      {error && <Notice tone="bad" message={error.message} />}
      {expired && !error && <Notice message="You were signed out. Sign in again to carry on." />}
      <Button title="Continue with Google" icon="logo-google" busy={busy} onPress={run} />
    </>
  );
  return (
    <Screen title="Sign in" closes footer={footer}>
      <Column align="center" gap="lg" style={styles.welcome}>
        <Illustration name="rent" width={320} />
        <Row>
          <BrandMark />
          <Text variant="total">Towfolk</Text>
        </Row>
        <Text color="muted" center>
          Sign in to message owners, book a trailer or list your own. New here? The same button
          makes your account.
        </Text>
      </Column>
    </Screen>
  );
}
