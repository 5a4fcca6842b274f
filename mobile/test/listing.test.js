import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@towfolk/domain/dates';
import { BLANK_LISTING } from '@towfolk/domain/listings';
import { refresh } from '../src/api/queryClient';
import { storedPhotoUri } from '../src/services/photoStorage';
import { useListingDrafts } from '../src/stores/listingDrafts';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const ID = '3b0c6f0e-52a4-4a53-9d0c-6f2b8f6b1a10';
const PATH = `host/listings/${ID}`;
const PHOTO_IDS = ['1', '2', '3'].map((last) => `3b0c6f0e-52a4-4a53-9d0c-6f2b8f6b1a2${last}`);

const LISTING = {
  ...BLANK_LISTING,
  id: ID,
  ownerId: VERIFIED_USER.id,
  status: 'active',
  type: 'utility',
  title: '12 ft with ramp gate',
  description: 'Light and tidy.',
  lengthFt: 12,
  capacityLb: 3000,
  hitch: 'ball_2in',
  dayPriceCents: 40_00,
  photoIds: PHOTO_IDS,
  photos: PHOTO_IDS.map((id) => ({ id, url: id, cardUrl: id, thumbUrl: id })),
  ...{ lat: 30.27, lng: -97.74, publicLat: 30.26, publicLng: -97.75 },
  approxCity: 'Austin, TX',
  timeZone: 'America/Chicago',
  ratingCount: 0,
};
const TRIP = {
  id: 'trip-1',
  status: 'accepted',
  startDate: '2027-01-15',
  endDate: '2027-01-16',
  handoverTime: '09:00',
  renter: { name: 'Riley C.' },
};
const SCHEDULE = { today: '2027-01-05', blocked: { '2027-01-15': 'booking' }, trips: [TRIP] };

function open(path, { listing, replies } = {}) {
  const calls = renderApp({
    path,
    user: VERIFIED_USER,
    replies: {
      [`GET /listings/${ID}`]: { ...LISTING, ...listing },
      [`PATCH /listings/${ID}`]: ({ body }) => ({ ...LISTING, ...listing, ...body }),
      [`GET /listings/${ID}/schedule`]: SCHEDULE,
      'GET /price-help': {
        count: 9,
        radiusMi: 25,
        prices: { lowCents: 30_00, medianCents: 45_00, highCents: 70_00 },
      },
      ...replies,
    },
  });
  return (route) => bodiesOf(calls, route);
}

const refuse = (status, body) => () => {
  throw refusal(status, body);
};

beforeEach(() => useListingDrafts.setState({}, true));

test('Publish lists what is missing, and an item leads to its field', async () => {
  const sent = open('host/listings/new');
  await press('All steps');
  await press('Publish');
  await expectText('Add at least one photo.');
  await press(/Give it a title/);
  await typeInto('Title', 'Call (512) 555-0142');
  await press('Next');
  await expectText(/^Take out “.+”. A listing can’t show a phone number/);
  await expectText('Describe the trailer.');
  expect(sent('POST /listings')).toEqual([]);
});

test('a complete draft goes through every step to its preview, and is published', async () => {
  open(`${PATH}?step=type`, {
    listing: { status: 'draft' },
    replies: { [`POST /listings/${ID}/publish`]: LISTING },
  });
  for (let step = 1; step < 9; step++) {
    await expectText(`Step ${step} of 9`);
    await press('Next');
  }
  await expectText('Light and tidy.');
  await press('Publish');
  await expectText('Your trailer is live');
});

test('a price is checked at its field, and saving sends nothing else', async () => {
  const sent = open(`${PATH}?step=price`);
  await expectText('9 utility trailers within 25 miles');
  await typeInto('Price per day', '40,5');
  await press('Save changes');
  await expectText('Enter dollars and cents, like 40 or 19.99.');
  await typeInto('Price per day', '19.99');
  await expectText('A renter pays $65.97 for 3 days; you get $59.97.');
  await press('Save changes');
  await expectText('Changes saved.');
  expect(sent(`PATCH /listings/${ID}`)).toEqual([{ dayPriceCents: 19_99 }]);
});

test('a link to another owner’s listing doesn’t open the editor', async () => {
  open(PATH, { listing: { ownerId: 'another-user' } });
  await expectText('This isn’t your listing');
  expect(screen.queryByText('Delete')).toBeNull();
});

