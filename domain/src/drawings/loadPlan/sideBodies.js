import { darken, HUES, lighten, mix } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue, tongueBox, wheels } from '../parts.js';
import { faded, line, rect, shape, spread, uprights } from '../svg.js';
import { DUMP_PAINT } from '../trailers/dump.js';
import { drawRampGate } from '../trailers/utility.js';

const LOW_DECK_Y = 84;
const HIGH_DECK_Y = 73;
const DEFAULT_HEIGHTS_IN = { rail: 14, roof: 76, dumpSide: 30, sledCover: 58 };

const listPostXs = ({ front, rear, length }) =>
  spread(front + 2, rear - 2, Math.max(2, Math.round(length / 36) + 1));

/** A covered body with its near wall removed. */
function drawCutaway(layout, { deckY, ink }, height) {
  const { front, rear } = layout;
  const outline = `M${front} ${deckY + 2}V${deckY - height + 12}q0-14 14-14H${rear - 4}q4 0 4 4V${deckY + 2}`;
  return {
    height: height + 4,
    maxCargoHeight: height - 2,
    behind: faded(0.28, [
      shape(`${outline}z`, mix(ink.panel, HUES.zinc, 0.5)),
      uprights(listPostXs(layout).slice(1, -1), deckY - height, deckY, HUES.zinc, 1.4),
    ]),
    inFront: line(outline, HUES.zinc, 3.2),
  };
}

/** By type: what is drawn `behind` the cargo and `inFront` of it, and its `height` over the deck. */
const BODIES = {
  utility(layout, { deckY, ink, specs }) {
    const railHeight = specs.sideHeightIn ?? DEFAULT_HEIGHTS_IN.rail;
    return {
      height: Math.max(railHeight, specs.rampGate ? 62 : 0),
      boxHeight: railHeight,
      inFront: [
        uprights(listPostXs(layout), deckY - railHeight, deckY + 2, ink.steel, 2.2),
        line(`M${layout.front + 2} ${deckY - railHeight}H${layout.rear - 2}`, ink.steel, 2.8),
        specs.rampGate && drawRampGate(layout.rear - 4, ink.steel),
      ],
    };
  },
  enclosed: (layout, style) =>
    drawCutaway(layout, style, style.specs.insideHeightIn ?? DEFAULT_HEIGHTS_IN.roof),
  car_hauler: ({ front }, { deckY, ink }) => ({
    inFront: [tongueBox(front - 17), line(`M${front + 2} ${deckY + 2}v-12h4`, ink.steel, 3)],
  }),
  dump(layout, { deckY, ink, specs }) {
    const { front, rear, length } = layout;
    const height = specs.sideHeightIn ?? DEFAULT_HEIGHTS_IN.dumpSide;
    const top = deckY - height;
    return {
      height: height + 7,
      boxHeight: height,
      behind: [
        faded(0.16, [
          rect(front, top, length, height, HUES.zinc),
          uprights(listPostXs(layout), top + 2, deckY, ink.steel, 2),
        ]),
        line(`M${front} ${top}H${rear}`, lighten(DUMP_PAINT, 0.2), 3),
      ],
      inFront: [
        tongueBox(front - 19),
        line(`M${front + 8} ${top - 6}h-8V${deckY + 1}H${rear}V${top}`, DUMP_PAINT, 4.5),
      ],
    };
  },
  flatbed: ({ front }, { deckY, ink }) => ({
    height: 24,
    inFront: line(`M${front + 1} ${deckY + 2}v-24h3v24`, ink.steel, 2.6),
  }),
  equipment: ({ front, rear }, { deckY, ink, specs }) => ({
    height: 50,
    inFront: [
      line(`M${front + 1} ${deckY + 2}v-12h4v12`, ink.steel, 2.6),
      specs.loading !== 'tilt' &&
        line(
          `M${rear - 1} ${deckY + 4}l7-52 9 36-14 9M${rear + 3} ${deckY - 20}l12 8`,
          ink.steel,
          3,
        ),
    ],
  }),
  motorcycle: ({ front }, { deckY }) => ({
    inFront: shape(`M${front - 3} ${deckY + 3}v-12l6-9h3v21z`, HUES.alloy),
  }),
  snowmobile: (layout, style) =>
    style.specs.covered
      ? drawCutaway(layout, style, DEFAULT_HEIGHTS_IN.sledCover)
      : BODIES.motorcycle(layout, style),
};

export const isDeckOver = ({ type, specs }) =>
  specs.deckOver ?? ['flatbed', 'gooseneck', 'snowmobile'].includes(type);

/** The trailer from its left side at the layout's scale, at which a unit is an inch. */
export function drawSideBody(trailer, layout, ink) {
  const { front, rear, wheelXs } = layout;
  const hasHighDeck = isDeckOver(trailer);
  const deckY = hasHighDeck ? HIGH_DECK_Y : LOW_DECK_Y;
  const body = BODIES[trailer.type]?.(layout, { deckY, ink, specs: trailer.specs });
  const tapeCount = Math.max(0, Math.floor((wheelXs[0] - front - 36) / 17));
  return {
    height: 20,
    ...body,
    deckY,
    inFront: [
      tongue(front + 2, { ink }),
      hasHighDeck &&
        shape(`M${front + 2} 82H${rear - 12}l-12 11H${front + 2}z`, darken(ink.steel, 0.3)),
      deck(front, rear, ink.steel, deckY + 1),
      reflectiveTape(front + 18, deckY + 5.7, tapeCount),
      body?.inFront,
      hasHighDeck ? wheels(wheelXs, { ink }) : fenderedWheels(wheelXs, { ink }),
    ],
  };
}
