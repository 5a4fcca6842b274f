const buildHours = (weekdays, from, to) => weekdays.map((weekday) => ({ weekday, from, to }));

const SCHEDULE_EDITS = [
  { instantBook: true },
  { instantBook: false },
  { instantBook: true, handoverHours: buildHours([0, 1, 2, 3, 4, 5, 6], '08:00', '18:00') },
  { handoverHours: buildHours([1, 2, 3, 5, 6], '13:00', '20:00') },
  { handoverHours: [], handoverTime: '18:00' },
];

export const SCHEDULE_ACTIONS = [
  {
    name: 'set hours or instant book',
    getWeight: ({ listings }) => (listings.some(({ schedule }) => schedule) ? 8 : 60),
    listTargets: ({ listings, pick }) =>
      listings
        .filter(({ owner }) => !owner.isDeleted)
        .map((listing) => ({ listing, changes: pick(SCHEDULE_EDITS) })),
    isAllowed: ({ listing }) => listing.status !== 'deleted',
    send: ({ listing, changes }) => listing.owner.client.patch(`/listings/${listing.id}`, changes),
    update({ listing, changes }) {
      listing.schedule = { ...listing.schedule, ...changes };
    },
  },
];
