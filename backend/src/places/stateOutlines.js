import { createRequire } from 'node:module';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';

/** The outlines are simplified: no city's center lies more than 0.4 miles into another state's. */
export const OUTLINE_ERROR_MI = 0.5;
const MILES_PER_DEGREE = 69;
const RING_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

function getBoundingBox({ coordinates }) {
  const values = coordinates.flat(Infinity);
  const lngs = values.filter((_, index) => index % 2 === 0);
  const lats = values.filter((_, index) => index % 2 === 1);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/** The Census Bureau's state borders. */
export class StateOutlines {
  #outlines;

  constructor(states) {
    const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');
    const codesByName = new Map(states.map(({ code, name }) => [name, code]));
    this.#outlines = feature(atlas, atlas.objects.states).features.map((outline) => ({
      ...outline,
      bbox: getBoundingBox(outline.geometry),
      state: codesByName.get(outline.properties.name),
    }));
  }

  /** The state's code. Undefined abroad, at sea and on some shores and islands. */
  findState({ lat, lng }) {
    return this.#outlines.find((outline) => booleanPointInPolygon([lng, lat], outline))?.state;
  }

  /** The codes of the states that the point can be in, given OUTLINE_ERROR_MI. */
  listPossibleStates({ lat, lng }) {
    const latError = OUTLINE_ERROR_MI / MILES_PER_DEGREE;
    const lngError = latError / Math.cos((lat * Math.PI) / 180);
    const ring = RING_ANGLES.map((angle) => ({
      lat: lat + latError * Math.sin(angle),
      lng: lng + lngError * Math.cos(angle),
    }));
    const states = [{ lat, lng }, ...ring].map((point) => this.findState(point));
    return [...new Set(states.filter(Boolean))];
  }
}
