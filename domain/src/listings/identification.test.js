import { getVisibleIdentification, IDENTIFICATION_FIELDS } from './identification.js';

describe('identification fields', () => {
  test.each([
    ['plate', ' tx  123–abc ', 'TX 123-ABC'],
    ['plate', '４２k•918', '42K 918'],
    ['plate', '', ''],
    ['vin', 'vin: 4zedt 1428-k1234567\u200b', '4ZEDT1428K1234567'],
    ['vin', 'tr-190211', 'TR190211'],
    ['vin', '', ''],
    ['tireSize', 'st 205 75 r15', 'ST205/75R15'],
    ['tireSize', 'ST235/80/R16 load range E', 'ST235/80R16 LOAD RANGE E'],
    ['tireSize', '4.80-12', '4.80-12'],
  ])('%s %j is stored as %j', (field, input, expected) => {
    expect(IDENTIFICATION_FIELDS[field].parse(input)).toBe(expected);
  });

  test.each([
    ['plate', '<b>', /letters and digits/],
    ['vin', '4ZEDT1428K12345678', /17 characters/],
    ['vin', '4ZEDT1428K12345O7', /I, O or Q/],
  ])('%s %j is refused with the cause', (field, input, expected) => {
    const { issues } = IDENTIFICATION_FIELDS[field].safeParse(input).error;
    expect(issues.map(({ message }) => message)).toEqual([expect.stringMatching(expected)]);
  });
});

describe('getVisibleIdentification', () => {
  const identification = { plate: 'A1', vin: 'TR190211', tireSize: '4.80-12', spareLocation: '' };
  const withoutNumbers = { ...identification, plate: null, vin: null };

  test.each([
    ['requested', '2027-03-10T15:00Z', null],
    ['accepted', '2027-03-10T05:59Z', withoutNumbers],
    ['accepted', '2027-03-10T06:00Z', identification],
    ['active', '2027-03-09T23:00Z', identification],
    ['cancelled', '2027-03-10T15:00Z', null],
    ['completed', '2027-03-20T15:00Z', null],
  ])('a trip that is %s at %s', (status, now, expected) => {
    const booking = { status, startDate: '2027-03-10', timeZone: 'America/Chicago' };
    expect(getVisibleIdentification(identification, booking, now)).toEqual(expected);
  });
});
