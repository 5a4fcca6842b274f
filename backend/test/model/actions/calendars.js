import { addDays } from '@towfolk/domain/dates';
import { formatSiteFeed } from '../../../../dev/standIns/calendarSites.js';
import { exists, listListings } from './listings.js';

const getImportsPath = (listing) => `/listings/${listing.id}/calendar-imports`;

export const CALENDAR_ACTIONS = [
  {
    name: 'import or sync a calendar that has one day',
    weight: 4,
    listTargets: (world) =>
      listListings(world).map((target) => ({
        ...target,
        day: addDays(world.today, world.pick([0, 1, 2, 3])),
      })),
    isAllowed: exists,
    send({ listing, day }, { api }) {
      const url = `https://site.test/${listing.id}.ics`;
      api.calendarSites.serveText(url, formatSiteFeed([[day, addDays(day, 1)]]));
      return listing.importId
        ? listing.owner.client.post(`${getImportsPath(listing)}/${listing.importId}/sync`)
        : listing.owner.client.post(getImportsPath(listing), { url });
    },
    update({ listing, day }, _world, { id }) {
      Object.assign(listing, { importId: id, importedDays: [day] });
    },
  },
  {
    name: 'remove the imported calendar',
    weight: 2,
    listTargets: (world) => listListings(world).filter(({ listing }) => listing.importId),
    isAllowed: exists,
    send: ({ listing }) =>
      listing.owner.client.delete(`${getImportsPath(listing)}/${listing.importId}`),
    update({ listing }) {
      Object.assign(listing, { importId: null, importedDays: [] });
    },
  },
];
