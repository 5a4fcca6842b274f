const flag = (label) => ({ kind: 'flag', label });
const choice = (label, options) => ({ kind: 'choice', label, options });
const inches = (label) => ({ kind: 'number', label, unit: 'in', min: 1, max: 180 });
const count = (label) => ({ kind: 'number', label, min: 1, max: 12, whole: true });

/** Renters can filter by it. A number is a minimum, and `steps` are the ones to offer. */
const key = (spec, steps) => ({ ...spec, key: true, steps });

const loading = choice('Loading', { ramps: 'Ramps', tilt: 'Tilt deck' });

/**
 * The catalog, in the order to offer it. `usualFeet` and `usualPayloadLb` are rough guides, not
 * limits. `specs` are the type's own, and `checks` join the inspection's checklist. `hasRoof`
 * selects the inspection's outlines.
 */
export const TRAILER_TYPES = {
  utility: {
    name: 'Utility',
    noun: 'utility trailer',
    hauls: 'Mowers, ATVs, lumber and yard waste',
    usualFeet: [8, 16],
    usualPayloadLb: [1500, 5000],
    specs: { rampGate: key(flag('Ramp gate')), sideHeightIn: inches('Side height') },
    checks: { gate: 'Gate latches and its pins are in', rails: 'Side rails are straight' },
  },
  enclosed: {
    name: 'Enclosed',
    noun: 'enclosed trailer',
    hauls: 'Furniture, boxes, tools and anything that must stay dry',
    hasRoof: true,
    usualFeet: [8, 24],
    usualPayloadLb: [1800, 6000],
    specs: {
      insideHeightIn: key(inches('Inside height'), [72, 78, 84]),
      rearDoor: key(choice('Rear door', { ramp: 'Ramp door', barn: 'Barn doors' })),
      sideDoor: flag('Side door'),
      eTrack: key(flag('E-track')),
    },
    checks: { doors: 'Doors close and lock', roof: 'Roof and walls show no leaks' },
  },
  car_hauler: {
    name: 'Car hauler',
    noun: 'car hauler',
    hauls: 'Cars, SUVs and small trucks',
    usualFeet: [16, 22],
    usualPayloadLb: [5000, 7500],
    specs: {
      fenderWidthIn: key(inches('Width between fenders'), [78, 80, 82]),
      loading: key(loading),
      winch: key(flag('Winch')),
    },
    checks: { ramps: 'Ramps or tilt deck work and lock', anchors: 'Tie-down points are solid' },
  },
  dump: {
    name: 'Dump',
    noun: 'dump trailer',
    hauls: 'Gravel, soil, mulch and demolition debris',
    usualFeet: [10, 16],
    usualPayloadLb: [4500, 10000],
    specs: {
      cubicYards: key(
        { kind: 'number', label: 'Volume', unit: 'cu yd', min: 1, max: 50 },
        [4, 6, 8, 12],
      ),
      sideHeightIn: inches('Side height'),
      tarp: key(flag('Tarp')),
    },
    checks: {
      hydraulics: 'Hydraulics lift and lower without leaks',
      battery: 'Pump battery is charged',
    },
  },
  flatbed: {
    name: 'Flatbed',
    noun: 'flatbed',
    hauls: 'Pallets, hay, building materials and wide loads',
    usualFeet: [16, 24],
    usualPayloadLb: [5000, 10000],
    specs: {
      deckHeightIn: inches('Deck height'),
      deckOver: key(flag('Deck-over')),
      stakePockets: key(flag('Stake pockets')),
    },
    checks: { boards: 'Deck boards are sound', pockets: 'Stake pockets and rub rails are solid' },
  },
  equipment: {
    name: 'Equipment',
    noun: 'equipment trailer',
    hauls: 'Skid steers, mini excavators and compact tractors',
    usualFeet: [16, 24],
    usualPayloadLb: [7000, 12000],
    specs: {
      loading: key(loading),
      rampRatingLb: key(
        { kind: 'number', label: 'Ramp rating', unit: 'lb', min: 100, max: 50000, whole: true },
        [8000, 10000, 12000],
      ),
      dRings: flag('D-rings'),
    },
    checks: { ramps: 'Ramps or tilt deck work and lock', anchors: 'D-rings show no cracks' },
  },
  gooseneck: {
    name: 'Gooseneck',
    noun: 'gooseneck trailer',
    hauls: 'Tractors, backhoes, containers and two cars at once',
    usualFeet: [24, 40],
    usualPayloadLb: [9000, 20000],
    specs: {
      dovetail: key(flag('Dovetail')),
      ramps: key(flag('Ramps')),
      dualWheels: key(flag('Dual wheels')),
    },
    checks: { neck: 'Neck and its welds show no cracks', legs: 'Both landing legs crank freely' },
  },
  motorcycle: {
    name: 'Motorcycle',
    noun: 'motorcycle trailer',
    hauls: 'Cruisers, sport bikes and dirt bikes',
    usualFeet: [8, 12],
    usualPayloadLb: [900, 2000],
    specs: {
      bikePlaces: key(count('Bike places'), [2, 3]),
      chocks: key(flag('Wheel chocks')),
      ramp: key(flag('Ramp')),
    },
    checks: { chocks: 'Wheel chocks are bolted tight', ramp: 'Ramp seats and stows firmly' },
  },
  boat: {
    name: 'Boat',
    noun: 'boat trailer',
    hauls: 'Fishing boats, runabouts, pontoons and jet skis',
    usualFeet: [14, 28],
    usualPayloadLb: [1500, 6000],
    specs: {
      longestBoatFt: key(
        { kind: 'number', label: 'Longest boat', unit: 'ft', min: 5, max: 60 },
        [16, 20, 24],
      ),
      hull: key(
        choice('Hull kind', {
          v_hull: 'V-hull',
          flat: 'Flat bottom',
          pontoon: 'Pontoon',
          jet_ski: 'Jet ski',
        }),
      ),
      support: choice('Boat rests on', { bunks: 'Bunks', rollers: 'Rollers' }),
      saltWater: key(flag('Salt water allowed')),
    },
    checks: { winch: 'Winch and its strap hold', bunks: 'Bunks or rollers are intact' },
  },
  horse: {
    name: 'Horse',
    noun: 'horse trailer',
    hauls: 'Horses, ponies and small livestock',
    hasRoof: true,
    usualFeet: [12, 24],
    usualPayloadLb: [2500, 7000],
    specs: {
      stalls: key(count('Stalls'), [2, 3, 4]),
      layout: key(choice('Layout', { slant: 'Slant load', straight: 'Straight load' })),
      insideHeightIn: inches('Inside height'),
      tackRoom: key(flag('Tack room')),
    },
    checks: { floor: 'Floor is solid under the mats', dividers: 'Dividers and doors latch' },
  },
  snowmobile: {
    name: 'Snowmobile',
    noun: 'snowmobile trailer',
    hauls: 'Sleds in winter, ATVs the rest of the year',
    usualFeet: [10, 24],
    usualPayloadLb: [1200, 4000],
    specs: {
      sledPlaces: key(count('Sled places'), [2, 3, 4]),
      covered: key(flag('Covered')),
      driveOffRamp: key(flag('Drive-off ramp')),
    },
    checks: { guides: 'Ski guides and clamps are in place', ramp: 'Ramp or tilt bed latches' },
  },
  other: {
    name: 'Other',
    noun: 'specialty trailer',
    hauls: 'Tow dollies, smokers, water tanks and other one-offs',
    specs: { whatItIs: { kind: 'text', label: 'What it is', max: 60 } },
    checks: { fittings: 'Its own equipment works' },
  },
};

export const TRAILER_TYPE_IDS = Object.keys(TRAILER_TYPES);
