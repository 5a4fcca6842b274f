import { chooseDates, choosePlace } from '../../stores/search';
import { DateRangeSheet } from '../calendar';
import { PlaceSheet } from '../places/PlaceSheet';
import { FilterSheet } from './FilterSheet';

/** `showing` is 'place', 'dates', 'filters' or null. */
export function SearchSheets({ search, showing, onClose, onPickPlace = choosePlace }) {
  return (
    <>
      <PlaceSheet
        open={showing === 'place'}
        onClose={onClose}
        title="Where do you need it?"
        recent={search.recentPlaces}
        showsTopCities
        onPick={onPickPlace}
      />
      <DateRangeSheet
        open={showing === 'dates'}
        onClose={onClose}
        today={search.today}
        value={search.dates}
        onChange={chooseDates}
        clearable
      />
      <FilterSheet open={showing === 'filters'} onClose={onClose} search={search} />
    </>
  );
}
