import { listExtraSuggestions } from '@towfolk/domain/extras';
import { diceFor } from '../pictures/dice.js';

// Many renters of these types fill them where they stand.
const OFTEN_DELIVERED_TYPES = ['dump', 'enclosed', 'equipment'];
const EXTRA_DOLLARS = { trip: [5, 10, 10, 15, 20], day: [3, 5, 8] };

/** Believable `extras` and `delivery` for a listing's other `fields`. */
export function inventOptions(fields, serial) {
  const dice = diceFor(serial, `${fields.type} options`);
  const extras = listExtraSuggestions({ ...fields, extras: [] })
    .slice(0, dice.pick([0, 0, 1, 2, 3]))
    .map(({ name, per }, index) => ({
      id: `extra-${index}`,
      name,
      priceCents: dice.pick(EXTRA_DOLLARS[per]) * 100,
      per,
    }));
  const delivers = dice.chance(OFTEN_DELIVERED_TYPES.includes(fields.type) ? 0.6 : 0.2);
  const delivery = {
    radiusMi: dice.pick([15, 25, 30, 50]),
    baseCents: dice.pick([20_00, 25_00, 40_00, 50_00]),
    perMileCents: dice.pick([1_50, 2_00, 3_00, 4_00]),
  };
  return { extras, delivery: delivers ? delivery : null };
}
