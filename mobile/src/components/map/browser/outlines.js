import L from 'leaflet';
import { feature, mesh } from 'topojson-client';

const PEOPLE_PER_SQUARE_KM = 1200;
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

const fill = (renderer, fillColor) => ({
  renderer,
  interactive: false,
  stroke: false,
  fillColor,
  fillOpacity: 1,
});
const line = (renderer, color, weight) => ({
  renderer,
  interactive: false,
  stroke: true,
  color,
  weight,
});

/** Three sheets to draw on, from the bottom up. Towns are blurred: we know their size, not their shape. */
export function createSheets(map) {
  const sheet = (pane, style) => {
    Object.assign(map.createPane(pane, map.getPane('tilePane')).style, style);
    return L.svg({ pane, padding: 0.5 });
  };
  return {
    land: sheet('land'),
    towns: sheet('towns', { filter: 'blur(10px)' }),
    borders: sheet('borders'),
  };
}

export function drawOutlines({ counties, stateLines, coasts }, paints, { land, borders }) {
  const countiesInShade = (shade) =>
    counties.filter((_, index) => index % paints.land.length === shade).flat();
  return L.layerGroup([
    ...paints.land.map((color, shade) => L.polygon(countiesInShade(shade), fill(land, color))),
    L.polyline(counties.flat(), line(borders, paints.countyLine, 1)),
    L.polyline(stateLines, line(borders, paints.stateLine, 1.5)),
    L.polygon([WHOLE_WORLD, ...coasts], {
      ...fill(borders, paints.water),
      ...line(borders, paints.coast, 1),
    }),
  ]);
}

export const drawTowns = (cities, paints, { towns }) =>
  L.layerGroup(
    cities.map((city) =>
      L.circle(city, { ...fill(towns, paints.town), radius: builtUpMeters(city.population) }),
    ),
  );

/** A faint grid of dots, so that a drag across the middle of a county can be seen. */
export function drawGrain(paints) {
  const createTile = () => {
    const tile = document.createElement('div');
    tile.style.background = `radial-gradient(${paints.grain} 1px, transparent 1.2px) 0 0 / 16px 16px`;
    return tile;
  };
  return new (L.GridLayer.extend({ createTile }))({ pane: 'borders' });
}
