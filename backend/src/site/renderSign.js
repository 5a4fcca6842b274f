import { listKeyFacts, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { drawMark, drawTrailer } from '@towfolk/domain/drawings';
import { formatPrice } from '@towfolk/domain/format';
import { PALETTE } from '@towfolk/domain/palette';
import QRCode from 'qrcode';
import addSvg from 'svg-to-pdfkit';
import { createPdfDocument, finishPdfDocument } from '../pdf/pdfDocument.js';

const { light: colors } = PALETTE;

// US Letter, in points. Home printers leave about 18 unprinted at each edge.
const PAGE_WIDTH = 612;
const MARGIN = 36;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const QR_SIZE = 330;

function addText(pdf, text, { top, size, left = MARGIN, align = 'center', font = 'bold' }) {
  const width = PAGE_WIDTH - MARGIN - left;
  pdf.font(font).fontSize(size).fillColor(colors.text).text(text, left, top, { width, align });
}

function addOffer(pdf, listing) {
  const column = { left: 262, align: 'left' };
  const facts = listKeyFacts({ ...listing, plug: null }).map(({ text }) => text);
  addSvg(pdf, drawTrailer(listing.type), MARGIN, 184, { width: 210, height: 105 });
  const price = `${formatPrice(listing.dayPriceCents)}/day`;
  addText(pdf, price, { ...column, top: 186, size: price.length > 9 ? 40 : 54 });
  const details = `${TRAILER_TYPES[listing.type].name} · plus fees\n${facts.join(' · ')}`;
  addText(pdf, details, { ...column, top: 252, size: 17, font: 'regular' });
}

/** A one-page PDF to hang on the trailer. It holds no text that a user typed. */
export async function renderSign(listing, shareUrl) {
  const pdf = createPdfDocument({ title: 'Trailer for rent', margin: 0 });
  pdf.roundedRect(MARGIN, MARGIN, CONTENT_WIDTH, 130, 24).fill(colors.brand);
  addText(pdf, 'RENT ME', { top: 42, size: 98 });
  addOffer(pdf, listing);

  // Level Q still scans with a quarter of the code dirty or torn.
  const qrCode = await QRCode.toString(shareUrl, { type: 'svg', errorCorrectionLevel: 'Q' });
  addSvg(pdf, qrCode, (PAGE_WIDTH - QR_SIZE) / 2, 308, { width: QR_SIZE, height: QR_SIZE });
  addText(pdf, 'Scan to see dates and book', { top: 640, size: 32 });

  pdf
    .moveTo(MARGIN, 704)
    .lineTo(PAGE_WIDTH - MARGIN, 704)
    .stroke(colors.fieldLine);
  addSvg(pdf, drawMark(), MARGIN, 712, { width: 48, height: 48 });
  addText(pdf, 'Towfolk', { left: 92, align: 'left', top: 720, size: 26 });
  addText(pdf, new URL(shareUrl).host, { align: 'right', top: 727, size: 16, font: 'regular' });
  return finishPdfDocument(pdf);
}
