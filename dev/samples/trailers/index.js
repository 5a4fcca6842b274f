import { axlesOf } from '@towfolk/domain/drawings';
import { diceFor } from '../pictures/dice.js';
import { carHauler, enclosed, motorcycle, utility } from './everyday.js';
import { inventOptions } from './options.js';
import * as outdoors from './outdoors.js';
import * as work from './work.js';
import { inventSchedule } from './schedules.js';

// Each model's `sizes` are [feet, payload lb, empty lb, dollars a day].
const MODELS = { utility, enclosed, car_hauler: carHauler, motorcycle, ...work, ...outdoors };

const COMMON_GEAR = ['spare_tire', 'coupler_lock', 'plug_adapter'];
const UPKEEP = [
  'New tires last spring, and all the lights are LED.',
  'I check the tires and lights before every rental.',
  'The bearings were repacked this year.',
  'It has a few honest scuffs and pulls straight at highway speed.',
  'Bought new two years ago and kept under cover.',
];
const HANDOVERS = [
  'First time towing? I’ll help you hitch up and walk you through it.',
  'Pickup is from a wide driveway with room to turn around.',
  'We’re five minutes from the highway, and you won’t need to back in.',
  'Message me if you aren’t sure that your load will fit.',
  'A handover takes about ten minutes.',
];
const HOUSE_RULES = [
  'Bring it back as clean as you found it.',
  'Stay within the rated capacity.',
  'Only the verified renter may tow it.',
  'Lock the coupler whenever it’s parked.',
  'Ask first before leaving the state.',
];

const BRAKED_ABOVE_LB = 3000;
const SMALL_BALL_UP_TO_LB = 6000;
const PLUG_FOR = { none: 'flat_4', surge: 'flat_5', electric: 'way_7' };

function runningGear(model, grossLb, dice) {
  const brakes = grossLb > BRAKED_ABOVE_LB ? (model.brakes ?? 'electric') : 'none';
  const ball = grossLb > SMALL_BALL_UP_TO_LB ? 'ball_2_5_16in' : 'ball_2in';
  return { brakes, plug: PLUG_FOR[brakes], hitch: dice.pick(model.hitches ?? [ball]) };
}

/** A believable trailer's listing fields. Consecutive `serial`s of a type differ in their words. */
export function inventTrailer(type, serial) {
  const model = MODELS[type];
  const dice = diceFor(serial, `${type} listing`);
  const someOf = (choices, odds) => choices.filter(() => dice.chance(odds));
  const [lengthFt, capacityLb, emptyWeightLb, dollars] = dice.pick(model.sizes);
  const specs = model.specs(dice, lengthFt);
  const rules = [dice.pick(model.rules), ...someOf(HOUSE_RULES, 0.5)];
  const fields = {
    type,
    title: dice.inTurn(model.titles(lengthFt, specs)),
    description: `${dice.inTurn(model.pitches)} ${dice.pick(UPKEEP)}\n\n${dice.pick(HANDOVERS)}`,
    rules: rules.join('\n'),
    lengthFt,
    capacityLb,
    emptyWeightLb,
    deckWidthIn: model.widthIn ?? (axlesOf(type).length > 1 ? 83 : lengthFt < 10 ? 60 : 72),
    axles: axlesOf(type).length,
    ...runningGear(model, capacityLb + emptyWeightLb, dice),
    gear: [...someOf(model.gear, 0.7), ...someOf(COMMON_GEAR, 0.6)],
    specs,
    dayPriceCents: Math.round(dollars * dice.between(0.88, 1.15)) * 100,
    minDays: dice.pick([1, 1, 1, 1, 1, 2, 2, 3]),
    handoverTime: dice.pick(['07:30', '08:00', '09:00', '09:00', '09:00', '10:00']),
    ...inventSchedule(type, serial),
    minCoverageTier: dollars >= 80 && dice.chance(0.3) ? 'standard' : 'none',
  };
  return { ...fields, ...inventOptions(fields, serial) };
}
