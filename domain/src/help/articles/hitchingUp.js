import ASKS from '../examples/hitchingUp.js';

export default {
  slug: 'hitching-up',
  title: 'Hitching up',
  summary: 'Connect and disconnect a trailer safely.',
  passages: [
    {
      id: 'hitch-up',
      heading: 'How do I hitch a trailer?',
      text: 'Work on level ground with the trailer’s wheels chocked. For a gooseneck, fifth wheel or pintle, have the host show you the latch.',
      steps: [
        'Back up until the ball is under the coupler, and set the parking brake.',
        'Lower the coupler all the way onto the ball, then latch and pin it.',
        'Jack it up a little to prove that it’s locked, then stow the jack.',
        'Cross the safety chains under the tongue and hook them on.',
        'Clip on the breakaway cable and plug in the lights.',
        'Pull the chocks, and test the lights and brakes.',
      ],
      asks: ASKS.hitchUp,
    },
    {
      id: 'safety-chains',
      heading: 'How do the safety chains and breakaway cable go?',
      illustration: 'crossedChains',
      text: 'Cross the chains in an X, so that they’d catch the tongue if it came loose. Leave enough slack to turn, but not enough to drag, and don’t twist them shorter. Clip the breakaway cable to the vehicle itself, never to a chain.',
      asks: ASKS.safetyChains,
    },
    {
      id: 'hitch-height',
      heading: 'How high should the hitch be?',
      text: 'High enough that the loaded trailer rides level. Measure from the ground to the top of your receiver, ask the host how high the coupler sits, and use a ball mount whose drop or rise makes up the difference. Your vehicle’s manual says above what weight you need a weight distribution hitch; ask the host before fitting one.',
      asks: ASKS.hitchHeight,
    },
    {
      id: 'lights',
      heading: 'What if the lights don’t work?',
      text: 'Turn on your headlights, then unplug, wipe the pins and push the plug fully home. If they’re still out, check your vehicle’s towing fuse. Don’t leave until the tail, brake and turn lights all work.',
      asks: ASKS.lights,
    },
    {
      id: 'unhitch',
      heading: 'How do I unhitch?',
      text: 'Unload first, and park on level ground. Chock the wheels on both sides, unplug, open the latch and jack the coupler clear of the ball. Take the chains off last.',
      asks: ASKS.unhitch,
    },
    {
      id: 'drive-off',
      heading: 'What should I check before I drive off?',
      text: 'Open “Before you drive off” on your trip. It’s a one-minute pictured check for that trailer’s hitch, plug and brakes: coupler, pin, chains, breakaway cable, jack and lights. Go through it each time that you hitch up.',
      asks: ASKS.driveOff,
    },
    {
      id: 'tire-pressure',
      heading: 'What pressure should the tires have?',
      text: 'The one on the trailer’s plate, or else the maximum on the tire’s sidewall. Check them cold before you set off, the spare too, and look for cracks and bulges. Low pressure is a common cause of blowouts.',
      asks: ASKS.tirePressure,
    },
  ],
};
