import { place } from '@towfolk/domain/drawings';
import { diceFor } from '../dice.js';
import { desert, farm, rollingHills } from './country.js';
import { coast, lakeRamp } from './shore.js';
import { LIGHTS, sky, toneFor } from './sky.js';
import { LAND_LIFT } from './terrain.js';
import { driveway, skyline, storageYard } from './town.js';
import { autumnGrove, pineForest, snowfield } from './woods.js';

// Five scenes, seven lights and eleven paints share no factor, so pairings are slow to repeat.
const SCENES_BY_TYPE = {
  car_hauler: [desert, skyline, driveway, autumnGrove, coast],
  enclosed: [pineForest, driveway, skyline, desert, storageYard],
  flatbed: [farm, desert, storageYard, pineForest, rollingHills],
  equipment: [skyline, pineForest, desert, rollingHills, farm],
  gooseneck: [rollingHills, farm, pineForest, desert, autumnGrove],
  dump: [driveway, rollingHills, autumnGrove, skyline, pineForest],
  utility: [rollingHills, autumnGrove, farm, driveway, desert],
  boat: [lakeRamp, coast, lakeRamp, coast, driveway],
  horse: [autumnGrove, farm, rollingHills, farm, pineForest],
  snowmobile: [snowfield],
  motorcycle: [coast, desert, pineForest, storageYard, skyline],
  other: [pineForest, lakeRamp, coast, autumnGrove, desert],
};

/** The place where a trailer is kept. Each `angle` rearranges it; `later` changes the light. */
export function scene({ type, seed, angle = 0, later = false }) {
  const dice = diceFor(seed, `${type} scene ${angle}`);
  const usualLight = dice.inTurn(LIGHTS);
  const light = later ? dice.pick(LIGHTS.filter((other) => other !== usualLight)) : usualLight;
  const land = dice.inTurn(SCENES_BY_TYPE[type]);
  return [sky(light, dice), place({ y: -LAND_LIFT }, land(dice, toneFor(light), light))];
}
