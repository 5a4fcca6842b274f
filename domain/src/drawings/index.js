export { drawHitch, drawHookupPart, HOOKUP_PARTS } from './hookup.js';
export { drawIllustration, ILLUSTRATION_NAMES } from './illustrations/index.js';
export { drawFillLine, drawPlanSide } from './loadPlan/sideView.js';
export { drawPlanTop } from './loadPlan/topView.js';
export { drawLoad } from './loads.js';
export { drawMark } from './mark.js';
export { drawPlug } from './plugs.js';
export { drawSideOutline } from './sideOutline.js';
export { DRAWN_TRAILER_TYPES, drawTrailer } from './trailers/index.js';
export { drawVehicle } from './vehicles.js';

// For composing other pictures in the same style.
export { channels, darken, HUES, lighten, mix } from './inks.js';
export { markFigure } from './mark.js';
export { GROUND_Y, markerLight, tailLight } from './parts.js';
export * from './scenery.js';
export * from './svg.js';
export { axlesOf, rigFigure, TRAILER_WIDTH, trailerFigure } from './trailers/index.js';
