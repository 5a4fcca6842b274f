import { PALETTE } from '@towfolk/domain/palette';
import { createPdfDocument, finishPdfDocument } from '../pdf/pdfDocument.js';
import { Typesetter } from '../pdf/typesetter.js';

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

/** Lays out rows of text on US Letter pages, from top to bottom. */
export class PdfWriter {
  #document;
  #typesetter;

  constructor(title) {
    this.#document = createPdfDocument({ title, margin: MARGIN });
    this.#typesetter = new Typesetter(this.#document);
  }

  get #contentWidth() {
    return this.#document.page.width - 2 * MARGIN;
  }

  /** `cells` are `{ text, style?, align?, share? }`, where `share` is a relative width. */
  addRow(cells) {
    const totalShares = cells.reduce((sum, { share = 1 }) => sum + share, 0);
    const shareWidth = (this.#contentWidth - COLUMN_GAP * (cells.length - 1)) / totalShares;
    const blocks = cells.map(({ text, style = 'body', align, share = 1 }) => {
      const width = share * shareWidth;
      return { width, ...this.#typesetter.createBlock(text, { ...STYLES[style], width, align }) };
    });
    const height = Math.max(...blocks.map((block) => block.height));
    this.ensureSpace(height);
    const top = this.#document.y;
    let left = MARGIN;
    for (const { width, draw } of blocks) {
      draw(left, top);
      left += width + COLUMN_GAP;
    }
    this.#document.y = top + height + 2;
  }

  /** Unlike a row, it may continue on the next page. */
  addParagraph(text, style = 'body') {
    const block = this.#typesetter.createBlock(text, {
      ...STYLES[style],
      width: this.#contentWidth,
    });
    block.draw(MARGIN, this.#document.y);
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
}
