import { measureMiles } from '@towfolk/domain/places';
import { indexPoints } from './indexPoints.js';
import { cityLabel } from './places.presenter.js';
import { OUTLINE_ERROR_MI } from './stateOutlines.js';

const MAX_DISTANCE_KM = 150;
const NEARBY_CENTER_COUNT = 4;

// Both grow with the square root of the population, as a city's radius does.
const getCoreMiles = ({ population = 0 }) => Math.min(0.6, Math.sqrt(population) / 600);
const getReachMiles = ({ population }) => Math.min(30, 8 + Math.sqrt(population) / 60);

const isWithinReach = (point, city) =>
  city.kind !== 'facility' && measureMiles(point, city) <= getReachMiles(city);

const findMinimum = (items, getValue) =>
  items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));

/** Names a point as a local would. */
export class PointNames {
  #cityIndex;
  #outlines;
  #listNearestZips;
  #listNearestCities;

  constructor(zips, cities, cityIndex, outlines) {
    this.#cityIndex = cityIndex;
    this.#outlines = outlines;
    this.#listNearestZips = indexPoints(zips, MAX_DISTANCE_KM);
    // A city without a population is a copy of one of its ZIP codes.
    this.#listNearestCities = indexPoints(
      cities.filter(({ population }) => population > 0),
      MAX_DISTANCE_KM,
    );
  }

  /** Undefined far outside the US. */
  findNearestZip(point) {
    return this.#listNearestZips(point, 1)[0];
  }

  /**
   * The `{ city, state, timeZone }` of a point that has a nearest ZIP code, in each state that the
   * point can be in, likeliest first. There are several only beside a state line.
   */
  listTowns(point, pickedCity) {
    const centers = this.#listCenters(point, ({ kind }) => kind !== 'facility');
    if (!centers.length) return [this.findNearestZip(point)];
    const nearest = findMinimum(centers, (center) => measureMiles(point, center));
    const states = this.#listStates(point, nearest);
    const picked = pickedCity && this.#cityIndex.findByLabel(pickedCity);
    if (picked && states.includes(picked.state) && isWithinReach(point, picked)) return [picked];
    // Only a place that was picked from the suggestions has exactly its center's coordinates.
    if (nearest.lat === point.lat && nearest.lng === point.lng) return [nearest];

    const towns = states.flatMap((state) => this.#findTownIn(state, point) ?? []);
    // In open country, even the nearest town is out of reach.
    const pickedTown = picked && towns.find((town) => cityLabel(town) === cityLabel(picked));
    if (pickedTown) return [pickedTown];
    return towns.length ? towns : [nearest];
  }

  #findTownIn(state, point) {
    const measureToCore = (center) => measureMiles(point, center) - getCoreMiles(center);
    const towns = this.#listCenters(point, (city) => city.kind === 'town' && city.state === state);
    return towns.length ? findMinimum(towns, measureToCore) : undefined;
  }

  /** Likeliest first. A center that is nearer than the outlines' error is the better evidence. */
  #listStates(point, nearest) {
    const isBesideCenter = measureMiles(point, nearest) <= OUTLINE_ERROR_MI;
    const likeliest = (!isBesideCenter && this.#outlines.findState(point)) || nearest.state;
    return [...new Set([likeliest, ...this.#outlines.listPossibleStates(point)])];
  }

  /** The nearest city centers, largest first, then the nearest ZIP code centers, of cities that `acceptsCity`. */
  #listCenters(point, acceptsCity) {
    const acceptsZip = (zip) => acceptsCity(this.#cityIndex.findByLabel(cityLabel(zip)));
    return [
      ...this.#listNearestCities(point, NEARBY_CENTER_COUNT, acceptsCity).sort(
        (a, b) => b.population - a.population,
      ),
      ...this.#listNearestZips(point, 1, acceptsZip),
    ];
  }
}