test('photos are reordered and removed', async () => {
  const sent = open(`${PATH}?step=photos`);
  await press('Edit photo 3');
  await press('Make it the cover');
  await expectText('Save changes');
  await press('Edit photo 2');
  await press('Remove');
  await expectText(/^2 of 20/);
  await press('Save changes');
  await expectText('Changes saved.');
  expect(sent(`PATCH /listings/${ID}`)).toEqual([{ photoIds: [PHOTO_IDS[2], PHOTO_IDS[1]] }]);
});

describe('a photo that is uploaded but not yet saved', () => {
  const getUploadId = (uploadNumber) => `3b0c6f0e-52a4-4a53-9d0c-6f2b8f6b1a3${uploadNumber}`;
  const getDraft = () => useListingDrafts.getState()[ID];
  const waitForUpload = (uploadNumber) =>
    waitFor(() => expect(getDraft().edits.photos.at(-1).id).toBe(getUploadId(uploadNumber)));
  let sent;
  let photo;

  beforeEach(async () => {
    let uploadCount = 0;
    const replies = { 'POST /photos': () => ({ id: getUploadId(++uploadCount) }) };
    sent = open(`${PATH}?step=photos`, { replies });
    await press('Add photos');
    await press('Take a photo');
    await waitForUpload(1);
    photo = getDraft().edits.photos.at(-1);
  });

  test('stays on the phone until the listing has it', async () => {
    expect(await storedPhotoUri(photo.key)).not.toBeNull();
    await press('Save changes');
    await expectText('Changes saved.');
    expect(await storedPhotoUri(photo.key)).toBeNull();
  });

  test('is uploaded again once the server has erased it', async () => {
    const uploadedAt = new Date(Date.parse(photo.uploadedAt) - 14 * DAY_MS).toISOString();
    const edits = { photos: [{ ...photo, uploadedAt }] };
    await act(() => useListingDrafts.setState({ [ID]: { ...getDraft(), edits } }));
    await waitForUpload(2);
    await press('Save changes');
    await expectText('Changes saved.');
    expect(sent(`PATCH /listings/${ID}`)).toEqual([{ photoIds: [getUploadId(2)] }]);
  });
});

describe('a new handover time that waits on the phone', () => {
  const leaveEdit = (ownerId) =>
    useListingDrafts.setState({ [ID]: { ownerId, edits: { handoverTime: '14:30' } } });

  test('is offered again, with the trips that keep the old one', async () => {
    leaveEdit(VERIFIED_USER.id);
    open(PATH);
    await expectText('You have unsaved changes');
    await press(/2:30 PM/);
    await expectText('1 trip keeps its handover time');
    await expectText('Jan 15 – 16, at 9 AM');
  });

  test('isn’t shown to another person', async () => {
    leaveEdit('someone-else');
    open(PATH);
    await expectText('Daily at 9 AM');
  });
});

test('a listing that was taken down says why and offers no Resume', async () => {
  open(PATH, {
    listing: {
      status: 'paused',
      unbookableReason: 'taken_down',
      takedownReason: 'The photos aren’t yours.',
    },
  });
  await expectText(/The photos aren’t yours/);
  expect(screen.queryByText('Resume')).toBeNull();
});

test('a price that was changed back doesn’t undo another phone’s price', async () => {
  const listing = {};
  const sent = open(`${PATH}?step=price`, {
    replies: { [`GET /listings/${ID}`]: () => ({ ...LISTING, ...listing }) },
  });
  await typeInto('Price per day', '45');
  await typeInto('Price per day', '40');
  listing.dayPriceCents = 70_00;
  await act(() => refresh('hosting'));
  await press(/^Standard/, 'radio');
  await press('Save changes');
  await expectText('Changes saved.');
  expect(sent(`PATCH /listings/${ID}`)).toEqual([{ minCoverageTier: 'standard' }]);
});

test.each([
  ['editor', PATH],
  ['calendar', `${PATH}/calendar`],
])('the %s gives way once the listing is deleted on another phone', async (_, path) => {
  const getListing = jest.fn(() => LISTING);
  open(path, { replies: { [`GET /listings/${ID}`]: getListing } });
  await screen.findAllByText(LISTING.title);
  getListing.mockImplementation(refuse(404, { code: 'not_found', message: 'Not found.' }));
  await act(() => refresh('hosting'));
  await expectText('This listing is gone');
  expect(screen.queryByText(LISTING.title)).toBeNull();
});

