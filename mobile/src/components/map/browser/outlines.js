import L from 'leaflet';
import { feature, mesh } from 'topojson-client';

const PEOPLE_PER_SQUARE_KM = 1800;
const WHOLE_WORLD = [
  [85, -360],
  [85, 360],
  [-85, 360],
  [-85, -360],
];

const toLatLngs = (lines) => L.GeoJSON.coordsToLatLngs(lines, 1);

const ringsOf = ({ geometry }) =>
  toLatLngs(geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat());

/** The Census Bureau's boundaries: nearly a megabyte, so they load with the first map. */
export async function loadOutlines() {
  const { default: atlas } = await import('us-atlas/counties-10m.json');
  const { counties, states, nation } = atlas.objects;
  return {
    counties: feature(atlas, counties).features.map(ringsOf),
    stateLines: toLatLngs(mesh(atlas, states, (a, b) => a !== b).coordinates),
    coasts: feature(atlas, nation).features.flatMap(ringsOf),
  };
}

const builtUpMeters = (population) => 1000 * Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);

/** From the bottom up: counties in a few shades, towns sized by their people, borders, water. */
export function drawOutlines({ counties, stateLines, coasts }, { cities, paints, renderer }) {
  const base = { renderer, interactive: false };
  const fill = (fillColor) => ({ ...base, stroke: false, fillColor, fillOpacity: 1 });
  const line = (color, weight) => ({ ...base, stroke: true, color, weight });
  const countiesInShade = (shade) =>
    counties.filter((_, index) => index % paints.land.length === shade).flat();
  return L.layerGroup([
    ...paints.land.map((color, shade) => L.polygon(countiesInShade(shade), fill(color))),
    ...paints.towns.flatMap((color, ring) =>
      cities.map((city) =>
        L.circle(city, { ...fill(color), radius: builtUpMeters(city.population) / (ring + 0.8) }),
      ),
    ),
    L.polyline(counties.flat(), line(paints.countyLine, 1)),
    L.polyline(stateLines, line(paints.stateLine, 1.5)),
    L.polygon([WHOLE_WORLD, ...coasts], { ...fill(paints.water), ...line(paints.coast, 1) }),
  ]);
}
