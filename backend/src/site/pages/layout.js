import { PALETTE } from '@towfolk/domain/palette';
import { getAssetPath } from '../assets.js';
import { html, renderStructuredData } from '../html.js';

/** Open Graph tags give messaging apps their preview. */
const renderPreviewTags = ({ title, description, imageUrl }, url) => html`
  <link rel="canonical" href="${url}" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="Towfolk" />
  <meta property="og:url" content="${url}" />
  <meta property="og:title" content="${title}" />
  <meta property="og:description" content="${description}" />
  ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
  <meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}" />
`;

const renderThemeColor = ([scheme, { page }]) =>
  html`<meta name="theme-color" media="(prefers-color-scheme: ${scheme})" content="${page}" />`;

const renderHeader = (links) => html`
  <header class="site-header container">
    <a class="wordmark" href="/">
      <img src="${getAssetPath('mark.svg')}" alt="" width="36" height="36" />Towfolk
    </a>
    <nav aria-label="Main">
      <a class="wide-only" href="/find">Find a trailer</a>
      <a href="${links.toBrowserApp('host')}">List yours</a>
      <a href="${links.toBrowserApp('trips')}">My trips</a>
    </nav>
  </header>
`;

const renderFooter = (links) => html`
  <footer class="site-footer container">
    <p>Towfolk: trailers from people nearby</p>
    <nav aria-label="More">
      <a href="/find">Find a trailer</a>
      <a href="${links.toBrowserApp('help')}">Help</a>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
    </nav>
  </footer>
`;

/**
 * A whole document, as a string. `page` is `{ title, description, path?, imageUrl?,
 * structuredData?, isIndexed? }`; a page without a `path` is never indexed.
 */
export function renderLayout(links, page, content) {
  const { title, description, path, structuredData = [], isIndexed = Boolean(path) } = page;
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Towfolk</title>
          <meta name="description" content="${description}" />
          ${!isIndexed && html`<meta name="robots" content="noindex" />`}
          ${path && renderPreviewTags(page, links.toAbsolute(path))}
          ${Object.entries(PALETTE).map(renderThemeColor)}
          <link rel="icon" href="${getAssetPath('mark.svg')}" />
          <link rel="preload" href="${getAssetPath('inter.woff2')}" as="font" crossorigin />
          <link rel="stylesheet" href="${getAssetPath('site.css')}" />
          ${structuredData.map(renderStructuredData)}
        </head>
        <body>
          ${renderHeader(links)}
          <main class="container">${content}</main>
          ${renderFooter(links)}
        </body>
      </html>`,
  );
}
