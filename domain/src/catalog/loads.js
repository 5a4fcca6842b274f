const size = (name, weightLb, deckFt, types, specs = {}) => ({
  name,
  weightLb,
  deckFt,
  types,
  specs,
});

/**
 * What people haul, for the guide. Each size has a weight near the top of its kind, the shortest
 * trailer for it, the types that suit it (best first) and the specs to ask of the best one.
 */
export const LOADS = {
  car: {
    name: 'A car or truck',
    question: 'What kind is it?',
    tip: 'Load it engine first, so that enough weight rests on the hitch, and strap down all four wheels.',
    sizes: [
      size('Small car', 3200, 14, ['car_hauler', 'equipment']),
      size('Sedan or small SUV', 4500, 16, ['car_hauler', 'equipment']),
      size('Pickup, large SUV or EV', 6500, 20, ['car_hauler', 'equipment', 'gooseneck']),
    ],
  },
  furniture: {
    name: 'Furniture and boxes',
    question: 'How much is there?',
    tip: 'Put the heaviest pieces in first, ahead of the axle, and strap each row as you go.',
    sizes: [
      size('A few pieces', 1000, 8, ['enclosed', 'utility']),
      size('A one-bedroom home', 2000, 12, ['enclosed', 'utility']),
      size('A two-bedroom home', 4000, 16, ['enclosed']),
    ],
  },
  gravel: {
    name: 'Gravel, soil or debris',
    question: 'How much is there?',
    tip: 'A cubic yard of gravel weighs up to 3,000 lb, so a trailer is at its limit long before it looks full.',
    sizes: [
      size('Brush or a few yards of mulch', 2500, null, ['dump', 'utility']),
      size('2 yards of gravel or soil', 6000, null, ['dump']),
      size('3 yards, or a torn-off roof', 9000, null, ['dump']),
    ],
  },
  machine: {
    name: 'A skid steer or tractor',
    question: 'How big is the machine?',
    tip: 'Its operating weight is on its data plate. Add each attachment, and chain it down at four corners.',
    sizes: [
      size('Compact tractor or mini skid', 4000, 14, ['equipment', 'car_hauler']),
      size('Skid steer or mini excavator', 8000, 16, ['equipment', 'gooseneck']),
      size('Large track loader or backhoe', 16000, 24, ['gooseneck']),
    ],
  },
  mower: {
    name: 'A mower or ATV',
    question: 'What is going on it?',
    tip: 'Measure its widest point first. Some mower decks and side-by-sides are wider than a small trailer’s gate.',
    sizes: [
      size('One riding mower or ATV', 1000, 8, ['utility', 'enclosed']),
      size('Two of them', 1800, 14, ['utility', 'enclosed']),
      size('A side-by-side', 2400, 14, ['utility', 'car_hauler']),
    ],
  },
  materials: {
    name: 'Lumber, pallets or hay',
    question: 'How much is there?',
    tip: 'A deck-over flatbed has no fenders in the way, so a forklift can load it from the side.',
    sizes: [
      size('A weekend project', 1500, 12, ['utility', 'flatbed']),
      size('Two pallets or a few round bales', 6000, 16, ['flatbed', 'equipment']),
      size('A full load', 12000, 24, ['gooseneck']),
    ],
  },
  horses: {
    name: 'Horses',
    question: 'How many?',
    tip: 'Check the inside height for a tall horse, and look under the mats at the floor before you load.',
    sizes: [
      size('One horse', 1400, null, ['horse']),
      size('Two horses', 2500, null, ['horse'], { stalls: 2 }),
      size('Three horses', 3800, null, ['horse'], { stalls: 3 }),
      size('Four horses', 5000, null, ['horse'], { stalls: 4 }),
    ],
  },
  motorcycle: {
    name: 'Motorcycles',
    question: 'How many?',
    tip: 'Roll the front wheel into a chock, and use four straps for each bike.',
    sizes: [
      size('One bike', 900, null, ['motorcycle', 'utility', 'enclosed']),
      size('Two bikes', 1500, null, ['motorcycle', 'enclosed'], { bikePlaces: 2 }),
      size('Three dirt bikes', 800, null, ['motorcycle', 'utility'], { bikePlaces: 3 }),
    ],
  },
  boat: {
    name: 'A boat',
    question: 'What kind is it?',
    tip: 'A maker’s dry weight often leaves out the motor, fuel and gear, so add them.',
    sizes: [
      size('Fishing boat, up to 16 ft', 1500, null, ['boat'], { longestBoatFt: 16 }),
      size('Runabout, up to 20 ft', 3500, null, ['boat'], { longestBoatFt: 20 }),
      size('Pontoon', 3000, null, ['boat'], { hull: 'pontoon' }),
    ],
  },
  snowmobile: {
    name: 'Snowmobiles',
    question: 'How many?',
    tip: 'A covered trailer keeps road salt off the sleds.',
    sizes: [
      size('One sled', 700, null, ['snowmobile', 'utility']),
      size('Two sleds', 1200, null, ['snowmobile', 'enclosed'], { sledPlaces: 2 }),
      size('Four sleds', 2400, null, ['snowmobile'], { sledPlaces: 4 }),
    ],
  },
};
