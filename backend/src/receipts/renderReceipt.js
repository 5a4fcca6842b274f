import { dayIn } from '@towfolk/domain/dates';
import { getHandoverNames } from '@towfolk/domain/delivery';
import { formatFullDay, formatMoment, formatSignedMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import {
  listAgreedTerms,
  listOutstandingAmounts,
  listPayments,
  listReceiptLines,
  listUnpaidLines,
} from '@towfolk/domain/receipts';
import { formatDue } from '@towfolk/domain/trips';
import { PdfWriter } from './pdfWriter.js';

const joinLines = (lines) => lines.filter(Boolean).join('\n');

const createAmountCell = (cents, style) => ({
  text: formatSignedMoney(cents),
  style,
  align: 'right',
});

const addAmountRow = (pdf, { label, amountCents }, style) =>
  pdf.addRow([{ text: label, style, share: 4 }, createAmountCell(amountCents, style)]);

function addLetterhead(pdf, { booking, details, issuedAt }) {
  const issueDate = formatFullDay(dayIn(issuedAt, booking.timeZone));
  pdf.addRow([
    { text: 'Towfolk', style: 'brand' },
    { text: 'Receipt', style: 'title', align: 'right' },
  ]);
  pdf.addRow([
    { text: 'Trailer rental', style: 'muted' },
    { text: `${details.number} · Issued ${issueDate}`, style: 'muted', align: 'right' },
  ]);
  pdf.addSpace(18);
}

function addParties(pdf, { booking, details: { companyName, jobReference }, renter }) {
  const billedTo = [
    companyName,
    renter.name,
    renter.email,
    jobReference && `Job reference: ${jobReference}`,
  ];
  const names = getHandoverNames(booking);
  const trip = [
    booking.title,
    `Hosted by ${booking.otherPerson.name} in ${booking.approxCity}`,
    `${names.pickup}: ${formatMoment(booking.startsAt, booking.timeZone)}`,
    `${names.return}: ${formatDue(booking)}`,
  ];
  pdf.addRow([
    { text: 'Billed to', style: 'strong' },
    { text: `Trip of ${formatFullDay(booking.startDate)}`, style: 'strong' },
  ]);
  pdf.addRow([{ text: joinLines(billedTo) }, { text: joinLines(trip) }]);
}

function addPrice(pdf, { booking }) {
  const lines = listReceiptLines(booking);
  pdf.addHeading('Price');
  for (const line of lines) addAmountRow(pdf, line);
  addAmountRow(pdf, { label: 'Total', amountCents: sumAmounts(lines) }, 'strong');
}

function addPayments(pdf, { booking }) {
  const payments = listPayments(booking);
  pdf.addHeading('Charges and refunds');
  if (payments.length === 0) pdf.addRow([{ text: 'The hold was released. Nothing was charged.' }]);
  for (const { date, name, card, state, amountCents } of payments) {
    pdf.addRow([
      { text: date, style: 'muted' },
      { text: name, share: 1.4 },
      { text: card, style: 'muted', share: 2 },
      { text: state.label, share: 1.2 },
      createAmountCell(amountCents),
    ]);
  }
  pdf.addDivider();
  addAmountRow(pdf, { label: 'You paid', amountCents: booking.receipt.paidCents }, 'heading');
  for (const outstanding of listOutstandingAmounts(booking)) addAmountRow(pdf, outstanding);
}

function addUnpaidBalance(pdf, { booking }) {
  const lines = listUnpaidLines(booking);
  if (lines.length === 0) return;
  pdf.addHeading('Unpaid balance');
  for (const line of lines) addAmountRow(pdf, line);
}

function addTerms(pdf, { booking, termsUrl }) {
  pdf.addHeading('Terms agreed');
  for (const { title, text } of listAgreedTerms(booking)) {
    pdf.ensureSpace(30);
    pdf.addParagraph(title, 'strong');
    pdf.addParagraph(text, 'muted');
    pdf.addSpace(5);
  }
  const agreedDate = formatFullDay(dayIn(booking.createdAt, booking.timeZone));
  pdf.addSpace(5);
  pdf.addParagraph(
    `Agreed on ${agreedDate}, with Towfolk’s terms of use: ${termsUrl}\nAmounts are in US dollars. Dates and times are local to ${booking.approxCity}.`,
    'footnote',
  );
}

/** `receipt` is `{ booking, details, renter, issuedAt, termsUrl }`. Resolves to the PDF's bytes. */
export function renderReceipt(receipt) {
  const pdf = new PdfWriter(`Towfolk receipt ${receipt.details.number}`);
  addLetterhead(pdf, receipt);
  addParties(pdf, receipt);
  addPrice(pdf, receipt);
  addPayments(pdf, receipt);
  addUnpaidBalance(pdf, receipt);
  addTerms(pdf, receipt);
  return pdf.toBuffer();
}
