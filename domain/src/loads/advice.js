import { isBedHitch, tonguePercentOf } from '../towing/index.js';

const TYPES_ARTICLE_SLUG = 'dump-boat-and-horse-trailers';

// `point` is where the tip's number goes on the 240×120 drawing of `drawnType`.
const defineTip = (point, title, text) => ({ point, title, text });

// prettier-ignore
const ADVICE = {
  boat: {
    drawnType: 'boat',
    articleSlug: TYPES_ARTICLE_SLUG,
    tips: [
      defineTip([24, 54], 'Winch the bow to its stop', 'Then clip on the bow’s safety chain. The winch alone won’t hold it.'),
      defineTip([112, 72], 'Seat the hull evenly', 'The bunks or rollers should reach the transom, under the motor’s weight.'),
      defineTip([202, 66], 'Strap down the stern', 'Use two transom straps, tilt the motor up and stow loose gear.'),
    ],
  },
  horse: {
    drawnType: 'horse',
    articleSlug: TYPES_ARTICLE_SLUG,
    tips: [
      defineTip([18, 74], 'Hitch up before you load', 'An unhitched trailer can tip as a horse steps in.'),
      defineTip([168, 60], 'Heaviest horse on the driver’s side', 'A lone horse rides there too. In a slant load, it takes the front stall.'),
      defineTip([212, 74], 'Close up, then tie', 'Latch the butt bar or divider first, and tie with a quick release.'),
    ],
  },
  bedHitch: {
    drawnType: 'gooseneck',
    tips: [
      defineTip([26, 66], `Up to ${tonguePercentOf('gooseneck')}% rides in your truck’s bed`, 'Your truck’s payload must carry that, along with people and gear.'),
      defineTip([140, 60], 'Center the load ahead of the axles', 'Keep it low and in the middle, not up against the neck.'),
      defineTip([204, 66], 'Tie down all four corners', 'Use chains for machines, and one more over each boom or bucket.'),
    ],
  },
  other: {
    drawnType: 'other',
    tips: [
      defineTip([172, 40], 'Ask the host how it travels', 'Campers, tanks and dollies each have their own rules.'),
      defineTip([18, 74], 'Keep weight on the hitch', 'If the tongue lifts easily, the trailer is tail-heavy and will sway.'),
      defineTip([104, 72], 'Latch whatever moves', 'Close lids, doors and valves, and strap down anything loose.'),
    ],
  },
  bulk: {
    drawnType: 'dump',
    articleSlug: TYPES_ARTICLE_SLUG,
    tips: [
      defineTip([104, 42], 'Spread it evenly', 'Start just ahead of the axles, and never pile it at the back.'),
      defineTip([176, 34], 'Cover it', 'Tarp the load, and latch the gate before you move.'),
      defineTip([204, 102], 'Unload on firm, level ground', 'Stay hitched, and keep everyone clear.'),
    ],
  },
  deck: {
    tips: [
      defineTip([18, 74], 'Hitch up before you load', 'Set the parking brake and chock the trailer’s wheels.'),
      defineTip([124, 48], 'Put 60% ahead of the axle', 'Keep heavy things low and in the middle. A tail-heavy trailer sways.'),
      defineTip([192, 56], 'Strap it down', 'Use at least four straps, and check them after your first 15 minutes.'),
    ],
  },
};

/** Pictured tips for where the balance formula gives no figures: `{ drawnType, tips, articleSlug? }`. */
export function getLoadingAdvice({ type, hitch }, { isBulk }) {
  if (isBulk) return ADVICE.bulk;
  return (
    ADVICE[type] ?? (isBedHitch(hitch) ? ADVICE.bedHitch : { ...ADVICE.deck, drawnType: type })
  );
}
