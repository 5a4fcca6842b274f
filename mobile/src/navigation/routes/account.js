import { ReturnToCaller } from '../ReturnToCaller';

export const accountRoutes = {
  SignIn: { screen: ReturnToCaller, path: 'sign-in', needs: 'account', slidesUp: true },
};
