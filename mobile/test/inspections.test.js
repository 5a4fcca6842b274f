import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { listChecklistItems, SIDES, snapshotRevision } from '@towfolk/domain/inspections';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { refresh } from '../src/api/queryClient';
import { navigationRef } from '../src/navigation/navigationRef';
import { discardInspectionDraftsOf } from '../src/services/inspectionDrafts';
import { useInspectionDrafts } from '../src/stores/inspectionDrafts';
import { useOutbox } from '../src/stores/outbox';
import { startSession } from '../src/stores/session';
import { bookingAs, photoNamed } from './support/bookings';
import { HEIC_RESULT } from './support/fakeImagePicker';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const AN_HOUR_AGO = '2027-01-05T17:00:00Z';
const EXTRA_ASSETS = { assets: [HEIC_RESULT.assets[0], HEIC_RESULT.assets[0]] };

const refuse = (status, code, message) => () => {
  throw refusal(status, { code, message });
};

/** Without `changes`, it has only the fields of a reply that version 1 cached. */
const buildInspection = (kind, changes) => ({
  id: kind,
  kind,
  revision: 3,
  photos: SIDES.map((side) => ({ ...photoNamed(`${kind}-${side}`), side, by: 'owner' })),
  checklist: { lights: kind === 'pickup' },
  renterNotes: '',
  ownerNotes: '',
  ownerConfirmedAt: AN_HOUR_AGO,
  staffConfirmedFor: [],
  ...changes,
});

const buildAgreedPickup = (changes) =>
  buildInspection('pickup', { renterConfirmedAt: AN_HOUR_AGO, ...changes });

function openTrip(booking, replies, subpath = '') {
  let uploadCount = 0;
  return renderApp({
    path: `trips/trip-1${subpath}`,
    user: VERIFIED_USER,
    replies: {
      'GET /bookings/trip-1': booking,
      'GET /inspections': { items: [] },
      'POST /photos': () => ({ id: `upload-${++uploadCount}` }),
      'POST /inspections': {},
      ...replies,
    },
  });
}

const openPickup = (replies, status = 'accepted') =>
  openTrip(bookingAs('renter', { status, type: 'dump' }), replies, '/inspection/pickup');

async function photographSides(sides) {
  for (const side of sides) {
    await press(`Take the ${side} photo`);
    await screen.findByLabelText(`Change the ${side} photo`);
  }
}

/** Holds the next photo's conversion until the returned function is called. */
function delayNextConversion() {
  const { manipulate } = ImageManipulator;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(() => {
    spy.mockRestore();
    const context = manipulate();
    return { ...context, renderAsync: () => released.then(context.renderAsync) };
  });
  return () => act(async () => release());
}

async function restoreVersion1(store, state) {
  await AsyncStorage.setItem(
    store.persist.getOptions().name,
    JSON.stringify({ state, version: 1 }),
  );
  await store.persist.rehydrate();
}

afterEach(() =>
  act(async () => {
    await discardInspectionDraftsOf(VERIFIED_USER.id);
    await useOutbox.setState({ items: [] });
    onlineManager.setOnline(true);
  }),
);

