import { describeDueDay, listFailedChecks, suggestNextDueDay } from './index.js';

test.each([
  [
    'a renewal runs from the old expiry',
    { kind: 'registration', dueOn: '2027-01-31' },
    '2028-01-31',
  ],
  ['last year’s renewal doesn’t', { kind: 'registration', dueOn: '2028-01-05' }, '2028-01-05'],
  ['a service runs from its own day', { kind: 'tires', dueOn: '2027-01-31' }, '2027-07-05'],
  ['a repair has none', { kind: 'repair' }, null],
  ['a cleared date has none', { kind: 'tires', doneOn: '' }, null],
])('the next due day: %s', (_name, service, expected) => {
  expect(suggestNextDueDay({ doneOn: '2027-01-05', ...service })).toBe(expected);
});

test.each([
  ['2027-01-04', '1 day overdue'],
  ['2027-01-05', 'Due today'],
  ['2027-01-19', 'Due in 14 days'],
  ['2027-01-20', 'Due Jan 20, 2027'],
])('tires due on %s read “%s”', (dueOn, expected) => {
  expect(describeDueDay({ kind: 'tires', dueOn }, '2027-01-05').label).toBe(expected);
});

test('a problem in an addendum is a failed check', () => {
  const inspection = {
    checklist: { jack: true, tires: true },
    addenda: [{ checklist: { jack: false } }],
  };
  expect(listFailedChecks(inspection, [{ id: 'jack' }, { id: 'tires' }])).toEqual([{ id: 'jack' }]);
});
