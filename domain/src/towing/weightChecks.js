import { formatPounds } from '../format/index.js';

const BED_HITCHES = ['gooseneck', 'fifth_wheel'];

/** The top of the usual share of a loaded trailer's weight that rests on the vehicle. */
export const tonguePercentOf = (hitch) => (BED_HITCHES.includes(hitch) ? 25 : 15);

const GAPS = {
  loadLb: 'Add what your load weighs.',
  towRatingLb: 'Add your vehicle’s tow rating.',
  tongueRatingLb: 'Add your hitch’s tongue rating.',
  capacityLb: 'The owner hasn’t given the capacity.',
  emptyWeightLb: 'Ask the owner what the trailer weighs empty.',
  hitch: 'The owner hasn’t named the hitch.',
};

/**
 * A missing weight counts as nothing in `figureLb`. That can prove a check over, but never within.
 * `needs` holds every figure behind the check; `say(isPartial)` words the weight.
 */
function weigh({ figureLb, limitLb, needs, say, limitName }) {
  const gaps = Object.keys(needs).filter((name) => needs[name] == null);
  const isOver = limitLb != null && figureLb > limitLb;
  if (gaps.length > 0 && !isOver) {
    return { status: 'unknown', reason: gaps.map((name) => GAPS[name]).join(' ') };
  }
  const standing = isOver ? `${formatPounds(figureLb - limitLb)} over` : 'within';
  return {
    status: isOver ? 'over' : 'within',
    reason: `${say(gaps.length > 0)}, ${standing} ${limitName(formatPounds(limitLb))}.`,
    figureLb,
    limitLb,
  };
}

const loadedLb = ({ loadLb }, { emptyWeightLb }) => (loadLb ?? 0) + (emptyWeightLb ?? 0);

export const checkPayload = ({ loadLb }, { capacityLb }) =>
  weigh({
    figureLb: loadLb ?? 0,
    limitLb: capacityLb,
    needs: { loadLb, capacityLb },
    say: () => `Your load is ${formatPounds(loadLb)}`,
    limitName: (limit) => `the trailer’s ${limit} capacity`,
  });

export function checkWeight(vehicle, trailer) {
  const { loadLb, towRatingLb } = vehicle;
  const figureLb = loadedLb(vehicle, trailer);
  return weigh({
    figureLb,
    limitLb: towRatingLb,
    needs: { towRatingLb, loadLb, emptyWeightLb: trailer.emptyWeightLb },
    say: (isPartial) =>
      `Trailer and load weigh ${isPartial ? 'at least ' : ''}${formatPounds(figureLb)}`,
    limitName: (limit) => `your ${limit} tow rating`,
  });
}

export function checkTongue(vehicle, trailer) {
  const { loadLb, tongueRatingLb } = vehicle;
  const { emptyWeightLb, hitch } = trailer;
  const percent = tonguePercentOf(hitch);
  const figureLb = Math.ceil((loadedLb(vehicle, trailer) * percent) / 100);
  return weigh({
    figureLb,
    limitLb: tongueRatingLb,
    needs: { tongueRatingLb, loadLb, emptyWeightLb, hitch },
    say: (isPartial) =>
      `Up to ${formatPounds(figureLb)} (${percent}% of the ${isPartial ? 'known' : 'loaded'} weight) rests on the hitch`,
    limitName: (limit) => `your ${limit} tongue rating`,
  });
}