describe('an inspection', () => {
  test('recorded offline is sent later, and returns to a draft if it is refused', async () => {
    const calls = openPickup({
      'POST /inspections': refuse(400, 'invalid_input', 'Too many photos.'),
    });
    await expectText('Confirm only at the real handover');
    act(() => onlineManager.setOnline(false));
    await photographSides(['right', 'front', 'left']);
    await press('Submit and confirm');
    await expectText('4 photos required');
    await photographSides(['rear']);
    await press(/Hydraulics/, 'checkbox');
    await press('Submit and confirm');
    await expectText(/Saved on this phone/);

    act(() => onlineManager.setOnline(true));
    await expectText('Too many photos.');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      {
        photoIds: ['upload-1', 'upload-2', 'upload-3', 'upload-4'],
        checklist: { hydraulics: true, tires: false },
        photoSources: { 'upload-1': 'camera' },
        recordedAt: expect.stringMatching(/^2027-01-05T18:0/),
        seenRevision: 0,
        confirm: true,
      },
    ]);
    await press('Edit and submit again');
    await expectText('4 of 4');
  });

  test('in draft isn’t shown to the next person who signs in', async () => {
    openPickup();
    await photographSides(['front']);
    await act(async () => startSession({ token: 'other', user: { ...VERIFIED_USER, id: 'hank' } }));
    await expectText('0 of 4');
  });

  test('that gains a note is sent with the photos that it already holds', async () => {
    const pickup = buildInspection('pickup');
    const items = [pickup];
    const accept = () =>
      (items[0] = {
        ...pickup,
        renterConfirmedAt: pickup.ownerConfirmedAt,
        ownerConfirmedAt: null,
      });
    const calls = openPickup({
      'GET /inspections': () => ({ items: [...items] }),
      'POST /inspections': accept,
    });
    await press('Add photos or notes');
    await typeInto('Notes', 'Tarp is torn');
    await press('Submit and confirm');
    await expectText('Waiting for Hank M.');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      { photoIds: pickup.photos.map(({ id }) => id), notes: 'Tarp is torn', seenRevision: 3 },
    ]);
  });

  test('to confirm opens with the number of unchecked items', async () => {
    const checklist = Object.fromEntries(
      listChecklistItems({ type: 'dump', priceTerms: { selectedExtras: [] } }).map(({ id }) => [
        id,
        id !== 'tires',
      ]),
    );
    openPickup({ 'GET /inspections': { items: [buildInspection('pickup', { checklist })] } });
    await expectText('The checklist has 1 item left unchecked.');
  });

  test('at return stands beside the pickup, and a confirmation names its revision', async () => {
    const items = [
      buildInspection('pickup', { renterConfirmedAt: '2027-01-05T17:00:00Z' }),
      buildInspection('return'),
    ];
    const replies = {
      'GET /inspections': { items },
      'POST /inspections/return/confirm': refuse(409, 'inspection_changed', 'Look it over again.'),
    };
    const calls = openTrip(
      bookingAs('renter', { status: 'active' }),
      replies,
      '/inspection/return',
    );
    await expectText('Left unchecked, but in order at pickup');
    expect(screen.getAllByLabelText(/^Rear at (pickup|return)$/)).toHaveLength(2);
    await press('Confirm return');
    await expectText('Look it over again.');
    expect(bodiesOf(calls, 'POST /inspections/return/confirm')).toEqual([{ revision: 3 }]);
    await expectText('Confirm return');
  });
});

