/** Loose materials, at the heavy end of their density. */
export const BULK_MATERIALS = {
  gravel: { name: 'Gravel', lbPerYard: 3000 },
  soil: { name: 'Soil', lbPerYard: 3000 },
  mulch: { name: 'Mulch', lbPerYard: 1000 },
  shingles: { name: 'Shingles', lbPerYard: 1000 },
  concrete: { name: 'Concrete', lbPerYard: 4000 },
};

const HEAVY_DECKS = ['car_hauler', 'equipment', 'flatbed', 'gooseneck'];
const GENERAL_DECKS = [...HEAVY_DECKS, 'utility', 'enclosed', 'dump'];

const defineSize = (id, name, noun, [weightLb, lengthFt, widthIn, heightIn], types, details) => ({
  id,
  name,
  noun,
  weightLb,
  lengthFt,
  widthIn,
  heightIn,
  types,
  specs: {},
  ...details,
});

const defineBulkSize = (id, name, material, cubicYards, types = ['dump']) =>
  defineSize(id, name, 'load', [], types, { material, cubicYards });

/**
 * What people haul, for the guide. `carriers` are the types that can take the load at all. Each size
 * has figures near the top of its kind, the types that suit it (best first) and the specs to ask of
 * the best one. `figure` names its drawing, and `grid` counts its items along and across the deck.
 */
