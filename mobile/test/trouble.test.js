import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { useOutbox } from '../src/stores/outbox';
import { bookingAs } from './support/bookings';
import { getEmitted, pageOf, renderChat, resetChat, THREAD } from './support/chat';
import { CONVERSATION, HANK, messageFrom } from './support/conversations';
import { GRANTED, NOT_GRANTED } from './support/fakeImagePicker';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/log');

const POSITION_TEXT =
  'My location on Tue, Jan 5, 12 PM: https://maps.google.com/?q=29.98911,-97.87013';

const ACTIVE_TRIP = bookingAs('renter', {
  status: 'active',
  conversationId: CONVERSATION.id,
  identification: {
    plate: 'TX 482-KLD',
    vin: '',
    tireSize: 'ST205/75R15',
    spareLocation: 'On the tongue',
  },
});

const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));

async function openTrouble({ isOnline = true } = {}) {
  const calls = renderChat('trips/trip-1', {
    'GET /bookings/trip-1': ACTIVE_TRIP,
    'GET /inspections': { items: [] },
    'POST /photos': { id: 'photo-1' },
    'POST /support/tickets': {},
  });
  await expectText('Trouble');
  await setOnline(isOnline);
  await press('Trouble on the road');
  return calls;
}

beforeEach(() => {
  resetChat();
  jest.mocked(Linking.openURL).mockResolvedValue();
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(GRANTED);
  const coords = { latitude: 29.98911, longitude: -97.87013, accuracy: 8 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords });
});

afterEach(() => setOnline(true));

test('offline, it shows the spare, tire size and plate', async () => {
  await openTrouble({ isOnline: false });
  for (const text of ['On the tongue', 'ST205/75R15', 'TX 482-KLD']) await expectText(text);
});

test('Call host dials the host', async () => {
  await openTrouble();
  await press('Call host');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15125550199');
});

test('the location goes to the trip’s conversation', async () => {
  await openTrouble();
  await press('Send my location');
  const expected = [{ conversationId: CONVERSATION.id, text: POSITION_TEXT }];
  await waitFor(() => expect(getEmitted('message:send')).toMatchObject(expected));
});

test('offline, the location can go by SMS', async () => {
  await openTrouble({ isOnline: false });
  await press('Send my location');
  await press('Send by text');
  const [address, body] = Linking.openURL.mock.lastCall[0].split(/[?&]body=/);
  expect([address, decodeURIComponent(body)]).toEqual(['sms:+15125550199', POSITION_TEXT]);
});

test('a refused location permission says what to do instead', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(NOT_GRANTED);
  await openTrouble();
  await press('Send my location');
  await expectText(/Location is turned off.*mile marker/);
});

test('a received location has Directions', async () => {
  renderChat(THREAD, { [`GET /${THREAD}/messages`]: pageOf(messageFrom(HANK, 1, POSITION_TEXT)) });
  await press('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('29.98911%2C-97.87013'));
});

test('an urgent ticket queued offline sends its text before its photo', async () => {
  const calls = await openTrouble({ isOnline: false });
  await press('Breakdown', 'radio');
  await press('Get urgent help');
  await typeInto('What do you need?', 'I paid $140 for a bearing.');
  await press('Add a photo or receipt');
  await press('Take a photo');
  await expectText('Photo 1');
  await press('Send to support');
  await expectText('Urgent message to support');
  expect(bodiesOf(calls, 'POST /support/tickets')).toEqual([]);

  await setOnline(true);

  await waitFor(() => expect(useOutbox.getState().items).toEqual([]));
  const [first, second] = bodiesOf(calls, 'POST /support/tickets');
  expect(first).toMatchObject({
    isUrgent: true,
    text: 'Breakdown. I paid $140 for a bearing.',
    photoIds: [],
  });
  expect(second).toEqual({ ...first, photoIds: ['photo-1'] });
});