describe('photos that are still being converted', () => {
  async function addSlowExtras() {
    const finishConversion = delayNextConversion();
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(EXTRA_ASSETS);
    await press('Add extra photos');
    await press('Choose from library');
    return finishConversion;
  }

  test('have a placeholder each, and Submit waits for them', async () => {
    const calls = openPickup({ 'GET /inspections': { items: [buildInspection('pickup')] } });
    await press('Add photos or notes');
    const finishConversion = await addSlowExtras();
    expect(screen.getAllByLabelText('Preparing a photo')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Submit and confirm' })).toBeDisabled();

    await finishConversion();
    await press('Submit and confirm');
    await waitFor(() => expect(bodiesOf(calls, 'POST /inspections')[0].photoIds).toHaveLength(6));
  });

  test('don’t bring back a discarded draft', async () => {
    openPickup();
    const finishConversion = await addSlowExtras();
    await press('Discard draft');
    await press('Discard');
    await finishConversion();
    expect(screen.queryByLabelText('Discard draft')).toBeNull();
  });

  test('block a second shot of their side', async () => {
    openPickup();
    const finishConversion = delayNextConversion();
    await press('Take the front photo');
    expect(screen.queryByLabelText('Take the front photo')).toBeNull();
    await finishConversion();
  });

  test('keep their sides when an earlier one is unreadable', async () => {
    openPickup();
    const unreadable = { renderAsync: () => Promise.reject(new Error('Corrupt')), release() {} };
    const spy = jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce(unreadable);
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(EXTRA_ASSETS);
    await press('Fill from your library');
    expect(await screen.findByLabelText('Change the rear photo')).toBeOnTheScreen();
    spy.mockRestore();
  });
});

describe('a revision that arrives while the record is on screen', () => {
  const admission = buildInspection('pickup', { ownerNotes: 'I broke the light' });
  const rewrite = buildInspection('pickup', { revision: 4, ownerNotes: 'All good' });

  async function openThenRewrite() {
    const fetchInspections = jest.fn().mockReturnValue({ items: [admission] });
    const calls = openPickup({
      'GET /inspections': fetchInspections,
      'POST /inspections/pickup/confirm': {},
    });
    await expectText('I broke the light');
    fetchInspections.mockReturnValue({ items: [rewrite] });
    await act(() => refresh('inspections'));
    await expectText('All good');
    return calls;
  }

  test('can be confirmed only after its changes were shown', async () => {
    const calls = await openThenRewrite();
    expect(screen.queryByText('Confirm pickup')).toBeNull();
    await press('See what changed');
    await expectText('I broke the light');
    await press('Continue');
    await press('Confirm pickup');
    expect(bodiesOf(calls, 'POST /inspections/pickup/confirm')).toEqual([{ revision: 4 }]);
  });

  test('doesn’t count as seen by a note that is added next', async () => {
    const calls = await openThenRewrite();
    await press('Add photos or notes');
    await typeInto('Notes', 'Agreed');
    await press('Submit and confirm');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([{ seenRevision: 3 }]);
  });

  test('leaves the earlier notes readable in the history', async () => {
    const revisions = [admission, rewrite].map((inspection) => ({
      ...snapshotRevision(inspection),
      by: 'owner',
      at: AN_HOUR_AGO,
    }));
    openPickup({ 'GET /inspections': { items: [{ ...rewrite, revisions }] } });
    await press(/History/);
    expect(await screen.findAllByText('I broke the light')).not.toHaveLength(0);
  });
});

test('“Check all” leaves a problem that the other party marked', async () => {
  const marked = { checklist: { jack: false }, markedBy: { jack: ['owner'] } };
  const calls = openPickup({ 'GET /inspections': { items: [buildInspection('pickup', marked)] } });
  await press('Add photos or notes');
  await press('Check all');
  await press('Submit and confirm');
  expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
    { checklist: { jack: false, tires: true } },
  ]);
});

test('a note that is being typed when the record freezes is sent as an addendum', async () => {
  const state = { status: 'accepted', pickup: buildAgreedPickup({ ownerConfirmedAt: null }) };
  const calls = openPickup({
    'GET /bookings/trip-1': () => bookingAs('renter', { status: state.status }),
    'GET /inspections': () => ({ items: [state.pickup] }),
  });
  await press('Add photos or notes');
  await typeInto('Notes', 'Tarp is torn');
  Object.assign(state, { status: 'active', pickup: buildAgreedPickup() });
  await act(() => refresh('inspections', 'bookings'));
  await press('Submit addendum');
  expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([{ notes: 'Tarp is torn' }]);
});

test('a return recorded offline is sent after the pickup that is still queued', async () => {
  const calls = openPickup();
  await expectText('0 of 4');
  act(() => onlineManager.setOnline(false));
  async function recordHandover() {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: SIDES.map(() => HEIC_RESULT.assets[0]),
    });
    await press('Fill from your library');
    await expectText('4 of 4');
    await press('Check all');
    await press('Submit and confirm');
    await press('Done');
  }
  await recordHandover();
  await act(async () =>
    navigationRef.navigate('Inspection', { bookingId: 'trip-1', kind: 'return' }),
  );
  await recordHandover();

  act(() => onlineManager.setOnline(true));
  await waitFor(() =>
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      { kind: 'pickup', photoIds: ['upload-1', 'upload-2', 'upload-3', 'upload-4'] },
      { kind: 'return' },
    ]),
  );
});

