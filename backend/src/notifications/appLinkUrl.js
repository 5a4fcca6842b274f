/** The web address that opens `path` in the app. */
export function buildAppLinkUrl({ PUBLIC_URL }, path) {
  const segments = path.replace(/^\//, '').split('/').map(encodeURIComponent);
  return `${PUBLIC_URL}/open?path=${segments.join('/')}`;
}
