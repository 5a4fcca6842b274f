import sharp from 'sharp';
import { HITCH_IDS, LOADS, PLUGS } from '../catalog/index.js';
import { PALETTE } from '../palette/index.js';
import { VEHICLE_CLASSES } from '../towing/index.js';
import {
  drawHitch,
  drawHookupPart,
  drawIllustration,
  drawLoad,
  drawMark,
  DRAWN_TRAILER_TYPES,
  drawPlug,
  drawSideOutline,
  drawTrailer,
  drawVehicle,
  HOOKUP_PARTS,
  ILLUSTRATION_NAMES,
} from './index.js';

const SIDES = ['front', 'rear', 'left', 'right'];

const renderChip = (drawing, background) =>
  sharp(Buffer.from(drawing)).resize(60).flatten({ background }).greyscale().raw().toBuffer();

describe.each(['light', 'dark'])('on the %s card', (scheme) => {
  const { card, text: color } = PALETTE[scheme];
  const drawings = [
    ...DRAWN_TRAILER_TYPES.map((type) => [type, drawTrailer(type, { scheme })]),
    ...Object.keys(LOADS).map((id) => [`the ${id} load`, drawLoad(id, { scheme })]),
    ...ILLUSTRATION_NAMES.map((name) => [name, drawIllustration(name, { scheme })]),
    ...SIDES.map((side) => [side, drawSideOutline(side, { color })]),
    ...SIDES.map((side) => [`roofed ${side}`, drawSideOutline(side, { color, hasRoof: true })]),
    ...Object.keys(PLUGS).map((plug) => [plug, drawPlug(plug, { scheme })]),
    ...HITCH_IDS.map((hitch) => [`the ${hitch} hitch`, drawHitch(hitch, { scheme })]),
    ...HOOKUP_PARTS.map((part) => [part, drawHookupPart(part, { scheme })]),
    ...Object.keys(VEHICLE_CLASSES).map((id) => [id, drawVehicle(id, { scheme })]),
    ['mark', drawMark({ color })],
  ];

  test.each(drawings)('%s stands out at 60 points', async (_name, drawing) => {
    const pixels = await renderChip(drawing, card);
    const cardGrey = parseInt(card.slice(1, 3), 16);
    const inked = pixels.filter((grey) => Math.abs(grey - cardGrey) > 48);
    expect(inked.length / pixels.length).toBeGreaterThan(0.05);
  });

  test.each(drawings)('%s uses only what a phone can draw', (_name, drawing) => {
    expect(drawing).not.toMatch(/<(?!\/|(svg|g|path|rect|circle|ellipse) )/);
    expect(drawing).not.toMatch(/undefined|NaN| (id|style|class)=/);
  });

  test('no two drawings look the same', async () => {
    const chips = await Promise.all(drawings.map(([, drawing]) => renderChip(drawing, card)));
    expect(new Set(chips.map((chip) => chip.toString('base64'))).size).toBe(drawings.length);
  });
});

test.each(DRAWN_TRAILER_TYPES)('%s takes a paint color', (type) => {
  expect(drawTrailer(type, { color: '#123456' })).toContain('#123456');
});
