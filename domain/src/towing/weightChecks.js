import { formatNumber, formatPounds } from '../format/index.js';
import { formatPoundRange, getEstimatingClass } from './vehicleClasses.js';

export const BED_HITCH_IDS = ['gooseneck', 'fifth_wheel'];

export const isBedHitch = (hitch) => BED_HITCH_IDS.includes(hitch);

/** The top of the usual share of a loaded trailer's weight that rests on the vehicle. */
export const tonguePercentOf = (hitch) => (isBedHitch(hitch) ? 25 : 15);

/** The share that the tongue rating must carry however the load is placed. */
export const getMinTonguePercent = (hitch) => (isBedHitch(hitch) ? 25 : 10);

/** A missing weight counts as 0, which can prove a check over, but never within. */
export const getKnownWeightLb = ({ loadLb }, { emptyWeightLb }) =>
  (loadLb ?? 0) + (emptyWeightLb ?? 0);

const GAPS = {
  loadLb: 'Add what your load weighs.',
  towRatingLb: 'Add your vehicle’s tow rating.',
  tongueRatingLb: 'Add your hitch’s tongue rating.',
  capacityLb: 'The host hasn’t given the capacity.',
  emptyWeightLb: 'Ask the host what the trailer weighs empty.',
  hitch: 'The host hasn’t named the hitch.',
};

/** An unknown result that names each null value of `figures`, or null if there is none. */
export function findGaps(figures) {
  const names = Object.keys(figures).filter((name) => figures[name] == null);
  if (names.length === 0) return null;
  return { status: 'unknown', reason: names.map((name) => GAPS[name]).join(' ') };
}

function compareWithLimit({ subject, figureLb, limitLb, describeLimit, gaps }) {
  const isOver = limitLb != null && figureLb > limitLb;
  if (gaps && !isOver) return gaps;
  const comparison = isOver ? `${formatPounds(figureLb - limitLb)} over` : 'within';
  return {
    status: isOver ? 'over' : 'within',
    reason: `${subject}, ${comparison} ${describeLimit(formatPounds(limitLb))}.`,
    figureLb,
    limitLb,
  };
}

function compareWithClass({ subject, figureLb, gaps }, { plural, towRangeLb }) {
  const [minLb, maxLb] = towRangeLb;
  const estimate = `${subject}. Most ${plural} tow ${formatPoundRange(towRangeLb)}`;
  if (figureLb > maxLb) {
    return { status: 'over', reason: `${estimate}. If your label says more, enter its rating.` };
  }
  if (gaps) return gaps;
  const caution = {
    topic: `${formatPounds(figureLb)} tow rating`,
    summary: `Check that your vehicle tows ${formatPounds(figureLb)}.`,
  };
  return figureLb <= minLb
    ? {
        status: 'likely',
        ...caution,
        reason: `${estimate}, so yours likely can. Check your label.`,
      }
    : { status: 'unknown', ...caution, reason: `${estimate}, so only your own label can tell.` };
}

export const checkPayload = ({ loadLb }, { capacityLb }) =>
  compareWithLimit({
    subject: `Your load is ${formatPounds(loadLb ?? 0)}`,
    figureLb: loadLb ?? 0,
    limitLb: capacityLb,
    describeLimit: (limit) => `the trailer’s ${limit} capacity`,
    gaps: findGaps({ loadLb, capacityLb }),
  });

export function checkWeight(vehicle, trailer) {
  const { loadLb, towRatingLb } = vehicle;
  const weights = { loadLb, emptyWeightLb: trailer.emptyWeightLb };
  const gaps = findGaps(weights);
  const figureLb = getKnownWeightLb(vehicle, trailer);
  const subject = `Trailer and load weigh ${gaps ? 'at least ' : ''}${formatPounds(figureLb)}`;
  const vehicleClass = getEstimatingClass(vehicle);
  if (vehicleClass) return compareWithClass({ subject, figureLb, gaps }, vehicleClass);
  return compareWithLimit({
    subject,
    figureLb,
    limitLb: towRatingLb,
    describeLimit: (limit) => `your ${limit} tow rating`,
    gaps: findGaps({ towRatingLb, ...weights }),
  });
}

// Makers usually rate the tongue at a tenth of the tow rating.
const TONGUE_RATING_SHARE = 0.1;

function compareTongueWeight(vehicle, trailer) {
  const { loadLb, tongueRatingLb } = vehicle;
  const { emptyWeightLb, hitch } = trailer;
  const figures = { loadLb, emptyWeightLb, hitch };
  const isComplete = !findGaps(figures);
  const [least, most] = [getMinTonguePercent(hitch), tonguePercentOf(hitch)].map((percent) => {
    const weightLb = Math.ceil((getKnownWeightLb(vehicle, trailer) * percent) / 100);
    const share = `${percent}% of the ${isComplete ? 'loaded' : 'known'} weight`;
    return { weightLb, text: `${formatPounds(weightLb)} (${share}) rests on the hitch` };
  });
  const compare = (prefix, { weightLb, text }) =>
    compareWithLimit({
      subject: `${prefix} ${text}`,
      figureLb: weightLb,
      limitLb: tongueRatingLb,
      describeLimit: (limit) => `your ${limit} tongue rating`,
      gaps: findGaps({ tongueRatingLb, ...figures }),
    });

  if (tongueRatingLb == null && isComplete) {
    const minRatingLb = getEstimatingClass(vehicle)?.towRangeLb[0] * TONGUE_RATING_SHARE;
    return most.weightLb <= minRatingLb
      ? { status: 'likely', reason: `Up to ${most.text}. Check your hitch’s label.` }
      : { status: 'unknown', reason: `Up to ${most.text}. ${GAPS.tongueRatingLb}` };
  }
  const bestCase = compare(isBedHitch(hitch) ? 'Up to' : 'At least', least);
  if (bestCase.status !== 'within') return bestCase;
  const worstCase = compare('Up to', most);
  if (worstCase.status === 'within') return worstCase;
  const range = `${formatNumber(least.weightLb)} to ${formatPounds(most.weightLb)}`;
  return {
    ...worstCase,
    status: 'depends',
    topic: 'tongue weight',
    summary: 'Loaded too far forward, it is over your tongue rating.',
    reason: `${range} rests on the hitch, depending on where the load sits. Your tongue rating is ${formatPounds(tongueRatingLb)}.`,
  };
}

export function checkTongue(vehicle, trailer) {
  const result = compareTongueWeight(vehicle, trailer);
  if (!isBedHitch(trailer.hitch)) return result;
  return { ...result, reason: `${result.reason} Your truck’s payload must carry that weight too.` };
}
