import { useEffect } from 'react';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { Screen } from '../../components/layout';
import { BrandMark, Card, Column, Text } from '../../components/ui';
import { APP_VERSION } from '../../config/appVersion';
import { prefetchHelpScreens } from '../../navigation/screenGroups';
import { useViewer } from '../../stores/session';
import { BalancePrompt } from './components/BalancePrompt';
import { IdentityCard } from './components/IdentityCard';
import { LeavingRows } from './components/LeavingRows';
import { ProfileMenu } from './components/ProfileMenu';
import { StandingPrompt } from './components/StandingPrompt';
import { useStyles } from './ProfileScreen.styles';

export function ProfileScreen() {
  const styles = useStyles();
  const viewer = useViewer();
  // Help opens from this screen, also after the connection drops.
  useEffect(prefetchHelpScreens, []);
  return (
    // The key resets the scroll offset after sign-out, whose row is at the bottom.
    <Screen key={viewer?.id} tabTitle="Profile">
      {viewer ? (
        <>
          <IdentityCard viewer={viewer} />
          <StandingPrompt viewer={viewer} />
          <BalancePrompt />
        </>
      ) : (
        <Card style={styles.invitation}>
          <SignInInvitation
            trailer="utility"
            title="One account to rent and host"
            message="Sign in to book trailers, message hosts and list your own."
          />
        </Card>
      )}
      <ProfileMenu viewer={viewer} />
      {viewer && <LeavingRows />}
      <Column align="center" gap="xs">
        <BrandMark width={28} />
        <Text variant="caption" color="muted">{`Towfolk ${APP_VERSION}`}</Text>
      </Column>
    </Screen>
  );
}
