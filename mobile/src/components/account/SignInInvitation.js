import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

/** What a guest sees in place of a tab's content: what it is for, and one button. */
export function SignInInvitation(props) {
  const navigation = useNavigation();
  return (
    <EmptyState
      action={{ title: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      {...props}
    />
  );
}
