import { getStatementName, MAX_PREPARED_STATEMENTS } from './statementNames.js';

const STATEMENTS = Array.from({ length: MAX_PREPARED_STATEMENTS }, (_, index) => `select ${index}`);
const names = STATEMENTS.map(getStatementName);

test('each statement gets a name of its own', () => {
  expect(new Set(names.filter(Boolean)).size).toBe(MAX_PREPARED_STATEMENTS);
});

test('a statement keeps its name', () => {
  expect(STATEMENTS.map(getStatementName)).toEqual(names);
});

test('a statement past the cap is not prepared', () => {
  expect(getStatementName('select null')).toBeUndefined();
});
