import { useScrollToTop } from '@react-navigation/native';
import { withType } from '@towfolk/domain/search';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { PagedList, Screen } from '../../components/layout';
import { SaveButton } from '../../components/listing/SaveButton';
import { TRAILER_CARDS_SKELETON, TrailerCard } from '../../components/listing/TrailerCard';
import { FilterChips, SearchBar, SearchSheets, TypeChips } from '../../components/search';
import { Chip } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import { useNearestTrailers } from '../../hooks/useSearchResults';
import { useStartAtDevice } from '../../hooks/useStartAtDevice';
import { changeFilters } from '../../stores/search';
import { FirstPlace } from './components/FirstPlace';
import { HeaderActions } from './components/HeaderActions';
import { NoResults } from './components/NoResults';
import { styles } from './ExploreScreen.styles';

export function ExploreScreen({ navigation }) {
  const search = useSearch();
  const { place, dates, filters, criteria } = search;
  const trailers = useNearestTrailers(search);
  const locating = useStartAtDevice();
  const [sheet, setSheet] = useState(null);
  const askForPlace = () => setSheet('place');

  const list = useRef(null);
  const searchKey = JSON.stringify([place, criteria]);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function toggleType(pressedType) {
    const type = pressedType === filters.type ? null : pressedType;
    changeFilters(withType(filters, type));
    if (type && !place && !locating) askForPlace();
  }

  const chips = (
    <>
      <TypeChips value={filters.type} onSelect={toggleType} />
      <FilterChips search={search}>
        <Chip
          title="Help me choose"
          icon="compass-outline"
          onPress={() => navigation.navigate('TypeGuide')}
        />
      </FilterChips>
    </>
  );
  return (
    <Screen
      tabTitle="Find a trailer"
      action={<HeaderActions hasPlace={Boolean(place)} />}
      scroll={false}
    >
      <View style={styles.searchBar}>
        <SearchBar search={search} onOpen={setSheet} />
      </View>
      {place ? (
        <PagedList
          ref={list}
          query={trailers}
          header={chips}
          skeleton={TRAILER_CARDS_SKELETON}
          empty={<NoResults search={search} onChangePlace={askForPlace} />}
          renderRow={(trailer) => (
            <TrailerCard
              trailer={trailer}
              action={<SaveButton key={trailer.id} listing={trailer} />}
              onPress={() => navigation.navigate('Trailer', { listingId: trailer.id, ...dates })}
            />
          )}
        />
      ) : (
        <FirstPlace header={chips} locating={locating} onTypePlace={askForPlace} />
      )}
      <SearchSheets search={search} showing={sheet} onClose={() => setSheet(null)} />
    </Screen>
  );
}
