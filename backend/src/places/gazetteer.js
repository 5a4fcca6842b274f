import { Injectable } from '@nestjs/common';
import { isInBounds } from '@towfolk/domain/places';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { CityIndex } from './cityIndex.js';
import { cityLabel, presentCity, presentZip } from './places.presenter.js';
import { readCities, readStates, readZips } from './placeTables.js';
import { wordsOf } from './placeWords.js';

const SUGGESTIONS = 8;
const FARTHEST_ZIP_KM = 150;
const COUNTRY = / (usa?|u s( a)?|united states( of america)?)$/;
const FINAL_ZIP = /(?:^| )(\d{5})(?: ?\d{1,4})?$/;

/** Every US ZIP code and city, held in memory. */
@Injectable()
export class Gazetteer {
  #zips = readZips();
  #zipPoints = new KDBush(this.#zips.length);
  #cities = readCities();
  #cityIndex = new CityIndex(this.#cities, readStates());
  timeZones = [...new Set(this.#zips.map(({ timeZone }) => timeZone))];

  constructor() {
    for (const { lat, lng } of this.#zips) this.#zipPoints.add(lng, lat);
    this.#zipPoints.finish();
  }

  /** What the public may know of a point: its nearest ZIP code. Null far outside the US. */
  locate(point) {
    const nearest = this.#nearestZip(point);
    if (!nearest) return null;
    const { lat: publicLat, lng: publicLng, state, timeZone, zip } = nearest;
    return { approxCity: cityLabel(nearest), publicLat, publicLng, state, timeZone, zip };
  }

  /** The point as a place, named after its nearest ZIP code. Null far outside the US. */
  name(point) {
    const nearest = this.#nearestZip(point);
    if (!nearest) return null;
    return {
      ...presentCity({ ...nearest, ...point }),
      publicLat: nearest.lat,
      publicLng: nearest.lng,
    };
  }

  /** The places that typed text may mean, likeliest first. */
  suggest(text) {
    const typed = wordsOf(text).join(' ').replace(COUNTRY, '');
    const zips = this.#zipsStarting(typed.match(FINAL_ZIP)?.[1] ?? typed);
    if (zips.length) return zips.map(presentZip);

    const words = typed.match(/[a-z]+/g);
    const cities = words ? this.#cityIndex.match(words, SUGGESTIONS) : [];
    // In a pasted address, the city follows the street.
    const afterComma = text.match(/,(.+)/s)?.[1];
    if (!cities.length && afterComma) return this.suggest(afterComma);
    return cities.map((city) => presentCity({ ...this.#nearestZip(city), ...city }));
  }

  largestCitiesIn(bounds, limit) {
    return this.#cities
      .filter((city) => isInBounds(city, bounds))
      .slice(0, limit)
      .map((city) => ({ ...presentCity(city), population: city.population }));
  }

  #nearestZip({ lat, lng }) {
    const [index] = around(this.#zipPoints, lng, lat, 1, FARTHEST_ZIP_KM);
    return this.#zips[index];
  }

  #zipsStarting(digits) {
    if (!/^\d+$/.test(digits)) return [];
    return this.#zips.filter(({ zip }) => zip.startsWith(digits)).slice(0, SUGGESTIONS);
  }
}
