import { listDriveOffSteps } from './index.js';

test.each([
  [{ hitch: 'ball_2in', brakes: 'electric' }, 'coupler pin chains breakaway jack plug lights'],
  [{ hitch: 'ball_2in', brakes: null }, 'coupler pin chains breakaway jack plug lights'],
  [{ hitch: 'pintle', brakes: 'none' }, 'coupler pin chains jack plug lights'],
  [{ hitch: 'gooseneck', brakes: 'electric' }, 'coupler pin chains breakaway jack plug lights'],
  [{ hitch: 'fifth_wheel', brakes: 'electric' }, 'coupler pin breakaway jack plug lights'],
])('%j has the steps: %s', (trailer, expected) => {
  expect(listDriveOffSteps(trailer).map(({ id }) => id)).toEqual(expected.split(' '));
});

test('the steps name this trailer’s ball, plug and brakes', () => {
  const steps = listDriveOffSteps({ hitch: 'ball_2_5_16in', plug: 'flat_5', brakes: 'surge' });
  expect(JSON.stringify(steps)).toMatch(/2-5\/16″ ball.*5-flat plug.*release the lockout/);
});
