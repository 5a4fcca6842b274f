import { useNavigation } from '@react-navigation/native';
import { useSession } from '../stores/session';

const isSignedIn = () => Boolean(useSession.getState().user);

/** Gives a function that runs `action` now or, for a guest, on coming back from signing in. */
export function useOnceSignedIn() {
  const navigation = useNavigation();
  return (action) => {
    if (isSignedIn()) return action();
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      if (isSignedIn()) action();
    });
    return navigation.navigate('SignIn');
  };
}
