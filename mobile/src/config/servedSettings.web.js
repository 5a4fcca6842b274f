/** The settings that the API puts in the page when it serves the app. A static host adds none. */
export function readServedSettings() {
  const tag = document.querySelector('meta[name="towfolk-settings"]');
  return tag ? { apiUrl: window.location.origin, ...JSON.parse(tag.content) } : {};
}
