import { getSharePath, toAppPath } from '@towfolk/domain/site';
import { html } from '../html.js';
import { renderDrawing, renderSearchForm } from './components.js';
import { renderLayout } from './layout.js';

const renderMessagePage = (links, { title, message }, nextStep) =>
  renderLayout(
    links,
    { title, description: message },
    html`
      <div class="narrow stack">
        <div class="message">
          ${renderDrawing('utility')}
          <h1>${title}</h1>
          <p class="muted">${message}</p>
        </div>
        ${nextStep}
      </div>
    `,
  );

/** `text` is `{ title, message }`. */
export const renderErrorPage = (links, text) => renderMessagePage(links, text, renderSearchForm());

/** An empty `href` is the page's own URL. */
export const renderRetryPage = (links, message) =>
  renderMessagePage(
    links,
    { title: 'That didn’t load', message },
    html`<div class="actions centered"><a class="button" href="">Try again</a></div>`,
  );

/** `appUrl` is the browser app's URL that was opened with scripts off. */
export function renderNeedsScriptsPage(links, appUrl) {
  const [, listingId] = toAppPath(appUrl).match(/^\/trailers\/([\w-]+)/) ?? [];
  const [backLabel, backPath] = listingId
    ? ['Back to the trailer', getSharePath(listingId)]
    : ['Browse trailers', '/'];
  return renderMessagePage(
    links,
    {
      title: 'Turn on JavaScript to continue',
      message:
        'Booking, hosting and messages need it. Allow it for this site in your browser’s settings, then try again. You can browse trailers without it.',
    },
    html`<div class="actions centered">
      <a class="button" href="${backPath}">${backLabel}</a>
      <a class="button secondary" href="${appUrl}">Try again</a>
    </div>`,
  );
}

/** A browser can't tell whether the phone app is installed, so the user chooses. */
export const renderOpenPage = (links, appPath) =>
  renderMessagePage(
    links,
    { title: 'Open in Towfolk', message: 'Use the app if you have it, or carry on here.' },
    html`<div class="actions centered">
      <a class="button" href="${links.toPhoneApp(appPath)}">Open the app</a>
      <a class="button secondary" href="${links.toBrowserApp(appPath)}">Continue in the browser</a>
    </div>`,
  );
