import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { diceFor } from '../pictures/dice.js';

const isWorkday = ({ weekday }) => weekday >= 1 && weekday <= 5;

const AFTER_WORK_HOURS = DEFAULT_HANDOVER_HOURS.map((window) =>
  isWorkday(window) ? { ...window, from: '17:30', to: '20:00' } : window,
);
const CLOSED_SUNDAY_HOURS = DEFAULT_HANDOVER_HOURS.slice(1);
const WEEKLY_HOURS = [
  [],
  DEFAULT_HANDOVER_HOURS,
  DEFAULT_HANDOVER_HOURS,
  AFTER_WORK_HOURS,
  CLOSED_SUNDAY_HOURS,
];

export function inventSchedule(type, serial) {
  const dice = diceFor(serial, `${type} schedule`);
  return { handoverHours: dice.pick(WEEKLY_HOURS), instantBook: dice.chance(0.35) };
}
