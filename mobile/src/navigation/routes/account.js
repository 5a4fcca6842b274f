import { VerificationScreen } from '../../screens/VerificationScreen';
import { ReturnToCaller } from '../ReturnToCaller';

export const accountRoutes = {
  SignIn: { screen: ReturnToCaller, path: 'sign-in', needs: 'account', slidesUp: true },
  Verification: {
    screen: VerificationScreen,
    path: 'verification',
    needs: 'account',
    slidesUp: true,
  },
};
