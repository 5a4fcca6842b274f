export { renderIdPicture } from './idPicture.js';
export { renderInspectionPicture } from './inspectionPicture.js';
export { renderPortrait } from './portrait.js';
export { renderTrailerPicture } from './trailerPicture.js';
