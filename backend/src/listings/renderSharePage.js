import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { formatFeet, formatPounds, formatPrice } from '@towfolk/domain/format';
import { PALETTE } from '@towfolk/domain/palette';
import escape from 'escape-html';

const color = (name) => `light-dark(${PALETTE.light[name]}, ${PALETTE.dark[name]})`;

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 Inter, system-ui, sans-serif }
  body { max-width: 480px; margin: auto; padding: 20px; background: ${color('page')}; color: ${color('text')} }
  header { margin-bottom: 16px; font-size: 20px; font-weight: 800 }
  img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 20px }
  h1 { margin: 12px 0 4px; font-size: 26px; line-height: 1.2; overflow-wrap: anywhere }
  p { margin: 0 0 20px; color: ${color('muted')} }
  a { display: block; padding: 14px; border-radius: 12px; background: ${color('brand')}; color: ${color('onBrand')}; font-weight: 700; text-align: center; text-decoration: none }
`;

const summarize = ({ type, dayPriceCents, capacityLb, lengthFt, hitch, approxCity }) =>
  [
    `${formatPrice(dayPriceCents)}/day + fees in ${approxCity}`,
    `${formatFeet(lengthFt)} ${TRAILER_TYPES[type].noun}`,
    `${formatPounds(capacityLb)} capacity`,
    HITCHES[hitch],
  ].join(' · ');

// The Open Graph tags give messaging apps their preview.
const renderPage = ({ title, summary, photoUrl, appUrl }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Towfolk">
<meta property="og:title" content="${escape(title)}">
<meta property="og:description" content="${escape(summary)}">
${photoUrl ? `<meta property="og:image" content="${escape(photoUrl)}">` : ''}
<title>${escape(title)} · Towfolk</title>
<style>${STYLE}</style>
<header>Towfolk</header>
<main>
  ${photoUrl ? `<img src="${escape(photoUrl)}" alt="">` : ''}
  <h1>${escape(title)}</h1>
  <p>${escape(summary)}</p>
  <a href="${escape(appUrl)}">Open in Towfolk</a>
</main>
</html>`;

/** The web page behind a shared link. `links` are its `photoUrl` and `appUrl`. */
export const renderSharePage = (listing, links) =>
  renderPage({ title: listing.title, summary: summarize(listing), ...links });

export const renderGonePage = (appUrl) =>
  renderPage({
    title: 'This trailer isn’t available',
    summary: 'Its owner may have paused or removed the listing.',
    appUrl,
  });
