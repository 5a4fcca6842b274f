export const utility = {
  sizes: [
    [8, 1650, 650, 25],
    [10, 2000, 950, 32],
    [12, 1900, 1100, 40],
    [12, 3600, 1400, 45],
    [14, 3450, 1550, 50],
  ],
  gear: ['straps', 'hand_truck'],
  specs: (dice) => ({ rampGate: true, sideHeightIn: dice.pick([12, 14, 18, 24]) }),
  titles: (feet, { sideHeightIn }) => [
    `${feet} ft with ramp gate`,
    `${feet < 10 ? 5 : 6}×${feet} landscape trailer`,
    `Easy-towing ${feet} ft utility trailer`,
    `${feet} ft utility with ${sideHeightIn}″ sides`,
    `Wood-deck ${feet} ft for mowers and ATVs`,
    `Weekend project trailer, ${feet} ft`,
    `${feet} ft open trailer for dump runs`,
  ],
  pitches: [
    'The gate folds down into a ramp, so a mower or an ATV drives straight on.',
    'Right for a lumber run, a load of brush or the couch you just found online.',
    'Treated pine deck with a tie-down at each corner and rails all the way around.',
    'I bought it for our own yard work, and it sits idle most of the week.',
  ],
  rules: ['No concrete, rock or loose gravel.', 'Pin the gate before you drive off.'],
};

export const enclosed = {
  sizes: [
    [12, 3000, 1900, 55],
    [14, 4800, 2150, 68],
    [16, 4600, 2350, 78],
    [20, 5800, 3200, 100],
    [24, 6000, 3800, 125],
  ],
  gear: ['straps', 'moving_blankets', 'hand_truck'],
  specs: (dice, feet) => ({
    insideHeightIn: dice.pick(feet < 16 ? [72, 75, 78] : [78, 84]),
    rearDoor: dice.pick(['ramp', 'ramp', 'barn']),
    sideDoor: true,
    eTrack: dice.chance(0.6),
  }),
  titles: (feet, { rearDoor, eTrack }) => [
    `${feet} ft enclosed with ${rearDoor === 'ramp' ? 'ramp door' : 'barn doors'}`,
    `7×${feet} cargo trailer${eTrack ? ' with E-track' : ''}`,
    `Clean, dry ${feet} ft moving trailer`,
    `${feet} ft V-nose with side door`,
    `Lockable ${feet} ft box trailer`,
  ],
  pitches: [
    'Dry inside in any weather, with plywood walls and a dome light.',
    'It has moved three of our kids in and out of college without a scratch on the furniture.',
    'Both doors take a padlock, so you can load one day and leave the next.',
    'The side door lets you reach what you packed first.',
  ],
  rules: ['No trash, fuel or animals inside.', 'Don’t screw anything into the walls or floor.'],
};

export const carHauler = {
  sizes: [
    [16, 5000, 1950, 70],
    [18, 5000, 2000, 80],
    [20, 7300, 2650, 95],
    [22, 7000, 2950, 110],
  ],
  gear: ['straps', 'wheel_chocks', 'toolbox'],
  specs: (dice) => ({
    fenderWidthIn: dice.pick([80, 82]),
    loading: dice.pick(['ramps', 'ramps', 'tilt']),
    winch: dice.chance(0.6),
  }),
  titles: (feet, { loading, winch }) => [
    `${feet} ft car hauler${winch ? ' with winch' : ''}`,
    `${feet} ft ${loading === 'tilt' ? 'tilt deck for low cars' : 'hauler with slide-out ramps'}`,
    `Steel-deck ${feet} ft auto transport`,
    `Track-day hauler, ${feet} ft`,
    `${feet} ft open hauler for cars and UTVs`,
  ],
  pitches: [
    'The loading angle is shallow enough for most lowered cars.',
    'It takes my own car to the track, so the brakes and bearings get regular attention.',
    'Good for an auction pickup or for bringing a project car home.',
    'Four recessed D-rings make it simple to strap down all four wheels.',
  ],
  rules: ['Strap all four wheels.', 'Vehicles only: no skid steers or scrap.'],
};

export const motorcycle = {
  sizes: [
    [8, 1000, 350, 28],
    [10, 1600, 560, 38],
    [12, 2000, 780, 48],
  ],
  gear: ['straps'],
  specs: (_dice, feet) => ({ bikePlaces: feet / 2 - 3, chocks: true, ramp: true }),
  titles: (feet, { bikePlaces }) => [
    `${bikePlaces}-bike trailer with locking chocks`,
    `Lightweight ${feet} ft motorcycle trailer`,
    `Low-deck ${bikePlaces}-place bike hauler`,
  ],
  pitches: [
    'The chock holds the bike upright while you strap it, so you can load alone.',
    'All aluminum, and light enough to roll around the driveway by hand.',
    'A full-size touring bike clears the ramp without scraping.',
  ],
  rules: ['Use four straps on each bike.', 'Walk bikes up the ramp. Don’t ride them.'],
};
