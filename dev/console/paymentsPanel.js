import { formatMoney } from '@towfolk/domain/format';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from '../standIns/testMoney.js';

const table = (rows) =>
  `<div class="card"><table>${rows.map((cells) => `<tr><td>${cells.join('<td>')}`).join('')}</table></div>`;

const card = ({ number }) => number.replace(/\d{4}\B/g, '$& ');
const bank = ({ routingNumber, accountNumber }) =>
  `Routing ${routingNumber}, account ${accountNumber}`;

const TEST_NUMBERS = table([
  [card(TEST_CARDS.good), 'Succeeds, with any future expiry, CVC and ZIP'],
  [card(TEST_CARDS.declined), 'Is declined'],
  [card(TEST_CARDS.noFunds), 'Has insufficient funds'],
  [card(TEST_CARDS.failsAtCapture), 'Is held, then fails at capture'],
  [card(TEST_CARDS.settlesSlowly), 'Its refunds wait an hour for settlement'],
  [card(TEST_CARDS.declinesOffSession), 'Is declined when charged without its holder'],
  [bank(TEST_BANK_ACCOUNTS.good), 'Receives payouts'],
  [bank(TEST_BANK_ACCOUNTS.failsAtPayout), 'Its payouts fail'],
  [bank(TEST_BANK_ACCOUNTS.returnsPayout), 'Its payouts come back a day later'],
]);

/** The numbers to try, and the latest entries of the gateway's ledger. */
export function paymentsPanel(ledger) {
  const entries = ledger
    .slice(-12)
    .reverse()
    .map(({ kind, amountCents, bookingId }) => [
      kind,
      formatMoney(amountCents),
      `<small>${bookingId}</small>`,
    ]);
  return TEST_NUMBERS + (entries.length ? table(entries) : '');
}
