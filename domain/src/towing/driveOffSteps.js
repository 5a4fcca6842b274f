import { HITCHES, PLUGS } from '../catalog/index.js';
import { isBedHitch } from './weightChecks.js';

const describeBallCoupler = (hitch) => ({
  title: `Coupler locked on a ${HITCHES[hitch]}`,
  text: 'Read the size on the ball. Close the latch, then crank the jack: your bumper should rise with it.',
});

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

const BREAKAWAY_TEXT =
  'Clip it to your vehicle, not to a chain or the ball, with enough slack to turn.';

const BRAKE_TESTS = {
  electric: 'Roll slowly and squeeze the controller’s lever: the trailer should hold you back.',
  surge: 'If the surge brakes were locked out for backing, release the lockout.',
  none: 'This trailer has no brakes, so leave more room to stop.',
};

/** The checks before driving off with this trailer: `{ id, picture, title, text }`, in walking order. */
export function listDriveOffSteps({ hitch, plug, brakes }) {
  const createStep = (id, title, text) => ({ id, picture: { part: id }, title, text });
  return [
    OTHER_COUPLERS[hitch]
      ? { id: 'coupler', picture: { hitch }, ...OTHER_COUPLERS[hitch] }
      : { id: 'coupler', picture: { part: 'coupler' }, ...describeBallCoupler(hitch) },
    createStep(
      'pin',
      'Safety pin through the latch',
      'A pin or a lock keeps the latch from bouncing open.',
    ),
    // A fifth wheel has no safety chains.
    hitch === 'gooseneck' && {
      ...createStep(
        'chains',
        'Chains on the bed’s anchors',
        'Hook one on each side of the ball, with enough slack to turn.',
      ),
      picture: { part: 'bedChains' },
    },
    !isBedHitch(hitch) &&
      createStep(
        'chains',
        'Chains crossed under the tongue',
        'Hook them to the hitch’s frame, slack enough to turn and clear of the road.',
      ),
    brakes !== 'none' &&
      createStep(
        'breakaway',
        brakes ? 'Breakaway cable clipped on' : 'Breakaway cable, if it has one',
        BREAKAWAY_TEXT,
      ),
    createStep(
      'jack',
      isBedHitch(hitch) ? 'Landing legs all the way up' : 'Jack all the way up',
      'Stow the handle, and pick up the wheel chocks.',
    ),
    {
      id: 'plug',
      picture: { plug: plug ?? (brakes === 'electric' ? 'way_7' : 'flat_4') },
      title: plug ? `${PLUGS[plug]} plug pushed in` : 'Plug pushed in',
      text: ['Keep its cord off the road.', BRAKE_TESTS[brakes]].filter(Boolean).join(' '),
    },
    createStep(
      'lights',
      'Lights working',
      'Have someone watch the running lights, the brake lights and both turn signals.',
    ),
  ].filter(Boolean);
}
