import { useReducer, useState } from 'react';
import { BackButton, Pending, Screen } from '../../components/layout';
import { FilterChips, SearchBar, SearchSheets } from '../../components/search';
import { EmptyState } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import { useNearestTrailers } from '../../hooks/useSearchResults';
import { choosePlace } from '../../stores/search';
import { TrailerMap } from './components/TrailerMap';

export function ExploreMapScreen() {
  const search = useSearch();
  const nearest = useNearestTrailers(search);
  const [sheet, setSheet] = useState(null);

  // Picking a place frames the map anew. Filters and panning leave it where it is.
  const [frameKey, reframe] = useReducer((key) => key + 1, 0);
  const [framing, setFraming] = useState(null);
  const isFramed = framing?.key === frameKey;
  if (!isFramed && nearest.data)
    setFraming({ key: frameKey, place: search.place, trailers: nearest.data });
  function pickPlace(place) {
    choosePlace(place);
    reframe();
  }

  return (
    <>
      {isFramed ? (
        <TrailerMap
          key={frameKey}
          search={search}
          framing={framing}
          onReframe={reframe}
          onOpenSheet={setSheet}
        >
          <SearchBar search={search} onOpen={setSheet} leading={<BackButton />} />
          <FilterChips filters={search.activeFilters} />
        </TrailerMap>
      ) : (
        <Screen title="Map">
          {search.place ? (
            <Pending query={nearest} skeleton={[56, 480]} />
          ) : (
            <EmptyState
              icon="map"
              title="Where should we look?"
              message="Choose a place to see the trailers around it, with their prices."
              action={{ title: 'Choose a place', onPress: () => setSheet('place') }}
            />
          )}
        </Screen>
      )}
      <SearchSheets
        search={search}
        showing={sheet}
        onClose={() => setSheet(null)}
        onPickPlace={pickPlace}
      />
    </>
  );
}