// prettier-ignore
export const LOADS = {
  car: {
    name: 'A car or truck',
    question: 'What kind is it?',
    tip: 'Load it engine first, so that enough weight rests on the hitch, and strap down all four wheels.',
    carriers: [...HEAVY_DECKS, 'enclosed'],
    figure: 'car',
    needsRamp: true,
    sizes: [
      defineSize('small_car', 'Small car', 'car', [3200, 14, 71, 59], ['car_hauler', 'equipment']),
      defineSize('sedan', 'Sedan or small SUV', 'car', [4500, 15.5, 75, 68], ['car_hauler', 'equipment']),
      defineSize('pickup', 'Pickup, large SUV or EV', 'vehicle', [6500, 19.5, 80, 78], ['car_hauler', 'equipment', 'gooseneck'], { figure: 'pickup' }),
    ],
  },
  furniture: {
    name: 'Furniture and boxes',
    question: 'How much is there?',
    tip: 'Put the heaviest pieces in first, ahead of the axle, and strap each row as you go.',
    carriers: GENERAL_DECKS,
    figure: 'furniture',
    isRearrangeable: true,
    sizes: [
      defineSize('few_pieces', 'A few pieces', 'furniture', [1000, 8, 48], ['enclosed', 'utility']),
      defineSize('one_bedroom', 'A one-bedroom home', 'furniture', [2000, 12, 66], ['enclosed', 'utility']),
      defineSize('two_bedrooms', 'A two-bedroom home', 'furniture', [4000, 16, 76], ['enclosed']),
    ],
  },
  gravel: {
    name: 'Gravel, soil or debris',
    question: 'How much is there?',
    tip: 'A cubic yard of gravel weighs up to 3,000 lb, so a trailer is at its limit long before it looks full.',
    carriers: ['dump', 'utility'],
    sizes: [
      defineBulkSize('mulch', 'Brush or a few yards of mulch', 'mulch', 2.5, ['dump', 'utility']),
      defineBulkSize('gravel_2_yards', '2 yards of gravel or soil', 'gravel', 2),
      defineBulkSize('gravel_3_yards', '3 yards of gravel or soil', 'gravel', 3),
      defineBulkSize('roof', 'A torn-off roof', 'shingles', 6),
      defineBulkSize('concrete', 'A yard of broken concrete', 'concrete', 1),
    ],
  },
  machine: {
    name: 'A skid steer or tractor',
    question: 'How big is the machine?',
    tip: 'Its operating weight is on its data plate. Add each attachment, and chain it down at four corners.',
    carriers: [...HEAVY_DECKS, 'dump'],
    figure: 'machine',
    needsRamp: true,
    sizes: [
      defineSize('compact_tractor', 'Compact tractor or mini skid', 'machine', [4000, 12, 60], ['equipment', 'car_hauler']),
      defineSize('skid_steer', 'Skid steer or mini excavator', 'machine', [8000, 13, 74], ['equipment', 'gooseneck']),
      defineSize('backhoe', 'Large track loader or backhoe', 'machine', [16000, 23, 92], ['gooseneck']),
    ],
  },
  mower: {
    name: 'A mower or ATV',
    question: 'What is going on it?',
    tip: 'Measure its widest point first. Some mower decks and side-by-sides are wider than a small trailer’s gate.',
    carriers: [...GENERAL_DECKS, 'snowmobile'],
    figure: 'mower',
    needsRamp: true,
    sizes: [
      defineSize('riding_mower', 'Riding mower', 'mower', [1000, 6.5, 54, 48], ['utility', 'enclosed']),
      defineSize('atv', 'ATV', 'ATV', [900, 7, 48, 50], ['utility', 'enclosed'], { figure: 'atv' }),
      defineSize('two_mowers', 'Two mowers or ATVs', 'load', [1800, 13.5, 54, 50], ['utility', 'enclosed'], { grid: [2, 1] }),
      defineSize('side_by_side', 'Side-by-side', 'side-by-side', [2400, 12, 66, 78], ['utility', 'car_hauler'], { figure: 'sideBySide' }),
    ],
  },
  materials: {
    name: 'Lumber, pallets or hay',
    question: 'How much is there?',
    tip: 'A deck-over flatbed has no fenders in the way, so a forklift can load it from the side.',
    carriers: GENERAL_DECKS,
    figure: 'lumber',
    sizes: [
      defineSize('weekend_project', 'A weekend project', 'load', [1500, 10, 48], ['utility', 'flatbed']),
      defineSize('pallets', 'Two pallets or a few round bales', 'load', [6000, 12, 60], ['flatbed', 'equipment'], { figure: 'crate', grid: [2, 1] }),
      defineSize('full_load', 'A full load', 'load', [12000, 22, 96], ['gooseneck']),
    ],
  },
  horses: {
    name: 'Horses',
    question: 'How many?',
    tip: 'Check the inside height for a tall horse, and look under the mats at the floor before you load.',
    carriers: ['horse'],
    sizes: [
      defineSize('one_horse', 'One horse', 'horse', [1400], ['horse']),
      defineSize('two_horses', 'Two horses', 'load', [2500], ['horse'], { specs: { stalls: 2 } }),
      defineSize('three_horses', 'Three horses', 'load', [3800], ['horse'], { specs: { stalls: 3 } }),
      defineSize('four_horses', 'Four horses', 'load', [5000], ['horse'], { specs: { stalls: 4 } }),
    ],
  },
  motorcycle: {
    name: 'Motorcycles',
    question: 'How many?',
    tip: 'Roll the front wheel into a chock, and use four straps for each bike.',
    carriers: [...GENERAL_DECKS, 'motorcycle'],
    figure: 'motorcycle',
    needsRamp: true,
    sizes: [
      defineSize('one_bike', 'One bike', 'bike', [900, 7.5, 36, 58], ['motorcycle', 'utility', 'enclosed']),
      defineSize('two_bikes', 'Two bikes', 'load', [1500, 7.5, 66, 58], ['motorcycle', 'enclosed'], { specs: { bikePlaces: 2 }, grid: [1, 2] }),
      defineSize('three_dirt_bikes', 'Three dirt bikes', 'load', [800, 7, 60, 52], ['motorcycle', 'utility'], { specs: { bikePlaces: 3 }, grid: [1, 3] }),
    ],
  },
  boat: {
    name: 'A boat',
    question: 'What kind is it?',
    tip: 'A maker’s dry weight often leaves out the motor, fuel and gear, so add them.',
    carriers: ['boat'],
    sizes: [
      defineSize('fishing_boat', 'Fishing boat', 'boat', [1500, 16], ['boat']),
      defineSize('runabout', 'Runabout', 'boat', [3500, 20], ['boat'], { specs: { hull: 'v_hull' } }),
      defineSize('pontoon', 'Pontoon', 'boat', [3000, 22], ['boat'], { specs: { hull: 'pontoon' } }),
    ],
  },
  snowmobile: {
    name: 'Snowmobiles',
    question: 'How many?',
    tip: 'A covered trailer keeps road salt off the sleds.',
    carriers: [...GENERAL_DECKS, 'snowmobile'],
    figure: 'sled',
    needsRamp: true,
    sizes: [
      defineSize('one_sled', 'One sled', 'sled', [700, 10, 48, 52], ['snowmobile', 'utility']),
      defineSize('two_sleds', 'Two sleds', 'load', [1200, 10, 96, 52], ['snowmobile'], { specs: { sledPlaces: 2 }, grid: [1, 2] }),
      defineSize('four_sleds', 'Four sleds', 'load', [2400, 20, 96, 52], ['snowmobile'], { specs: { sledPlaces: 4 }, grid: [2, 2] }),
    ],
  },
};

/** Every size by its id, with what it inherits from its `category`, a key of LOADS. */
export const LOAD_PRESETS = Object.fromEntries(
  Object.entries(LOADS).flatMap(([category, { sizes, ...shared }]) =>
    sizes.map((size) => [size.id, { ...shared, category, ...size }]),
  ),
);
