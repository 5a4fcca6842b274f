import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { setStringAsync } from 'expo-clipboard';
import { NOTIFICATION_LOOKS } from '../src/components/notifications/notificationLooks';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LISTING_PATH = '/listings/own-trailer';
const BLOCK_ROUTE = `POST ${LISTING_PATH}/blocked-dates`;
const SCHEDULE = {
  ...SCREEN_REPLIES[`GET ${LISTING_PATH}/schedule`],
  blocked: { '2027-01-12': 'owner', '2027-01-13': 'owner', '2027-01-20': 'import' },
  notes: {},
  imports: SCREEN_REPLIES[`GET ${LISTING_PATH}/calendar-imports`].items,
};

const openScreen = (path, replies) =>
  renderApp({
    path: `host${LISTING_PATH}/${path}`,
    user: VERIFIED_USER,
    replies: {
      ...SCREEN_REPLIES,
      [`GET ${LISTING_PATH}/schedule`]: SCHEDULE,
      [BLOCK_ROUTE]: SCHEDULE,
      ...replies,
    },
  });

test('tapping an imported day names its calendar and changes nothing', async () => {
  const calls = openScreen('calendar');
  await press('Wed, Jan 20, imported');
  await expectText('Taken on HaulShare');
  expect(bodiesOf(calls, BLOCK_ROUTE)).toEqual([]);
});

test('a note is saved on every day of a blocked range', async () => {
  const calls = openScreen('calendar');
  fireEvent.press(await screen.findByText('Add a note'));
  await typeInto('Note', 'Deer camp');
  await press('Save note');
  await waitFor(() =>
    expect(bodiesOf(calls, BLOCK_ROUTE)).toEqual([
      { block: ['2027-01-12', '2027-01-13'], note: 'Deer camp' },
    ]),
  );
});

test('the feed’s link is copied', async () => {
  openScreen('calendar-sync');
  await press('Copy link');
  await expectText('Link copied');
  expect(setStringAsync).toHaveBeenCalledWith(
    SCREEN_REPLIES[`GET ${LISTING_PATH}/calendar-feed`].url,
  );
});

describe('saving a service item', () => {
  const SAVE_ROUTE = `PUT ${LISTING_PATH}/service-items/item-1`;
  const OPEN_ITEM = { id: 'item-1', kind: 'tires', description: '', costCents: null, doneOn: null };

  async function saveWithCost(item) {
    const calls = openScreen('upkeep/item-1', {
      [`GET ${LISTING_PATH}/service-items`]: { items: [item], nextCursor: null },
      [SAVE_ROUTE]: item,
    });
    await typeInto('Cost', '$1,248.50');
    await press('Done', 'radio');
    await press('Save');
    await expectText('Saved to the service log');
    return bodiesOf(calls, SAVE_ROUTE)[0];
  }

  test('as done moves its reminder', async () => {
    expect(await saveWithCost(OPEN_ITEM)).toMatchObject({
      costCents: 1248_50,
      doneOn: '2027-01-05',
      nextDueOn: '2027-07-05',
    });
  });

  test('that was already done leaves its reminder', async () => {
    expect(await saveWithCost({ ...OPEN_ITEM, doneOn: '2027-01-02' })).not.toHaveProperty(
      'nextDueOn',
    );
  });
});

test('every kind of notification has an icon and a tone', () => {
  expect(Object.keys(NOTIFICATION_LOOKS).sort()).toEqual(Object.keys(NOTIFICATION_KINDS).sort());
});
