import { BRAND_FONTS, FallbackFonts, hasGlyphs } from './fonts.js';
import { layOutText } from './textLayout.js';

const LINE_GAP = 2;

/** Sets text that people typed, in any script. PDFKit itself wraps only one font, left to right. */
export class Typesetter {
  #document;
  #fallbackFonts = new FallbackFonts();

  constructor(document) {
    this.#document = document;
  }

  /**
   * Returns `{ height, draw(left, top) }`. `style` is `{ font, size, color, width, align? }`.
   * `draw` continues on a new page if it must, and leaves the document's `y` below the text.
   */
  createBlock(typedText, style) {
    const text = typedText.replaceAll('\t', ' ');
    return hasGlyphs(BRAND_FONTS[style.font], text)
      ? this.#createBrandBlock(text, style)
      : this.#createMixedBlock(text, style);
  }

  #createBrandBlock(text, style) {
    const options = { width: style.width, align: style.align, lineGap: LINE_GAP };
    return {
      height: this.#setStyle(style).heightOfString(text, options),
      draw: (left, top) => this.#setStyle(style).text(text, left, top, options),
    };
  }

  #createMixedBlock(text, style) {
    const document = this.#document;
    const brandFont = BRAND_FONTS[style.font];
    const lineHeight = this.#setStyle(style).currentLineHeight(true) + LINE_GAP;
    const lines = layOutText(text, {
      width: style.width,
      findFont: (grapheme) =>
        hasGlyphs(brandFont, grapheme) ? brandFont : this.#fallbackFonts.findFont(grapheme),
      measureRun: (run) => this.#measureRun(run),
    });
    const draw = (left, top) => {
      this.#setStyle(style).y = top;
      for (const runs of lines) {
        if (document.y + lineHeight > document.page.maxY()) document.addPage();
        const lineTop = document.y;
        this.#drawLine(runs, style, left, lineTop);
        document.y = lineTop + lineHeight;
      }
    };
    return { height: lines.length * lineHeight, draw };
  }

  #drawLine(runs, { font, size, width, align }, left, top) {
    const { ascent, unitsPerEm } = BRAND_FONTS[font];
    const baseline = top + (size * ascent) / unitsPerEm;
    const lineWidth = runs.reduce((sum, run) => sum + this.#measureRun(run), 0);
    let runLeft = align === 'right' ? left + width - lineWidth : left;
    for (const run of runs) {
      this.#document
        .font(run.font)
        .text(run.text, runLeft, baseline, { lineBreak: false, baseline: 'alphabetic' });
      runLeft += this.#measureRun(run);
    }
  }

  #measureRun({ text, font }) {
    return this.#document.font(font).widthOfString(text);
  }

  #setStyle({ font, size, color }) {
    return this.#document.font(font).fontSize(size).fillColor(color);
  }
}
