import ASKS from '../examples/dumpBoatAndHorseTrailers.js';

export default {
  slug: 'dump-boat-and-horse-trailers',
  title: 'Dump, boat and horse trailers',
  summary: 'Working the ones that need more than a hitch.',
  passages: [
    {
      id: 'dump-bed',
      heading: 'How do I work a dump bed?',
      text: 'Most run on their own battery and hydraulic pump, with a remote in the box on the tongue. Have the host show you at pickup.',
      steps: [
        'Stay hitched, on firm, level ground, clear of wires and branches.',
        'Open the rear doors and pin them back.',
        'Stand to the side and hold Up. Never reach under a raised bed.',
        'Lower it fully and latch the doors before you drive.',
      ],
      asks: ASKS.dumpBed,
    },
    {
      id: 'dump-stuck',
      heading: 'What if the dump bed won’t lift?',
      text: 'The usual causes are a low battery, or a load that’s too heavy or too far forward. Lower the bed, check the battery switch and the remote’s plug, then charge the battery or take some weight off. Charge it overnight on a longer trip. Never go under the bed; if it’s still stuck, call the host.',
      asks: ASKS.dumpStuck,
    },
    {
      id: 'disposal',
      heading: 'Who empties a dump trailer?',
      text: 'You do. Take the load to a landfill or transfer station that accepts it, pay their fee there, and bring the trailer back empty. Disposal isn’t part of the price.',
      asks: ASKS.disposal,
    },
    {
      id: 'boat-launch',
      heading: 'How do I launch and load a boat?',
      text: 'Check first that the host allows salt water, if that’s where you’re going, and rinse the trailer afterward.',
      steps: [
        'Away from the ramp, fit the drain plug, take off the rear straps, and unplug the lights unless they’re sealed LEDs.',
        'Back down until the stern floats, and set the parking brake.',
        'Unhook the winch strap last, with a line on the boat.',
        'To load, winch the bow to its stop, then chain it and strap the stern.',
      ],
      asks: ASKS.boatLaunch,
    },
    {
      id: 'horse-hauling',
      heading: 'How do I haul horses safely?',
      text: 'Hitch up before loading, and check the floor under the mats. Put a single or heavier horse on the driver’s side of a straight load, or in the front stall of a slant. Close the divider or butt bar before you tie, open the vents, and drive gently. Health papers, such as a Coggins test, vary by state.',
      asks: ASKS.horseHauling,
    },
  ],
};
