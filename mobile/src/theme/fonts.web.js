import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import latinFontFile from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import unicodeRanges from '@fontsource-variable/inter/unicode.json';
import { useEffect, useState } from 'react';
import subsetGlyphMap from '../../assets/icon-subset.json';
import subsetFontFile from '../../assets/icon-subset.woff2';
import { TEXT_FONT_FILES } from './textFontFiles';

// Extended Latin, Greek, Cyrillic, fractions and arrows. Inter has no CJK or emoji to download for.
const EXTENDED_RANGE = 'U+0100-2DFF';

const IconSubset = createIconSet(subsetGlyphMap, 'icon-subset', subsetFontFile);

/** Ionicons downloads its whole font when it first mounts. See scripts/subsetIconFont.js. */
export const getIconSet = (name) => (name in subsetGlyphMap ? IconSubset : Ionicons);

/** One variable font has every weight's Latin. The browser downloads `wholeFontFile` if a text needs it. */
function loadTextFont([family, wholeFontFile]) {
  const [weight] = family.match(/\d+/);
  const createFace = (file, unicodeRange) =>
    new FontFace(family, `url("${file}")`, { weight, unicodeRange });
  const latinFace = createFace(latinFontFile, unicodeRanges.latin);
  // Where the ranges overlap, the later face is used.
  document.fonts.add(createFace(wholeFontFile, EXTENDED_RANGE));
  document.fonts.add(latinFace);
  return latinFace.load();
}

const fontsSettled = Promise.allSettled([
  ...Object.entries(TEXT_FONT_FILES).map(loadTextFont),
  IconSubset.loadFont(),
]);

export function useFontsSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    fontsSettled.then(() => setIsSettled(true));
  }, []);
  return isSettled;
}
