import { Screen } from '../../components/layout';

export function ExploreScreen() {
  return <Screen tabTitle="Find a trailer" />;
}
