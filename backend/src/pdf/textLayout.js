// A "run" is `{ text, font, level }`, where an odd bidirectional `level` means right to left.
import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';

const bidi = createBidi();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

// fontkit shapes a run of these scripts from right to left, and any other from left to right.
const RIGHT_TO_LEFT_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;
// fontkit can join a reph, the raised "r" of these scripts, to the vowel of the syllable before.
const REPH = /^(?:र्|র্|ર્)/;

const isRightToLeft = ({ level }) => level % 2 === 1;
const isShapedInOrder = (run) => isRightToLeft(run) === RIGHT_TO_LEFT_SCRIPT.test(run.text);

/** The unbreakable pieces of `paragraph`, each as one run per grapheme. */
function splitWords(paragraph, findFont) {
  const { levels } = bidi.getEmbeddingLevels(paragraph);
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let wordEnd = 0;
  for (const { segment, index } of segmenter.segment(paragraph)) {
    if (index >= wordEnd) words.push([]);
    while (index >= wordEnd) wordEnd = breaker.nextBreak().position;
    const level = levels[index];
    const text = (isRightToLeft({ level }) && bidi.getMirroredCharacter(segment)) || segment;
    words.at(-1).push({ text, font: findFont(text), level });
  }
  return words;
}

/** Joins the neighbors that can be shaped together, so that letters connect. */
function mergeRuns(runs) {
  const merged = [];
  for (const run of runs) {
    const last = merged.at(-1);
    const isSameStyle = last?.font === run.font && last.level === run.level;
    const canMerge = isSameStyle && [last, run].every(isShapedInOrder) && !REPH.test(run.text);
    if (canMerge) last.text += run.text;
    else merged.push({ ...run });
  }
  return merged;
}

/** Rule L2 of the Unicode Bidirectional Algorithm: a line's runs from left to right. */
function reorderRuns(runs, level = 0) {
  const groups = [];
  for (const run of runs) {
    const isNested = run.level > level && groups.at(-1)?.[0].level > level;
    if (isNested) groups.at(-1).push(run);
    else groups.push([run]);
  }
  if (isRightToLeft({ level })) groups.reverse();
  return groups.flatMap((group) =>
    group[0].level > level ? reorderRuns(group, level + 1) : group,
  );
}

function wrapWords(words, { width, measureRun }) {
  const measureWord = (word) => mergeRuns(word).reduce((sum, run) => sum + measureRun(run), 0);
  const pieces = words.flatMap((word) =>
    measureWord(word) > width ? word.map((run) => [run]) : [word],
  );
  const lines = [[]];
  let lineWidth = 0;
  for (const piece of pieces) {
    const pieceWidth = measureWord(piece);
    if (lineWidth > 0 && lineWidth + pieceWidth > width) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1).push(...piece);
    lineWidth += pieceWidth;
  }
  return lines;
}

/** The lines of `text` in `width`, each as its runs from left to right. */
export const layOutText = (text, { width, findFont, measureRun }) =>
  text
    .split('\n')
    .flatMap((paragraph) => wrapWords(splitWords(paragraph, findFont), { width, measureRun }))
    .map((line) => reorderRuns(mergeRuns(line)));
