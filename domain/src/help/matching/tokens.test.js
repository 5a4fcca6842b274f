import { CONCEPTS } from './concepts.js';
import { tokenizeText } from './tokens.js';
import { TOWING_CONCEPTS } from './towingConcepts.js';

const listTerms = (text) => tokenizeText(text).map(({ term }) => term);

test('no concept replaces a towing concept of the same name', () => {
  expect(CONCEPTS).toMatchObject(TOWING_CONCEPTS);
});

test.each([
  ['leave', 'leaves'],
  ['drop', 'droppings'],
  ['side', 'siding'],
  ['even', 'evening'],
  ['low', 'Lowe’s'],
  ['gas', 'GA'],
  ['ice', 'ICS'],
  ['added', 'ad'],
  ['one', 'on'],
])('"%s" and "%s" are different terms', (word, otherWord) => {
  expect(listTerms(word)).not.toEqual(listTerms(otherWord));
});

test('the object of "bill" is read as the renter', () => {
  expect(listTerms('I billed him')).toEqual(listTerms('I billed the renter'));
});
