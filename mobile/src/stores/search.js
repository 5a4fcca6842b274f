import { NO_FILTERS } from '@towfolk/domain/search';
import { z } from 'zod';
import { createSavedStore, keepValidItems } from './createSavedStore';
import { onSessionEnded } from './session';

const RECENT_PLACES = 5;

const placeSchema = z.looseObject({ label: z.string(), lat: z.number(), lng: z.number() });
const schema = z
  .looseObject({
    place: placeSchema.nullable(),
    recentPlaces: keepValidItems(placeSchema),
    dates: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).nullable(),
    filters: z.looseObject({ specs: z.looseObject({}) }),
  })
  .partial();

/** What Explore and its map look for. It is kept, so that cached results show after a cold start. */
export const useSearchStore = createSavedStore(
  'search',
  { place: null, recentPlaces: [], dates: null, filters: NO_FILTERS },
  { schema },
);

onSessionEnded(() => useSearchStore.setState(useSearchStore.getInitialState(), true));

// About a city block, so that a position's jitter doesn't start a new search.
const roughly = (degrees) => Number(degrees.toFixed(3));

export const roundPlace = (place) => ({
  ...place,
  lat: roughly(place.lat),
  lng: roughly(place.lng),
});

const setPlace = (place) => useSearchStore.setState({ place: roundPlace(place) });

/** Whether a launch starts from the phone's position: true until a place is chosen by name. */
export const followsDevice = (place) => !place || Boolean(place.fromDevice || place.resumesDevice);

/** Follows the map to `place`. Panning is no choice of place, so it keeps `followsDevice` as it was. */
export const moveSearchTo = (place) =>
  setPlace({ ...place, resumesDevice: followsDevice(useSearchStore.getState().place) });

/** Also remembers a place that was chosen by name. */
export function choosePlace(place) {
  setPlace(place);
  if (place.fromDevice) return;
  useSearchStore.setState(({ recentPlaces }) => {
    const others = recentPlaces.filter(({ label }) => label !== place.label);
    return { recentPlaces: [place, ...others].slice(0, RECENT_PLACES) };
  });
}

export const chooseDates = (dates) => useSearchStore.setState({ dates });

export const changeFilters = (changes) =>
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
