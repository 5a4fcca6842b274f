import { HITCHES, PLUGS } from '../catalog/index.js';
import { isBedHitch } from './weightChecks.js';

const createStep = (id, title, text, picture = { part: id }) => ({ id, title, text, picture });

const OTHER_COUPLERS = {
  gooseneck: {
    title: 'Coupler locked on the bed ball',
    text: 'Lower it fully onto the ball, slide the lock plate shut and close the tailgate.',
  },
  fifth_wheel: {
    title: 'Jaws closed around the kingpin',
    text: 'Look to see that they closed. With the legs just off the ground, hold the trailer’s brakes and tug gently.',
  },
  pintle: {
    title: 'Hook closed through the ring',
    text: 'The ring sits in the hook, and the top jaw is latched down.',
  },
};

function createCouplerStep({ hitch }) {
  const coupler = OTHER_COUPLERS[hitch];
  if (coupler) return createStep('coupler', coupler.title, coupler.text, { hitch });
  return createStep(
    'coupler',
    `Coupler locked on a ${HITCHES[hitch]}`,
    'Read the size on the ball. Close the latch, then crank the jack: your bumper should rise with it.',
  );
}

const PIN_STEP = createStep(
  'pin',
  'Safety pin through the latch',
  'A pin or a lock keeps the latch from bouncing open.',
);

function createChainsStep({ hitch }) {
  // A fifth wheel has no safety chains.
  if (hitch === 'fifth_wheel') return null;
  if (hitch === 'gooseneck') {
    const text = 'Hook one on each side of the ball, with enough slack to turn.';
    return createStep('chains', 'Chains on the bed’s anchors', text, { part: 'bedChains' });
  }
  const text = 'Hook them to the hitch’s frame, slack enough to turn and clear of the road.';
  return createStep('chains', 'Chains crossed under the tongue', text);
}

function createBreakawayStep({ brakes }) {
  if (brakes === 'none') return null;
  return createStep(
    'breakaway',
    brakes ? 'Breakaway cable clipped on' : 'Breakaway cable, if it has one',
    'Clip it to your vehicle, not to a chain or the ball, with enough slack to turn.',
  );
}

const createJackStep = ({ hitch }) =>
  createStep(
    'jack',
    isBedHitch(hitch) ? 'Landing legs all the way up' : 'Jack all the way up',
    'Stow the handle, and pick up the wheel chocks.',
  );

const BRAKE_TESTS = {
  electric: 'Roll slowly and squeeze the controller’s lever: the trailer should hold you back.',
  surge: 'If the surge brakes were locked out for backing, release the lockout.',
  none: 'This trailer has no brakes, so leave more room to stop.',
};

const createPlugStep = ({ plug, brakes }) =>
  createStep(
    'plug',
    plug ? `${PLUGS[plug]} plug pushed in` : 'Plug pushed in',
    ['Keep its cord off the road.', BRAKE_TESTS[brakes]].filter(Boolean).join(' '),
    { plug: plug ?? (brakes === 'electric' ? 'way_7' : 'flat_4') },
  );

const LIGHTS_STEP = createStep(
  'lights',
  'Lights working',
  'Have someone watch the running lights, the brake lights and both turn signals.',
);

/** The checks before driving off with `trailer`: `{ id, title, text, picture }`, in walking order. */
export const listDriveOffSteps = (trailer) =>
  [
    createCouplerStep(trailer),
    PIN_STEP,
    createChainsStep(trailer),
    createBreakawayStep(trailer),
    createJackStep(trailer),
    createPlugStep(trailer),
    LIGHTS_STEP,
  ].filter(Boolean);
