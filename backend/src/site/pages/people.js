import { formatCount, formatFacts } from '@towfolk/domain/format';
import { formatReplyTime } from '@towfolk/domain/trips';
import { html } from '../html.js';
import { renderRating, renderSection, STAR } from './components.js';

const MAX_STARS = 5;
const EMPTY_STAR = html`<span class="star empty"></span>`;

const MONTH_AND_YEAR = new Intl.DateTimeFormat('en-US', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const renderPerson = ({ name, photoUrl }, details) => html`
  <div class="person">
    ${
      photoUrl
        ? html`<img class="avatar" src="${photoUrl}" alt="" loading="lazy" />`
        : html`<span class="avatar" aria-hidden="true">${[...name][0]}</span>`
    }
    <div>${details}</div>
  </div>
`;

export function renderHost({ owner, usualReplyMinutes }) {
  const facts = ['ID verified', owner.tripCount > 0 && formatCount(owner.tripCount, 'trip')];
  const replyTime = formatReplyTime(usualReplyMinutes);
  const details = html`
    <h3>Hosted by ${owner.name}</h3>
    <p class="caption host-facts">
      ${owner.ratingCount > 0 && renderRating(owner)} ${formatFacts(facts)}
    </p>
    ${replyTime && html`<p class="caption">${replyTime}</p>`}
  `;
  return html`<div class="card">${renderPerson(owner, details)}</div>`;
}

function renderReview({ author, stars, text, createdAt }) {
  const details = html`
    <h3>${author.name}</h3>
    <p class="caption">${MONTH_AND_YEAR.format(createdAt)}</p>
  `;
  return html`<article class="card stack">
    <div class="spread">
      ${renderPerson(author, details)}
      <span class="rating" role="img" aria-label="${formatCount(stars, 'star')}"
        >${Array(MAX_STARS).fill(EMPTY_STAR).fill(STAR, 0, stars)}</span
      >
    </div>
    ${text && html`<p class="typed">${text}</p>`}
  </article>`;
}

export function renderReviews(links, { id, ratingCount }, reviews) {
  const allReviewsLink = html`<div class="actions">
    <a class="button secondary" href="${links.toBrowserApp(`trailers/${id}/reviews`)}">
      See all ${formatCount(ratingCount, 'review')}
    </a>
  </div>`;
  return renderSection('Latest reviews', [
    html`<div class="reviews">${reviews.map(renderReview)}</div>`,
    ratingCount > reviews.length && allReviewsLink,
  ]);
}
