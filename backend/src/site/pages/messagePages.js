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
