import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const requirePackage = createRequire(import.meta.url);
const openFont = (path) => openSync(requirePackage.resolve(path));

// PDF's built-in fonts have only Western European letters. Parsing ours is slow, so it's done once.
export const BRAND_FONTS = {
  regular: openFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: openFont('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

const NOTO_SCRIPTS = [
  ...['sc', 'kr', 'arabic', 'hebrew', 'armenian', 'georgian', 'ethiopic'],
  ...['devanagari', 'bengali', 'gujarati', 'gurmukhi', 'tamil', 'telugu', 'kannada', 'malayalam'],
  ...['sinhala', 'thai', 'lao', 'khmer', 'myanmar'],
];
const NOTO_FAMILIES = ['noto-emoji', ...NOTO_SCRIPTS.map((script) => `noto-sans-${script}`)];
const NOTO_VARIATION = { wght: 400 };
// Each costs about 20 ms and 2 MB. Random Chinese and Korean characters would open 200.
const MAX_FONTS_PER_DOCUMENT = 24;
// Coarse, but it has nearly every other character.
const LAST_RESORT_PATH = '@fontsource/unifontex/files/unifontex-latin-400-normal.woff';
const INVISIBLE_CHARACTERS = /[\n\p{Default_Ignorable_Code_Point}]/gu;

/** Matches text that lies wholly in a CSS unicode-range, such as "U+0900-097F,U+20B9". */
function createRangePattern(unicodeRange) {
  const ranges = unicodeRange.replaceAll('U+', '').replace(/\w+/g, '\\u{$&}').replaceAll(',', '');
  return new RegExp(`^[${ranges}]+$`, 'u');
}

let notoSubsets;

// Fontsource splits a family into small files, so a name opens only the few that hold its letters.
function listNotoSubsets() {
  notoSubsets ??= NOTO_FAMILIES.flatMap((family) => {
    const directory = `@fontsource-variable/${family}`;
    return Object.entries(requirePackage(`${directory}/unicode.json`)).map(([subset, range]) => ({
      path: `${directory}/files/${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      pattern: createRangePattern(range),
    }));
  });
  return notoSubsets;
}

const removeInvisibles = (text) => text.replace(INVISIBLE_CHARACTERS, '');

export const hasGlyphs = (font, text) =>
  [...removeInvisibles(text)].every((character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );

/** Opens fonts for one document as it needs them, so that their memory is freed with it. */
export class FallbackFonts {
  #fontsByPath = new Map();

  /** A font that has all of `grapheme`, or else the last resort. */
  findFont(grapheme) {
    const visibleText = removeInvisibles(grapheme);
    for (const { path, pattern } of listNotoSubsets()) {
      const canOpen =
        this.#fontsByPath.has(path) || this.#fontsByPath.size < MAX_FONTS_PER_DOCUMENT;
      if (!canOpen || !pattern.test(visibleText)) continue;
      const font = this.#getFont(path, NOTO_VARIATION);
      if (hasGlyphs(font, visibleText)) return font;
    }
    return this.#getFont(LAST_RESORT_PATH);
  }

  #getFont(path, variation) {
    if (!this.#fontsByPath.has(path)) {
      const font = openFont(path);
      this.#fontsByPath.set(path, variation ? font.getVariation(variation) : font);
    }
    return this.#fontsByPath.get(path);
  }
}
