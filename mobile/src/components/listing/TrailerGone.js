import { useNavigation } from '@react-navigation/native';
import { useCardListRefresh } from '../../hooks/useCardLists';
import { Screen } from '../layout';
import { EmptyState } from '../ui';

export function TrailerGone() {
  const navigation = useNavigation();
  useCardListRefresh();
  return (
    <Screen title="Trailer">
      <EmptyState
        trailer="utility"
        title="This trailer isn’t available"
        message="Its host may have paused or removed the listing. Any trip you have with it is still under Trips."
        action={{
          title: 'Find another trailer',
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        }}
      />
    </Screen>
  );
}
