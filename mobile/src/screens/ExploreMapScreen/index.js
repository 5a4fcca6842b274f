import { useState } from 'react';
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

  // The map is framed once for a place that was picked. Filters and panning leave it where it is.
  const [framing, setFraming] = useState(null);
  if (!framing && nearest.data) setFraming({ place: search.place, trailers: nearest.data });
  function pickPlace(place) {
    choosePlace(place);
    setFraming(null);
  }

  return (
    <>
      {framing ? (
        <TrailerMap search={search} framing={framing}>
          <SearchBar search={search} onOpen={setSheet} leading={<BackButton />} />
          <FilterChips search={search} />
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
