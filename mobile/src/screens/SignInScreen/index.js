import { useNavigation, useRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/layout';
import { BrandMark, Column, Illustration, Notice, Row, Tappable, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { signIn } from '../../services/account';
import { useSession } from '../../stores/session';
import { GoogleButton } from './components/GoogleButton';
import { useStyles } from './SignInScreen.styles';

const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.38;

const DEFAULT_HEADING = 'Rent a trailer,\nor list your own';
const HEADINGS_BY_ROUTE = {
  Checkout: 'Sign in to book\nthis trailer',
  MessageOwner: 'Sign in to message\nthe host',
  SavedTrailers: 'Sign in to keep\nyour saved trailers',
  Trip: 'Sign in to see\nyour trip',
};

function PolicyLink({ title, routeName }) {
  const navigation = useNavigation();
  return (
    <Tappable role="link" onPress={() => navigation.navigate(routeName)} style={useStyles().link}>
      <Text variant="label" color="brandText">
        {title}
      </Text>
    </Tappable>
  );
}

function Agreement() {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.agreement}>
      <Text variant="caption" color="muted" center>
        By continuing, you agree to our
      </Text>
      <Row wrap gap="xs" style={styles.links}>
        <PolicyLink title="Terms of use" routeName="Terms" />
        <Text variant="caption" color="muted">
          and
        </Text>
        <PolicyLink title="Privacy policy" routeName="Privacy" />
      </Row>
    </Column>
  );
}

export function SignInScreen() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const heading = HEADINGS_BY_ROUTE[useRoute().name] ?? DEFAULT_HEADING;
  const expired = useSession((session) => session.expired);
  const { run, busy, error } = useAction(signIn, { inlineError: true });
  const footer = (
    <>
      {error && <Notice tone="bad" message={error.message} />}
      {expired && !error && <Notice message="You were signed out. Sign in again to carry on." />}
      <GoogleButton busy={busy} onPress={run} />
      <Agreement />
    </>
  );
  return (
    <Screen title="Sign in" closes footer={footer}>
      <Column align="center" gap="gutter" style={styles.welcome}>
        <Illustration name="rent" width={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT} />
        <Column align="center" gap="sm">
          <Row>
            <BrandMark width={28} />
            <Text variant="header">Towfolk</Text>
          </Row>
          <Text variant="title" center role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text color="muted" center>
            New here? This creates your account.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
