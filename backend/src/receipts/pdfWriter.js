import { PALETTE } from '@towfolk/domain/palette';
import { createPdfDocument, finishPdfDocument } from '../pdf/pdfDocument.js';

const { light: colors } = PALETTE;
const MARGIN = 54;
const COLUMN_GAP = 12;

const STYLES = {
  brand: { font: 'bold', size: 22, color: colors.brandText },
  title: { font: 'bold', size: 22, color: colors.text },
  heading: { font: 'bold', size: 12, color: colors.text },
  strong: { font: 'bold', size: 10, color: colors.text },
  body: { font: 'regular', size: 10, color: colors.text },
  muted: { font: 'regular', size: 10, color: colors.muted },
  footnote: { font: 'regular', size: 8, color: colors.muted },
};

// Inter has no emoji, which would print as empty boxes. It does have ©, ® and ™.
const EMOJI =
  /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F/gu;

const removeEmoji = (text) => text.replace(EMOJI, '').replace(/ {2,}/g, ' ').trim();

/** Lays out rows of text on US Letter pages, from top to bottom. */
export class PdfWriter {
  #document;

  constructor(title) {
    this.#document = createPdfDocument({ title, margin: MARGIN });
  }

  get #contentWidth() {
    return this.#document.page.width - 2 * MARGIN;
  }

  /** `cells` are `{ text, style?, align?, share? }`, where `share` is a relative width. */
  addRow(cells) {
    const totalShares = cells.reduce((sum, { share = 1 }) => sum + share, 0);
    const shareWidth = (this.#contentWidth - COLUMN_GAP * (cells.length - 1)) / totalShares;
    const boxes = cells.map(({ text, style, align, share = 1 }) => ({
      text: removeEmoji(text),
      style,
      options: { width: share * shareWidth, align, lineGap: 2 },
    }));
    const height = Math.max(
      ...boxes.map(({ text, style, options }) =>
        this.#setStyle(style).heightOfString(text, options),
      ),
    );
    this.ensureSpace(height);
    const top = this.#document.y;
    let left = MARGIN;
    for (const { text, style, options } of boxes) {
      this.#setStyle(style).text(text, left, top, options);
      left += options.width + COLUMN_GAP;
    }
    this.#document.y = top + height + 2;
  }

  /** Unlike a row, it may continue on the next page. */
  addParagraph(text, style) {
    const options = { width: this.#contentWidth, lineGap: 2 };
    this.#setStyle(style).text(removeEmoji(text), MARGIN, this.#document.y, options);
  }

  addHeading(text) {
    this.addSpace(16);
    this.ensureSpace(60);
    this.addParagraph(text, 'heading');
    this.addDivider();
  }

  addDivider() {
    const top = this.#document.y + 2;
    this.#document
      .moveTo(MARGIN, top)
      .lineTo(MARGIN + this.#contentWidth, top)
      .stroke(colors.line);
    this.addSpace(9);
  }

  addSpace(height) {
    this.#document.y += height;
  }

  /** Starts a new page unless `height` fits on this one. */
  ensureSpace(height) {
    if (this.#document.y + height > this.#document.page.height - MARGIN) this.#document.addPage();
  }

  toBuffer() {
    return finishPdfDocument(this.#document);
  }

  #setStyle(name = 'body') {
    const { font, size, color } = STYLES[name];
    return this.#document.font(font).fontSize(size).fillColor(color);
  }
}
