import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout';
import { BrandMark, Button, Column, Illustration, Notice, Row, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { signIn } from '../../services/account';
import { useSession } from '../../stores/session';
import { styles } from './SignInScreen.styles';

function Agreement() {
  const { navigate } = useNavigation();
  return (
    <Column align="center" style={styles.agreement}>
      <Text variant="caption" color="muted" center>
        By continuing, you agree to our
      </Text>
      <Row wrap gap="xs" style={styles.links}>
        <Button
          title="Terms of use"
          kind="link"
          role="link"
          compact
          onPress={() => navigate('Terms')}
        />
        <Text variant="caption" color="muted">
          and
        </Text>
        <Button
          title="Privacy policy"
          kind="link"
          role="link"
          compact
          onPress={() => navigate('Privacy')}
        />
      </Row>
    </Column>
  );
}

export function SignInScreen() {
  const expired = useSession((session) => session.expired);
  const { run, busy, error } = useAction(signIn, { inlineError: true });
  const footer = (
    <>
      {error && <Notice tone="bad" message={error.message} />}
      {expired && !error && <Notice message="You were signed out. Sign in again to carry on." />}
      <Button title="Continue with Google" icon="logo-google" busy={busy} onPress={run} />
      <Agreement />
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