test('a host answers a return with “It isn’t back”, and can still read the record', async () => {
  const record = buildInspection('return', {
    ownerConfirmedAt: null,
    renterNotes: 'Left by the gate',
    createdAt: AN_HOUR_AGO,
  });
  let reply = { items: [buildAgreedPickup(), record] };
  const setAside = () =>
    (reply = { items: [buildAgreedPickup()], setAside: [{ ...record, setAsideAt: AN_HOUR_AGO }] });
  const calls = openTrip(
    bookingAs('owner', { status: 'active' }),
    { 'GET /inspections': () => reply, 'POST /inspections/return/not-returned': setAside },
    '/inspection/return',
  );
  await press('It isn’t back');
  await typeInto('What did you find?', 'The yard is empty');
  await press('Tell support');
  await press('View that record');
  await expectText('Left by the gate');
  expect(bodiesOf(calls, 'POST /inspections/return/not-returned')).toEqual([
    { text: 'The yard is empty' },
  ]);
});

test('a queued confirmation of a record that was set aside is dropped, with the reason', async () => {
  openPickup({
    'GET /inspections': { items: [buildInspection('pickup')] },
    'POST /inspections/pickup/confirm': refuse(409, 'inspection_set_aside', 'It is set aside.'),
  });
  await press('Confirm pickup');
  await expectText('It is set aside.');
  await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
});

test('a complete draft can still be sent after the trip was cancelled', async () => {
  let status = 'accepted';
  const calls = openPickup({ 'GET /bookings/trip-1': () => bookingAs('renter', { status }) });
  await photographSides(SIDES);
  status = 'cancelled';
  await act(() => refresh('bookings'));
  await press('Send it anyway');
  await waitFor(() => expect(bodiesOf(calls, 'POST /inspections')).toHaveLength(1));
});

describe('a pickup that support recorded', () => {
  const staffRecord = {
    staffConfirmedFor: ['renter', 'owner'],
    staffReason: 'We called them both.',
  };
  const replies = {
    'GET /inspections': {
      items: [buildAgreedPickup({ photos: [], checklist: {}, ...staffRecord })],
    },
  };

  test('shows the agent’s reason', async () => {
    openPickup(replies, 'active');
    await expectText('We called them both.');
  });

  test('takes a note without photos', async () => {
    const calls = openPickup(replies, 'active');
    await press('Add photos or notes');
    await typeInto('Notes', 'Tarp is torn');
    await press('Submit addendum');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      { notes: 'Tarp is torn', photoIds: [] },
    ]);
  });

  test('is followed by a return with no photos to match', async () => {
    openTrip(bookingAs('renter', { status: 'active' }), replies, '/inspection/return');
    await photographSides(['front']);
    await expectText('Get the whole side in view.');
  });
});

describe('stored by version 1', () => {
  const recording = {
    bookingId: 'trip-1',
    kind: 'pickup',
    seenRevision: 3,
    checklist: { lights: true },
    notes: 'Tarp is torn',
  };

  test('a draft’s hidden second shot of a side becomes a visible extra', async () => {
    const photos = ['first', 'second'].map((key) => ({ key, side: 'front' }));
    await restoreVersion1(useInspectionDrafts, {
      drafts: [{ ...recording, authorId: VERIFIED_USER.id, photos }],
    });
    openPickup();
    expect(await screen.findByLabelText('Change the extra photo')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Tarp is torn')).toBeOnTheScreen();
  });

  test('a queued note that the freeze had refused is sent on Try again', async () => {
    const item = {
      id: 'item-1',
      authorId: VERIFIED_USER.id,
      kind: 'inspection',
      lane: 'trip-1/pickup',
      title: 'Pickup inspection',
      link: '/trips/trip-1/inspection/pickup',
      queuedAt: AN_HOUR_AGO,
      payload: { recording, heldPhotos: SIDES.map((side) => ({ photoId: side, side })) },
      photos: [],
      stepsDone: 0,
      attempts: 0,
      refusal: { code: 'inspection_frozen', message: 'It can’t be changed.' },
    };
    await restoreVersion1(useOutbox, { items: [item] });
    const calls = openPickup({ 'GET /inspections': { items: [buildAgreedPickup()] } }, 'active');
    await press('Try again');
    await expectText('Confirmed by both sides');
    expect(bodiesOf(calls, 'POST /inspections')).toMatchObject([
      { ...recording, photoIds: SIDES, recordedAt: AN_HOUR_AGO, submissionId: 'item-1' },
    ]);
  });
});
