import { formatMoment } from '@towfolk/domain/format';
import escape from 'escape-html';
import { page } from '../page.js';
import { paymentsPanel } from './paymentsPanel.js';

const POST_AND_RELOAD = `<script>
const post = (path, body) => fetch(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }).then(() => location.reload());
</script>`;

const action = (label, path, body = {}) =>
  `<button onclick="post('${path}', ${escape(JSON.stringify(body))})">${label}</button>`;

const renderAttachment = ({ filename, contentType, base64 }) =>
  `<a download="${escape(filename)}" href="data:${escape(contentType)};base64,${base64}">${escape(filename)}</a>`;

const mailEntry = ({ to, subject, text, attachments }) =>
  `<details class="card"><summary><b>${escape(subject)}</b><small>To ${escape(to)}</small></summary><pre>${escape(text)}</pre>${attachments.map(renderAttachment).join('')}</details>`;

const CLOCK_STEPS = { '+1 hour': 1, '+1 day': 24, '+2 days': 48, '+2 weeks': 336 };

export async function consolePage({ clock, mailSink, paymentGateway }) {
  const steps = Object.entries(CLOCK_STEPS).map(([label, advanceHours]) =>
    action(label, '/clock', { advanceHours }),
  );
  const mail = mailSink.messages.slice(-30).reverse().map(mailEntry);
  return page(
    'Towfolk dev console',
    `${POST_AND_RELOAD}
    <h2>Clock</h2><div class="card"><p>${formatMoment(clock.now())}</p>${steps.join('')}</div>
    <h2>IDs</h2><div class="card">${action('Approve all pending IDs', '/approve-ids')}</div>
    <h2>Payments</h2>${paymentsPanel(await paymentGateway.ledger())}
    <h2>Mail</h2>${mail.join('') || '<small>Nothing yet.</small>'}`,
  );
}
