import { withType } from '@towfolk/domain/search';
import { findCurrentTrip } from '@towfolk/domain/trips';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout';
import { SearchBar, SearchSheets } from '../../components/search';
import { useBookings } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';
import { useStartAtDevice } from '../../hooks/useStartAtDevice';
import { changeFilters } from '../../stores/search';
import { CurrentTripLine } from './components/CurrentTripLine';
import { FirstPlace } from './components/FirstPlace';
import { ResultList } from './components/ResultList';
import { SearchControls } from './components/SearchControls';
import { styles } from './ExploreScreen.styles';
import { useSearchFromLink } from './useSearchFromLink';

export function ExploreScreen({ route, navigation }) {
  const search = useSearch();
  const { place, filters } = search;
  const locating = useStartAtDevice(search);
  const currentTrip = findCurrentTrip(useBookings({ when: 'upcoming' }).data ?? [], useNow());
  const [sheet, setSheet] = useState(null);
  const askForPlace = () => setSheet('place');
  useSearchFromLink(route.params, search, () => {
    navigation.setParams({ city: undefined, type: undefined, lat: undefined, lng: undefined });
    setSheet('dates');
  });

  function toggleType(pressedType) {
    const type = pressedType === filters.type ? null : pressedType;
    changeFilters(withType(filters, type));
    if (type && !place && !locating) askForPlace();
  }

  const controls = <SearchControls search={search} onSelectType={toggleType} />;
  const tripLine = currentTrip && <CurrentTripLine booking={currentTrip} />;
  return (
    <Screen scroll={false}>
      <View style={styles.searchBar}>
        <SearchBar
          search={search}
          onOpen={setSheet}
          onOpenMap={place ? () => navigation.navigate('ExploreMap') : undefined}
        />
      </View>
      {place ? (
        <ResultList search={search} controls={controls} banner={tripLine} onOpenSheet={setSheet} />
      ) : (
        <FirstPlace locating={locating} onTypePlace={askForPlace}>
          {controls}
          {tripLine}
        </FirstPlace>
      )}
      <SearchSheets search={search} showing={sheet} onClose={() => setSheet(null)} />
    </Screen>
  );
}
