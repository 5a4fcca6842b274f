import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Returns `listNearest(point, count, accepts?)` over `rows`. */
export function indexPoints(rows, maxDistanceKm = Infinity) {
  const index = new KDBush(rows.length);
  for (const { lat, lng } of rows) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }, count, accepts = () => true) =>
    around(index, lng, lat, count, maxDistanceKm, (id) => accepts(rows[id])).map((id) => rows[id]);
}
