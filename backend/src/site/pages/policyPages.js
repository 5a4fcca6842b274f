import { PRIVACY_POLICY } from '@towfolk/domain/legal';
import { html } from '../html.js';
import { renderListItem } from './components.js';
import { renderLayout } from './layout.js';

const DELETION_STEPS = [
  'Sign in with the Google account that you use for Towfolk. In the app, open Profile.',
  'Choose Delete account. It lists any trips or payments that you need to finish first.',
  'Confirm. Your account is deleted at once, and it can’t be restored.',
];

const DELETION_PASSAGE = PRIVACY_POLICY.passages.find(
  ({ heading }) => heading === 'Deleting your account',
);

const renderPassage = ({ heading, text, steps, points, action }) => html`
  <section class="card stack">
    <h2>${heading}</h2>
    <p>${text}</p>
    ${
      steps &&
      html`<ol>
        ${steps.map(renderListItem)}
      </ol>`
    }
    ${
      points &&
      html`<ul>
        ${points.map(renderListItem)}
      </ul>`
    }
    ${action && html`<div class="actions"><a class="button" href="${action.url}">${action.label}</a></div>`}
  </section>
`;

export const renderPolicyPage = (links, path, { title, summary, passages }) =>
  renderLayout(
    links,
    { title, description: summary, path },
    html`
      <article class="narrow stack policy">
        <div class="page-heading">
          <div>
            <h1>${title}</h1>
            <p class="muted">${summary}</p>
          </div>
        </div>
        ${passages.map(renderPassage)}
        <div class="actions">
          <a class="button secondary" href="${links.toBrowserApp('support')}">Talk to support</a>
        </div>
      </article>
    `,
  );

export const renderDeleteAccountPage = (links) =>
  renderPolicyPage(links, '/delete-account', {
    title: 'Delete your account',
    summary: 'How to delete your Towfolk account, and what happens to your data.',
    passages: [
      {
        heading: 'How to delete it',
        text: 'You can do it here in your browser, without the app.',
        steps: DELETION_STEPS,
        action: {
          label: 'Sign in to delete your account',
          url: links.toBrowserApp('settings/delete-account'),
        },
      },
      { ...DELETION_PASSAGE, heading: 'What we erase and what we keep' },
    ],
  });
