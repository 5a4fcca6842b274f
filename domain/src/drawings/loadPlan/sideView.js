import { PALETTE } from '../../palette/index.js';
import { darken, inksFor, lighten } from '../inks.js';
import { GROUND_Y } from '../parts.js';
import { circle, ellipse, faded, line, place, rect, shape, spread, svg } from '../svg.js';
import {
  layOutCargo,
  layOutTrailer,
  OVER_STRAP_SHARES,
  splitExtent,
  STRAP_COLOR,
} from './layout.js';
import { drawSideBody } from './sideBodies.js';
import { CARGO_FIGURES, drawSideCargo } from './sideCargo.js';

const MIN_BAND_WIDTH = 4;
const DASH_PERIOD = 6;

function drawVerticalDashes(x, [topY, bottomY], color, width) {
  const dashYs = spread(topY, bottomY, Math.ceil((bottomY - topY) / DASH_PERIOD) + 1).slice(0, -1);
  return line(dashYs.map((y) => `M${x} ${y}v${DASH_PERIOD / 2}`).join(''), color, width);
}

function frameSideView({ canvasWidth, offsetX, rear }, { topY, ink }, content) {
  const height = GROUND_Y + 4 - topY;
  const shadow = faded(0.12, ellipse(rear / 2 + 10, GROUND_Y, rear / 2, 2.6, ink.steel));
  return {
    xml: svg(canvasWidth, height, place({ x: offsetX, y: -topY }, [shadow, content])),
    aspectRatio: canvasWidth / height,
  };
}

function drawStraps({ start, size }, { height, deckY, layout, cargo }) {
  if (cargo.isStrappedOver) {
    const { strapHeightShares = [1, 1] } = CARGO_FIGURES[cargo.figure];
    return OVER_STRAP_SHARES.map((share, index) =>
      line(
        `M${start + size * share} ${deckY - height * strapHeightShares[index]}V${deckY + 4}`,
        STRAP_COLOR,
        1.8,
      ),
    );
  }
  const reach = Math.min(height * 0.4, 18);
  const frontAnchor = Math.max(layout.front + 3, start - reach);
  const rearAnchor = Math.min(layout.rear - 3, start + size + reach);
  return line(
    `M${start + size * 0.1} ${deckY - reach}L${frontAnchor} ${deckY}M${start + size * 0.92} ${deckY - reach}L${rearAnchor} ${deckY}`,
    STRAP_COLOR,
    1.8,
  );
}

/**
 * A balance plan from the side, to scale: `{ xml, aspectRatio }`, with the band's rear edge and the
 * axle as shares of the width (`bandEndShare`, `axleShare`), for the labels that the app sets above it.
 */
export function drawPlanSide(trailer, plan, { scheme = 'light' } = {}) {
  const ink = inksFor(scheme);
  const { good, muted } = PALETTE[scheme];
  const layout = layOutTrailer(trailer);
  const body = drawSideBody(trailer, layout, ink);
  const { deckY } = body;
  const { start, length, bandStart, bandEnd } = layOutCargo(layout, plan);
  const { figure, grid } = plan.cargo;
  const items = splitExtent(start, length, grid[0]).map((cell) => ({
    cell,
    ...drawSideCargo(figure, { cell, deckY, maxHeight: body.maxCargoHeight, scheme }),
  }));
  const strokeWidth = layout.canvasWidth / 190;
  const topY = deckY - Math.max(body.height, items[0].height + 6) - 6;
  const bandWidth = Math.max(bandEnd - bandStart, MIN_BAND_WIDTH);
  const bandX = (bandStart + bandEnd - bandWidth) / 2;
  const drawBand = (opacity) =>
    faded(opacity, rect(bandX, topY + 2, bandWidth, deckY - topY - 2, good));
  return {
    ...frameSideView(layout, { topY, ink }, [
      body.behind,
      drawBand(0.1),
      items.map(({ cell, height, markup }) => [
        markup,
        drawStraps(cell, { height, deckY, layout, cargo: plan.cargo }),
      ]),
      drawBand(0.16),
      drawVerticalDashes(layout.axleX, [topY + 2, deckY], muted, strokeWidth * 0.7),
      body.inFront,
      line(`M${bandX} ${topY + 7}v-5h${bandWidth}v5`, good, strokeWidth),
    ]),
    bandEndShare: (layout.offsetX + bandX + bandWidth) / layout.canvasWidth,
    axleShare: (layout.offsetX + layout.axleX) / layout.canvasWidth,
  };
}

const MATERIAL_COLORS = {
  gravel: '#9b948b',
  soil: '#7d5a3c',
  mulch: '#a4522d',
  shingles: '#5f6672',
  concrete: '#96999d',
};

/** A fill plan from the side, with the near wall removed: `{ xml, aspectRatio }`. */
export function drawFillLine(trailer, { material, boxShare }, { scheme = 'light' } = {}) {
  const ink = inksFor(scheme);
  const layout = layOutTrailer(trailer);
  const { front, rear, length } = layout;
  const body = drawSideBody(trailer, layout, ink);
  const depth = body.boxHeight * boxShare;
  const fillY = body.deckY - depth;
  const color = MATERIAL_COLORS[material];
  const { good } = PALETTE[scheme];
  const grains = Array.from({ length: Math.floor(depth / 5) }, (_, row) =>
    spread(front + 7, rear - 10, Math.max(2, Math.round(length / 9))).map((x, column) =>
      circle(
        x + (row % 2) * 4,
        fillY + 2 + row * 5 + ((column * 7) % 3) * 0.7,
        1.1,
        (row + column) % 2 ? lighten(color, 0.35) : darken(color, 0.3),
      ),
    ),
  );
  return frameSideView(layout, { topY: body.deckY - Math.max(body.height, 20) - 6, ink }, [
    body.behind,
    rect(front + 1, fillY, length - 2, depth, color),
    grains,
    body.inFront,
    line(`M${front + 3} ${fillY}H${rear + 6}`, good, 1.8),
    shape(`M${rear + 5} ${fillY}l9-5v10z`, good),
  ]);
}
