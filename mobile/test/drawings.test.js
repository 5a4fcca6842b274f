import { render, screen } from '@testing-library/react-native';
import { LOADS, PLUGS } from '@towfolk/domain/catalog';
import {
  DRAWN_TRAILER_TYPES,
  drawIllustration,
  drawLoad,
  drawMark,
  drawPlanSide,
  drawPlanTop,
  drawPlug,
  drawSideOutline,
  drawTrailer,
  ILLUSTRATION_NAMES,
} from '@towfolk/domain/drawings';
import { SIDES } from '@towfolk/domain/inspections';
import { createLoad, planLoad } from '@towfolk/domain/loads';
import { SvgXml } from 'react-native-svg';

jest.unmock('react-native-svg');

const OPTIONS = { scheme: 'light', color: '#ffb62e' };
const TRAILER = { type: 'utility', lengthFt: 14, capacityLb: 3450, emptyWeightLb: 1500, specs: {} };
const { balance } = planLoad({ load: createLoad('riding_mower') }, TRAILER);

test.each([
  ['trailers', DRAWN_TRAILER_TYPES.map((type) => drawTrailer(type, OPTIONS))],
  ['illustrations', ILLUSTRATION_NAMES.map((name) => drawIllustration(name, OPTIONS))],
  ['loads', Object.keys(LOADS).map((load) => drawLoad(load, OPTIONS))],
  ['side outlines', SIDES.map((side) => drawSideOutline(side, OPTIONS))],
  ['plugs', Object.keys(PLUGS).map((plug) => drawPlug(plug, OPTIONS))],
  ['load plan', [drawPlanSide(TRAILER, balance).xml, drawPlanTop(TRAILER, balance).xml]],
  ['brand mark', [drawMark(OPTIONS)]],
])('react-native-svg has a native view for every shape of the %s', (_name, drawings) => {
  const consoleError = jest.spyOn(console, 'error');
  const consoleWarn = jest.spyOn(console, 'warn');
  for (const xml of drawings) {
    render(<SvgXml xml={xml} />);
    const shapeTags = xml.match(/<(?!svg\b|g\b)\w+/g);
    const shapeViews = screen.root.findAll(({ type }) =>
      /^RNSVG(?!Svg|Group)/.test(typeof type === 'string' ? type : ''),
    );
    expect(shapeViews).toHaveLength(shapeTags.length);
  }
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
