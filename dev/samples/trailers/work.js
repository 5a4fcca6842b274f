export const dump = {
  sizes: [
    [10, 4800, 2200, 95],
    [12, 7000, 2950, 110],
    [14, 9800, 4200, 130],
    [16, 9500, 4500, 150],
  ],
  gear: ['toolbox', 'wheel_chocks'],
  specs(dice, feet) {
    const sideHeightIn = dice.pick([24, 36, 48]);
    const cubicYards = Math.round((feet * 6.5 * (sideHeightIn / 12)) / 27);
    return { cubicYards, sideHeightIn, tarp: dice.chance(0.75) };
  },
  titles: (feet, { cubicYards, sideHeightIn, tarp }) => [
    `${feet} ft dump trailer${tarp ? ' with tarp' : ''}`,
    `${cubicYards}-yard hydraulic dump trailer`,
    `${feet} ft dump with ${sideHeightIn / 12} ft sides`,
    `Remodel and roofing dump, ${cubicYards} yards`,
  ],
  pitches: [
    'It lifts and lowers from a wired remote, and goes out with a full battery.',
    'Fill it at your own pace and empty it in a minute, with no dumpster on the driveway.',
    'The gate swings open for debris, or cracks at the bottom to spread gravel.',
  ],
  rules: ['No paint, chemicals or other hazardous waste.', 'Raise the bed only on level ground.'],
};

export const flatbed = {
  sizes: [
    [16, 5000, 2000, 65],
    [18, 7200, 2700, 78],
    [20, 7000, 2950, 88],
    [24, 9600, 4400, 115],
  ],
  widthIn: 102,
  gear: ['straps', 'chains'],
  specs: (dice) => ({ deckHeightIn: dice.pick([30, 32, 34]), deckOver: true, stakePockets: true }),
  titles: (feet) => [
    `${feet} ft deck-over flatbed`,
    `${feet} ft flatbed, loads from the side`,
    `Pallet and hay hauler, ${feet} ft`,
    `Full-width ${feet} ft flatbed`,
  ],
  pitches: [
    'No fenders in the way, so a forklift can load it from either side.',
    'Rub rails run the whole length, so you can put a strap wherever you need one.',
    'It mostly carries hay, fence panels and sod around here.',
  ],
  rules: ['Flag anything that hangs past the deck.', 'No welding or cutting on the deck.'],
};

export const equipment = {
  sizes: [
    [16, 7400, 2600, 85],
    [18, 10_900, 3100, 100],
    [20, 10_600, 3400, 115],
    [22, 11_800, 4200, 135],
  ],
  hitches: ['ball_2_5_16in', 'ball_2_5_16in', 'pintle'],
  gear: ['chains', 'toolbox'],
  specs: (dice, feet) => ({
    loading: 'ramps',
    rampRatingLb: feet === 16 ? 8000 : dice.pick([10_000, 12_000]),
    dRings: true,
  }),
  titles: (feet) => [
    `${feet} ft equipment trailer, stand-up ramps`,
    `Skid steer and mini excavator hauler, ${feet} ft`,
    `Heavy-duty ${feet} ft low deck`,
    `${feet} ft machine hauler with D-rings`,
  ],
  pitches: [
    'Spring-assisted ramps that one person can lift, with feet that steady the tail.',
    'There is room for a skid steer and a spare attachment up front.',
    'Oak deck, brakes on both axles and a drop-leg jack. The machine in the photos isn’t included.',
  ],
  rules: [
    'Chain machines at all four corners.',
    'Knock the mud off the deck before you return it.',
  ],
};

export const gooseneck = {
  sizes: [
    [25, 10_400, 5500, 135],
    [30, 16_500, 7400, 165],
    [35, 17_600, 8300, 190],
    [40, 19_800, 9900, 220],
  ],
  widthIn: 102,
  hitches: ['gooseneck', 'gooseneck', 'gooseneck', 'fifth_wheel'],
  gear: ['chains', 'straps', 'toolbox'],
  specs: (_dice, feet) => ({ dovetail: true, ramps: true, dualWheels: feet > 25 }),
  titles: (feet, { dualWheels }) => [
    `${feet} ft gooseneck with dovetail`,
    `${feet} ft ${dualWheels ? 'tandem dual' : 'single-wheel'} gooseneck`,
    `Hotshot-ready ${feet} ft flatbed`,
  ],
  pitches: [
    'The ramps fold flat over the dovetail, so the whole deck is usable.',
    'It takes a tractor with its implement, round bales or a shipping container.',
    'Two-speed landing legs and a locking chain box in the neck.',
  ],
  rules: ['Three-quarter-ton trucks and up.', 'Check whether your combined weight needs a CDL.'],
};
