/** Where the server serves the browser app. API routes occupy the root. */
export const BROWSER_APP_PATH = '/app';

export const getSharePath = (listingId) => `/share/${listingId}`;

/** The app's own path for a shared trailer, a mail link or a page of the browser app. */
export function toAppPath(serverPath) {
  const path = serverPath.replace(/^\/?/, '/');
  const [, mailLinkQuery] = path.match(/^\/open\?(.*)$/) ?? [];
  if (mailLinkQuery) return `/${new URLSearchParams(mailLinkQuery).get('path') ?? ''}`;
  return path
    .replace(/^\/share\//, '/trailers/')
    .replace(new RegExp(`^${BROWSER_APP_PATH}(?:/|$|(?=\\?))`), '/');
}
