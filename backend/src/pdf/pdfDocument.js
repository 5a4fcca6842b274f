import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

const readFont = (weight) =>
  openSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    ),
  );

// PDF's built-in fonts have only Western European letters. Parsing ours is slow, so it's done once.
const FONTS = { regular: readFont('400Regular'), bold: readFont('700Bold') };

/** A US Letter document with the fonts `regular` and `bold`. */
export function createPdfDocument({ title, margin }) {
  const document = new PDFDocument({
    margin,
    font: null,
    lang: 'en-US',
    info: { Title: title, Author: 'Towfolk' },
  });
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font);
  return document;
}

/** Resolves to the document's bytes. */
export function finishPdfDocument(document) {
  document.end();
  return buffer(document);
}
