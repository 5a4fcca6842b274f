import { AppearanceScreen } from '../../screens/AppearanceScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { PersonalDetailsScreen } from '../../screens/PersonalDetailsScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { VerificationScreen } from '../../screens/VerificationScreen';
import { ReturnToCaller } from '../ReturnToCaller';

export const accountRoutes = {
  Profile: { screen: ProfileScreen, path: 'profile', tab: { icon: 'person' } },
  SignIn: { screen: ReturnToCaller, path: 'sign-in', needs: 'account', slidesUp: true },
  Verification: {
    screen: VerificationScreen,
    path: 'verification',
    needs: 'account',
    slidesUp: true,
  },
  PersonalDetails: { screen: PersonalDetailsScreen, path: 'settings/details', needs: 'account' },
  Appearance: { screen: AppearanceScreen, path: 'settings/appearance' },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'settings/delete-account', needs: 'account' },
};
