import { layOutText } from './textLayout.js';

/** Each line's runs from left to right, where every character is one unit wide. */
const listRunTexts = (text, width = 100) =>
  layOutText(text, {
    width,
    findFont: (grapheme) => (/\p{ASCII}/u.test(grapheme) ? 'brand' : 'fallback'),
    measureRun: (run) => run.text.length,
  }).map((runs) => runs.map((run) => run.text));

test('right-to-left words are ordered from the right', () => {
  expect(listRunTexts('By محمد علي.')).toEqual([['By ', 'علي', ' ', 'محمد', '.']]);
});

test('brackets and numbers keep their reading order in right-to-left text', () => {
  expect(listRunTexts('דוד (12)')).toEqual([['(', '12', ')', ' ', 'דוד']]);
});

test('a syllable with a reph is shaped apart from the one before', () => {
  expect(listRunTexts('অনির্বাণ')).toEqual([['অনি', 'র্বাণ']]);
});

test('a line doesn’t start with punctuation', () => {
  expect(listRunTexts('请勿超载。', 4)).toEqual([['请勿超'], ['载。']]);
});

test('a word that is wider than the line is split', () => {
  expect(listRunTexts('trailer', 4)).toEqual([['trai'], ['ler']]);
});

test('an empty line is kept', () => {
  expect(listRunTexts('a\n\nb')).toEqual([['a'], [], ['b']]);
});
