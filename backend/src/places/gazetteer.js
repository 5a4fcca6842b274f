import { Injectable } from '@nestjs/common';
import { isInBounds, MAX_PLACE_TEXT, measureMiles } from '@towfolk/domain/places';
import { CityIndex } from './cityIndex.js';
import { CityMatcher } from './cityMatcher.js';
import { cityLabel, presentCity, presentZip } from './places.presenter.js';
import { readCities, readStates, readZips } from './placeTables.js';
import { splitOffZip } from './placeText.js';
import { PointNames } from './pointNames.js';
import { StateNames } from './stateNames.js';
import { StateOutlines } from './stateOutlines.js';
import { splitOffPlace } from './streetText.js';

const MAX_SUGGESTIONS = 8;
// A ZIP code farther than this from the city typed with it contradicts that city.
const MAX_ZIP_TO_CITY_MI = 50;

const agreesWithZip = (city, zipPlace) =>
  city.city === zipPlace.city || measureMiles(city, zipPlace) <= MAX_ZIP_TO_CITY_MI;

/** Every US ZIP code and city, held in memory. */
@Injectable()
export class Gazetteer {
  #zips = readZips();
  #cities = readCities();
  #cityIndex = new CityIndex(this.#cities);
  #states = readStates();
  #stateNames = new StateNames(this.#states);
  #stateOutlines = new StateOutlines(this.#states);
  #cityMatcher = new CityMatcher(this.#cityIndex, this.#stateNames);
  #pointNames = new PointNames(this.#zips, this.#cities, this.#cityIndex, this.#stateOutlines);
  timeZones = [...new Set([...this.#zips, ...this.#cities].map(({ timeZone }) => timeZone))];

  /** What the public may know of a point: its town and nearest ZIP code. Null far outside the US. */
  locate({ lat, lng, pickedCity }) {
    const nearestZip = this.#pointNames.findNearestZip({ lat, lng });
    if (!nearestZip) return null;
    const [town] = this.#pointNames.listTowns({ lat, lng }, pickedCity);
    const { lat: publicLat, lng: publicLng, zip } = nearestZip;
    const { state, timeZone } = town;
    return { approxCity: cityLabel(town), state, timeZone, publicLat, publicLng, zip };
  }

  /** Beside a state line, the label of a town on each side, until one is the `pickedCity`. */
  listBorderCities({ lat, lng, pickedCity }) {
    const towns = this.#pointNames.listTowns({ lat, lng }, pickedCity);
    return towns.length > 1 ? towns.map(cityLabel) : [];
  }

  /** The point as a place, named as `locate` names it. Null far outside the US. */
  name(point) {
    const area = this.locate(point);
    if (!area) return null;
    const { approxCity, timeZone, publicLat, publicLng } = area;
    const place = presentCity({ ...this.#cityIndex.findByLabel(approxCity), ...point, timeZone });
    return { ...place, publicLat, publicLng };
  }

  /** The place of a five-digit ZIP code, or undefined. */
  findZip(zip) {
    return this.#listZips(zip)[0];
  }

  /** Undefined far outside the US. */
  findNearestZip(point) {
    return this.#pointNames.findNearestZip(point);
  }

  /**
   * Reads an address in `zipPlace` as `{ street, city, agreesWithZip }`. `city` is the label of the
   * city and state that the address ends in, or else of the ZIP code's own.
   */
  splitAddress(address, zipPlace) {
    const splitAt = (place) => splitOffPlace(address, place, this.#stateNames.getKey(place.state));
    const suggestions = this.suggest(address.slice(-MAX_PLACE_TEXT));
    const city = suggestions.find((place) => splitAt(place).hasCityAndState) ?? zipPlace;
    const { street } = splitAt(city);
    return { street, city: cityLabel(city), agreesWithZip: agreesWithZip(city, zipPlace) };
  }

  /** The place of a city's name and state code, such as "Austin, TX" or "austin-tx", or undefined. */
  findCity(text) {
    const city = this.#cityIndex.findByNameAndState(text);
    return city && presentCity(city);
  }

  /** The city of a place. Some ZIP codes bear the name of a facility instead. */
  getCityOf(place) {
    return this.findCity(cityLabel(place)) ?? this.name(place);
  }

  hasCity(label) {
    return Boolean(this.#cityIndex.findByLabel(label));
  }

  /** The `items` that typed text may mean, likeliest first, and whether the first `isClearMatch`. */
  search(text) {
    if (/^\d{1,4}$/.test(text)) return { items: this.#listZips(text), isClearMatch: false };
    const { words, zip } = splitOffZip(text);
    const { cities, isClearMatch, acceptsPlace } = this.#cityMatcher.match(words, text);
    const items = cities.slice(0, MAX_SUGGESTIONS).map(presentCity);
    const [zipPlace] = zip ? this.#listZips(zip).filter(acceptsPlace) : [];
    if (!zipPlace) return { items, isClearMatch };

    return isClearMatch && !cities.some((city) => agreesWithZip(city, zipPlace))
      ? { items: [items[0], zipPlace], isClearMatch: false }
      : { items: [zipPlace], isClearMatch: true };
  }

  suggest(text) {
    return this.search(text).items;
  }

  largestCitiesIn(bounds, limit) {
    return this.#cities
      .filter((city) => isInBounds(city, bounds))
      .slice(0, limit)
      .map((city) => ({ ...presentCity(city), population: city.population }));
  }

  /** Binary search: the table is sorted by ZIP code. */
  #listZips(prefix) {
    let [low, high] = [0, this.#zips.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.#zips[middle].zip < prefix) low = middle + 1;
      else high = middle;
    }
    return this.#zips
      .slice(low, low + MAX_SUGGESTIONS)
      .filter(({ zip }) => zip.startsWith(prefix))
      .map(presentZip);
  }
}
