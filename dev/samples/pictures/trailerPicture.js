import { axlesOf, rigFigure, trailerFigure } from '@towfolk/domain/drawings';
import { toJpeg } from './canvas.js';
import { diceFor } from './dice.js';
import { finishFor } from './finish.js';
import { scene } from './scenes/index.js';
import { centerStage, closeUp, mirror } from './staging.js';

const RIG_SPAN = 1040;
const CARRIES_OUT_OF_SIGHT = ['enclosed', 'other'];

const parked = (setting, finish) => [
  scene(setting),
  centerStage(trailerFigure(setting.type, finish)),
];

const otherSide = (setting, finish) => mirror(parked({ ...setting, angle: 1 }, finish));

function hitched(setting, finish) {
  const truckColor = diceFor(setting.seed, 'truck').pick([
    '#eef0f3',
    '#c93a30',
    '#2a6cc0',
    '#566070',
    '#2f6f58',
    '#e8a825',
  ]);
  const { figure, width } = rigFigure(setting.type, { ...finish, loaded: true, truckColor });
  return [
    scene({ ...setting, angle: 2, later: true }),
    centerStage(figure, width, RIG_SPAN / width),
  ];
}

function wheelsCloseUp(setting, finish) {
  const axles = axlesOf(setting.type);
  return closeUp([(axles[0] + axles.at(-1)) / 2, 82], 2.1, parked(setting, finish));
}

function otherLoad(setting, finish) {
  const anotherDay = { ...setting, later: true };
  return CARRIES_OUT_OF_SIGHT.includes(setting.type)
    ? closeUp([62, 76], 1.8, parked(anotherDay, finish))
    : parked(anotherDay, { ...finish, loaded: !finish.loaded });
}

const VIEWS = [parked, otherSide, hitched, wheelsCloseUp, otherLoad];

export const renderTrailerPicture = ({ type, seed, view = 0 }) =>
  toJpeg(VIEWS[view]({ type, seed }, finishFor(type, seed)));
