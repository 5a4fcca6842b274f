export const boat = {
  sizes: [
    [16, 1500, 420, 35],
    [19, 2400, 650, 45],
    [21, 3100, 850, 58],
    [23, 3700, 1050, 68],
    [26, 4200, 1300, 75],
  ],
  brakes: 'surge',
  gear: ['straps'],
  specs: (dice, feet) => ({
    longestBoatFt: feet - 2,
    hull: feet > 24 ? 'pontoon' : dice.pick(['v_hull', 'v_hull', 'flat']),
    support: dice.pick(['bunks', 'rollers']),
    saltWater: dice.chance(0.4),
  }),
  titles: (_feet, { longestBoatFt, support, saltWater }) => [
    `Boat trailer for hulls up to ${longestBoatFt} ft`,
    `${saltWater ? 'Galvanized' : 'Freshwater'} boat trailer with ${support}`,
    `Easy-launch trailer, fits ${longestBoatFt} ft boats`,
  ],
  pitches: [
    'For getting a boat out of its slip for service or the winter. The boat isn’t included.',
    'The bow stop slides to fit your hull, and guide posts help at a windy ramp.',
    'Sealed lights, greased hubs and a new winch strap.',
  ],
  rules: ['Let the hubs cool before you launch.', 'Rinse it with fresh water afterward.'],
};

export const horse = {
  sizes: [
    [13, 4200, 2700, 80],
    [14, 4000, 2950, 90],
    [17, 6200, 3700, 110],
    [21, 7000, 4600, 135],
  ],
  gear: ['wheel_chocks'],
  specs: (dice, feet) => ({
    stalls: Math.floor(feet / 4) - 1,
    layout: feet < 17 ? dice.pick(['slant', 'straight']) : 'slant',
    insideHeightIn: dice.pick([84, 88, 90]),
    tackRoom: dice.chance(0.75),
  }),
  titles: (_feet, { stalls, layout, tackRoom }) => [
    `${stalls}-horse ${layout} load${tackRoom ? ' with tack room' : ''}`,
    `Bright, airy ${stalls}-horse bumper pull`,
    `${stalls}-horse trailer for shows and vet trips`,
  ],
  pitches: [
    'Light and open inside, so even a nervous horse tends to walk right on.',
    'Padded dividers, rubber mats and drop-down windows. We check the floor every season.',
    'We haul our own two to trail rides, and disinfect it between renters.',
  ],
  rules: ['Horses need a current Coggins test.', 'Muck it out before you return it.'],
};

export const snowmobile = {
  sizes: [
    [10, 1200, 380, 38],
    [12, 1700, 520, 46],
    [16, 2200, 790, 60],
    [22, 3200, 1200, 75],
  ],
  widthIn: 101,
  gear: ['straps'],
  specs: (_dice, feet) => ({
    sledPlaces: Math.floor(feet / 5),
    covered: false,
    driveOffRamp: true,
  }),
  titles: (feet, { sledPlaces }) => [
    `${sledPlaces}-place sled trailer, drive on and off`,
    `Aluminum ${feet} ft sled and ATV trailer`,
    `Open ${sledPlaces}-sled trailer with ski guides`,
  ],
  pitches: [
    'Drive on at the back and off at the front, with no dragging sleds around.',
    'It carries sleds in winter and a pair of four-wheelers the rest of the year.',
    'Ski guides, traction mats and clamp bars are all in place.',
  ],
  rules: ['Rinse off the road salt.', 'Studded tracks go on the mats only.'],
};

export const other = {
  sizes: [
    [10, 600, 1150, 65],
    [12, 700, 1500, 85],
  ],
  gear: ['wheel_chocks'],
  specs: () => ({ whatItIs: 'Teardrop camper' }),
  titles: (feet) => [
    'Teardrop camper for two',
    `${feet} ft teardrop with galley kitchen`,
    'Retro teardrop that a crossover can tow',
  ],
  pitches: [
    'A queen mattress inside and a two-burner galley under the hatch.',
    'It fits any campsite and is set up five minutes after you park.',
    'A roof fan, reading lights and a battery that lasts a long weekend.',
  ],
  rules: ['No smoking or cooking inside the cabin.', 'Bring your own bedding.'],
};