describe('moving the pickup to another city', () => {
  const TULSA = { lat: 36.154, lng: -95.9928 };
  const MOVE = { ...TULSA, pickedCity: 'Tulsa, OK' };

  async function moveToTulsa(answer) {
    const place = { ...TULSA, label: 'Tulsa, OK', city: 'Tulsa', state: 'OK' };
    const sent = open(`${PATH}?step=pickup`, {
      listing: { address: '1100 Congress Ave', pickupNotes: 'Side gate.' },
      replies: { 'GET /places': { items: [place] }, 'GET /places/nearest': place },
    });
    await press(/Change/);
    await typeInto('City or ZIP code', 'tulsa');
    await press('Tulsa, OK');
    await press(answer);
    await press('Save changes');
    await expectText('Changes saved.');
    return sent(`PATCH /listings/${ID}`);
  }

  test('clears the old street and notes if the host agrees', async () => {
    expect(await moveToTulsa(/^Clear/)).toEqual([{ ...MOVE, address: '', pickupNotes: '' }]);
  });

  test('keeps them if the host says that they still apply', async () => {
    expect(await moveToTulsa(/^Keep/)).toEqual([MOVE]);
  });
});

describe('a draft beside a state line', () => {
  const BORDER_CITIES = ['Takoma Park, MD', 'Washington, DC'];

  async function pickWashington() {
    const namePin = ({ params: { pickedCity } }) => ({
      label: pickedCity || BORDER_CITIES[0],
      borderCities: pickedCity ? [] : BORDER_CITIES,
    });
    open(`${PATH}?step=pickup`, {
      listing: { status: 'draft' },
      replies: { 'GET /places/nearest': namePin },
    });
    await press('Washington, DC', 'radio');
    await expectText(/^Washington, DC and a rough area/);
  }
  const readDrafts = () => JSON.stringify(useListingDrafts.getState());

  test('asks for its city', async () => {
    await pickWashington();
    expect(readDrafts()).toContain('"pickedCity":"Washington, DC"');
  });

  test('lets its host change the answer', async () => {
    await pickWashington();
    await press('Takoma Park, MD', 'radio');
    expect(readDrafts()).toContain('"pickedCity":"Takoma Park, MD"');
  });
});

test('a refused Delete shows the trips in its way and offers to pause', async () => {
  const sent = open(PATH, {
    replies: {
      [`DELETE /listings/${ID}`]: refuse(409, {
        code: 'listing_has_trips',
        message: 'Not yet.',
        trips: [TRIP],
      }),
      [`POST /listings/${ID}/pause`]: LISTING,
    },
  });
  await press('Delete');
  await expectText('Delete this listing?');
  await press('Delete for good');
  await expectText('Riley C. · Accepted');
  await press('Pause it instead');
  await waitFor(() => expect(sent(`POST /listings/${ID}/pause`)).toHaveLength(1));
});

describe('the calendar', () => {
  const CHANGE = `POST /listings/${ID}/blocked-dates`;

  test('blocks a weekday around booked days', async () => {
    const sent = open(`${PATH}/calendar`, { replies: { [CHANGE]: SCHEDULE } });
    await press('Every week');
    await press('Friday', 'checkbox');
    await press('1 month', 'radio');
    await press('Block 4 days');
    await waitFor(() =>
      expect(sent(CHANGE)).toEqual([
        { block: ['2027-01-08', '2027-01-22', '2027-01-29', '2027-02-05'] },
      ]),
    );
  });

  test('shows the trip that still returns on a blocked day, and opens it from a booked one', async () => {
    const blocked = { ...SCHEDULE.blocked, '2027-01-16': 'owner' };
    const sent = open(`${PATH}/calendar`, { replies: { [CHANGE]: { ...SCHEDULE, blocked } } });
    await press('Sat, Jan 16');
    await expectText('A trip still comes back on a blocked day');
    await press('Fri, Jan 15, booked');
    await waitFor(() => expect(sent('GET /bookings/trip-1')).toHaveLength(1));
    expect(sent(CHANGE)).toEqual([{ block: ['2027-01-16'] }]);
  });

  test('undoes a change that the server refuses, and says why', async () => {
    open(`${PATH}/calendar`, {
      replies: { [CHANGE]: refuse(409, { code: 'day_booked', message: 'Wed, Jan 20 is booked.' }) },
    });
    await press('Wed, Jan 20');
    await expectText('Wed, Jan 20 is booked.');
    await waitFor(() => expect(screen.queryByText('1 day blocked in all')).toBeNull());
  });
});
