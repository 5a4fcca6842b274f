import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ui';

/** A ListRow that opens the route named `to`. */
export function RouteRow({ to, params, ...row }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(to, params)} {...row} />;
}
