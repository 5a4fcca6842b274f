import { addDays, listDays, weekdayOf } from '@towfolk/domain/dates';
import { HOME_METRO, SNOWY_METROS, WARM_METROS } from './metros.js';
import { diceFor } from './pictures/dice.js';

const RING_TYPES = `
  utility enclosed car_hauler dump boat flatbed horse
  equipment utility motorcycle enclosed gooseneck car_hauler other
  dump enclosed utility snowmobile flatbed equipment car_hauler
  boat gooseneck horse utility dump enclosed motorcycle
  car_hauler flatbed equipment other utility dump enclosed
  horse car_hauler boat gooseneck motorcycle utility snowmobile
  enclosed equipment dump flatbed car_hauler snowmobile utility
`
  .trim()
  .split(/\s+/);

// A picture's seed steps through its lights, and apart from them through its scenes and paints.
const LIGHTS = 7;
const SCENES_AND_PAINTS = 5 * 11;

// Metros take turns drawing from this ring of picture sets. Each set differs from the next in light,
// and from the next of its type, its neighbor in a filtered list, in scene and paint.
const RING = RING_TYPES.map((type, place) => {
  const earlierOfType = RING_TYPES.slice(0, place).filter((other) => other === type).length;
  let seed = RING_TYPES.indexOf(type) + earlierOfType + 1;
  while (seed % LIGHTS !== place % LIGHTS) seed += SCENES_AND_PAINTS;
  return { type, seed };
});

const HOME_TRAILERS = 36;
const MILES_PER_DEGREE = 69;

function* endlessly(items) {
  for (;;) yield* items;
}

function takeSets(ring, count, { snowy }) {
  const sets = [];
  while (sets.length < count) {
    const set = ring.next().value;
    if (snowy || set.type !== 'snowmobile') sets.push(set);
  }
  return sets;
}

/** Points in `count` different ZIP areas around a city, in the order that a search from it finds. */
function spotsAround(gazetteer, metro, count) {
  const [center] = gazetteer.suggest(metro);
  const dice = diceFor(metro, 'spots');
  const squeeze = Math.cos((center.lat * Math.PI) / 180);
  const spots = new Map();
  while (spots.size < count) {
    const degrees = dice.between(1.5, 20) / MILES_PER_DEGREE;
    const bearing = dice.between(0, 2 * Math.PI);
    const { publicLat, publicLng } = gazetteer.locate({
      lat: center.lat + degrees * Math.cos(bearing),
      lng: center.lng + (degrees * Math.sin(bearing)) / squeeze,
    });
    const distance = Math.hypot(publicLat - center.lat, (publicLng - center.lng) * squeeze);
    // A few streets from the area's center, since the first point may lie in a lake or the sea.
    const nudge = () => dice.between(-0.002, 0.002);
    spots.set(distance, { lat: publicLat + nudge(), lng: publicLng + nudge() });
  }
  return [...spots].sort(([a], [b]) => a - b).map(([, spot]) => spot);
}

function inventBlockedDays(dice, today) {
  const stretch = (from, to) =>
    listDays(addDays(today, Math.round(dice.between(from, to))), dice.pick([2, 3, 4, 6]));
  if (dice.chance(0.1)) return listDays(today, 120).filter((day) => weekdayOf(day) === 0);
  return dice.chance(0.7) ? [...stretch(6, 22), ...stretch(32, 70)] : [];
}

/** For each metro, what `addListing` needs for each of its trailers. */
export function planMarket(gazetteer, today) {
  const ring = endlessly(RING);
  const countsByType = {};
  return [HOME_METRO, ...WARM_METROS, ...SNOWY_METROS].map((metro) => {
    const dice = diceFor(metro, 'fleet');
    const count = metro === HOME_METRO ? HOME_TRAILERS : dice.pick([7, 8, 9, 10]);
    const spots = spotsAround(gazetteer, metro, count);
    return takeSets(ring, count, { snowy: !WARM_METROS.includes(metro) }).map((set, index) => {
      const serial = countsByType[set.type] ?? 0;
      countsByType[set.type] = serial + 1;
      return { ...set, ...spots[index], serial, blockedDays: inventBlockedDays(dice, today) };
    });
  });
}
