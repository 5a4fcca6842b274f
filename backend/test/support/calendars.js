import { randomUUID } from 'node:crypto';
import { formatSiteFeed } from '../../../dev/standIns/calendarSites.js';

/** Serves `text` at a new URL of the test's calendar sites, and returns that URL. */
export function serveCalendar(api, text = formatSiteFeed([])) {
  const url = `https://site.test/${randomUUID()}.ics`;
  api.calendarSites.serveText(url, text);
  return url;
}

/** Imports `text` as "HaulShare". The result also has its `url` and its API `path`. */
export async function importCalendar(api, { owner, listing }, text) {
  const url = serveCalendar(api, text);
  const listPath = `/listings/${listing.id}/calendar-imports`;
  const { body } = await owner.post(listPath, { url, name: 'HaulShare' }).expect(201);
  return { ...body, url, path: `${listPath}/${body.id}` };
}

export const getFeedUrl = async ({ owner, listing }) =>
  (await owner.get(`/listings/${listing.id}/calendar-feed`).expect(200)).body.url;
