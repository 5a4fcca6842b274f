import { countCharacters, dayField, pageQuerySchema, textField } from './index.js';

const messageFor = (schema, value) => schema.safeParse(value).error?.issues[0].message;
const title = textField({ max: 10, required: 'Enter a title.' });

test('text is trimmed and keeps emoji', () => {
  expect(title.parse('  Hi 🚚 ')).toBe('Hi 🚚');
});

test.each([
  ['\ufeff\u200b Hi\u00a0', 'Hi'],
  ['H\u00adi\u202e\x07', 'Hi'],
  ['a\r\nb\u2028c', 'a\nb\nc'],
  ['👨‍👩‍👧 “ok”', '👨‍👩‍👧 “ok”'],
])('pasted text %j is stored as %j', (pasted, expected) => {
  expect(title.parse(pasted)).toBe(expected);
});

test('an emoji is one character, for the limit and for the counter', () => {
  const text = '🚚'.repeat(10);
  expect(title.parse(text)).toBe(text);
  expect(countCharacters(text)).toBe(10);
});

test.each([
  ['\u200b\u200d\u3164', 'Enter a title.'],
  ['   ', 'Enter a title.'],
  [7, 'Enter a title.'],
  ['x'.repeat(11), 'Use at most 10 characters.'],
  ['a\0b', 'Remove the unreadable character from this text.'],
  ['a\ud83d', 'Remove the unreadable character from this text.'],
])('text %j is refused with its cause', (value, message) => {
  expect(messageFor(title, value)).toBe(message);
});

test.each(['2027-02-30', '01/09/2027', 20270109])('%j is no date', (value) => {
  expect(messageFor(dayField, value)).toMatch(/real date/);
});

test('a page past the limit names the limit', () => {
  expect(messageFor(pageQuerySchema, { limit: '51' })).toBe('A page holds 1 to 50 items.');
});
