import { PALETTE } from '../../palette/index.js';
import { darken, HUES, inksFor, lighten } from '../inks.js';
import { BUMPER_HITCH } from '../parts.js';
import { circle, crossbars, faded, line, place, rect, spread, svg } from '../svg.js';
import { DUMP_PAINT } from '../trailers/dump.js';
import {
  layOutCargo,
  layOutTrailer,
  OVER_STRAP_SHARES,
  splitExtent,
  STRAP_COLOR,
} from './layout.js';
import { isDeckOver } from './sideBodies.js';
import { drawTopCargo } from './topCargo.js';

const DEFAULT_DECK_WIDTH_IN = 78;
const DEFAULT_CARGO_WIDTH_IN = 40;
const SIDE_MARGIN = 15;
const STRAP_REACH = 18;

// The y axis is centered on the trailer's center line.
function drawDeck(trailer, { front, length, rear, wheelXs }, { halfWidth, ink }) {
  const isSteel = trailer.type === 'dump';
  const floor = isSteel ? HUES.alloy : lighten(HUES.wood, 0.35);
  const wheelReach = isDeckOver(trailer) ? 5 : 12;
  return [
    line(
      `M${front} ${-halfWidth * 0.7}L${BUMPER_HITCH.x + 4} 0L${front} ${halfWidth * 0.7}`,
      ink.steel,
      3.6,
    ),
    rect(BUMPER_HITCH.x - 5, -4, 18, 8, HUES.zinc, 4),
    wheelXs.map((x) =>
      rect(x - 13, -halfWidth - wheelReach, 26, 2 * (halfWidth + wheelReach), ink.rubber, 4),
    ),
    rect(
      front - 2.5,
      -halfWidth - 2.5,
      length + 5,
      halfWidth * 2 + 5,
      isSteel ? DUMP_PAINT : ink.steel,
      4,
    ),
    rect(front, -halfWidth, length, halfWidth * 2, floor, 2),
    !isSteel &&
      crossbars(
        spread(-halfWidth, halfWidth, 8).slice(1, -1),
        front + 1,
        rear - 1,
        darken(floor, 0.12),
        0.7,
      ),
  ];
}

/** Each strap as a path and the anchors that it hooks to. */
function listStraps({ row, column }, { front, rear }, { halfWidth, isStrappedOver }) {
  if (isStrappedOver) {
    return OVER_STRAP_SHARES.map((share) => {
      const x = row.start + row.size * share;
      return {
        path: `M${x} ${-halfWidth}V${halfWidth}`,
        anchors: [
          [x, -halfWidth],
          [x, halfWidth],
        ],
      };
    });
  }
  const centerY = column.start + column.size / 2;
  const ends = [
    [row.start + row.size * 0.24, Math.max(front + 3, row.start - STRAP_REACH)],
    [row.start + row.size * 0.8, Math.min(rear - 3, row.start + row.size + STRAP_REACH)],
  ];
  return ends.flatMap(([hookX, anchorX]) =>
    column.anchorYs.map((anchorY) => ({
      path: `M${hookX} ${centerY}L${anchorX} ${anchorY}`,
      anchors: [[anchorX, anchorY]],
    })),
  );
}

/** A balance plan from above, to scale, with its straps: `{ xml, aspectRatio }`. */
export function drawPlanTop(trailer, plan, { scheme = 'light' } = {}) {
  const { figure, grid, isStrappedOver } = plan.cargo;
  const layout = layOutTrailer(trailer);
  const { start, length, bandStart, bandEnd } = layOutCargo(layout, plan);
  const cargoWidth =
    plan.load.widthIn ?? Math.min(DEFAULT_CARGO_WIDTH_IN, trailer.deckWidthIn ?? Infinity);
  const halfWidth = (trailer.deckWidthIn ?? Math.max(DEFAULT_DECK_WIDTH_IN, cargoWidth)) / 2;
  const laneEdges = spread(-halfWidth, halfWidth, grid[1] + 1);
  const columns = splitExtent(-cargoWidth / 2, cargoWidth, grid[1]).map((column, index) => ({
    ...column,
    anchorYs: laneEdges.slice(index, index + 2),
  }));
  const cells = splitExtent(start, length, grid[0]).flatMap((row) =>
    columns.map((column) => ({ row, column })),
  );
  const straps = cells.flatMap((cell) => listStraps(cell, layout, { halfWidth, isStrappedOver }));
  const strapLines = straps.map(({ path }) => line(path, STRAP_COLOR, 2.2));
  const items = cells.map((cell) => drawTopCargo(figure, cell));
  const height = 2 * (halfWidth + SIDE_MARGIN);
  return {
    xml: svg(
      layout.canvasWidth,
      height,
      place({ x: layout.offsetX, y: height / 2 }, [
        drawDeck(trailer, layout, { halfWidth, ink: inksFor(scheme) }),
        faded(
          0.3,
          rect(
            bandStart - 1,
            -halfWidth,
            bandEnd - bandStart + 2,
            halfWidth * 2,
            PALETTE.light.good,
          ),
        ),
        isStrappedOver ? [items, strapLines] : [strapLines, items],
        straps
          .flatMap(({ anchors }) => anchors)
          .map(([x, y]) => [circle(x, y, 3.6, STRAP_COLOR), circle(x, y, 2, HUES.white)]),
      ]),
    ),
    aspectRatio: layout.canvasWidth / height,
  };
}
