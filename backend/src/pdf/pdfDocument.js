import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { BRAND_FONTS } from './fonts.js';

/** A US Letter document with the fonts `regular` and `bold`. */
export function createPdfDocument({ title, margin }) {
  const document = new PDFDocument({
    margin,
    font: null,
    lang: 'en-US',
    info: { Title: title, Author: 'Towfolk' },
  });
  for (const [name, font] of Object.entries(BRAND_FONTS)) document.registerFont(name, font);
  return document;
}

/** Resolves to the document's bytes. */
export function finishPdfDocument(document) {
  document.end();
  return buffer(document);
}
