import { GEAR_IDS, TRAILER_TYPE_IDS } from '../catalog/index.js';
import {
  applyDayChanges,
  BLANK_LISTING,
  commonRulesFor,
  daysFromTo,
  findTripsAgainstBlocks,
  formValuesOf,
  listingChangesSchema,
  mergeDayChanges,
  readListingForm,
  suggestDescription,
  suggestTitle,
} from './index.js';

const read = (typed) => readListingForm({ ...formValuesOf(BLANK_LISTING), ...typed });

describe('the editor’s form', () => {
  test('reads typed numbers into fields that the API takes unchanged', () => {
    const { fields, errors } = read({
      type: 'dump',
      dayPriceCents: '$1,250',
      minDays: ' 40 ',
      capacityLb: '7,000 lb',
      lengthFt: '16.5',
      specs: { cubicYards: '7.5 cu yd', sideHeightIn: '', rampGate: true },
    });
    expect(errors).toEqual({});
    expect(fields).toMatchObject({
      dayPriceCents: 1250_00,
      minDays: 40,
      capacityLb: 7000,
      lengthFt: 16.5,
    });
    expect(fields.specs).toEqual({ cubicYards: 7.5 });
    expect(listingChangesSchema.parse(fields)).toEqual(fields);
  });

  test('puts each slip at its field and still reads the others', () => {
    const { fields, errors } = read({
      type: 'horse',
      title: 'Two-horse slant',
      dayPriceCents: '40,5',
      specs: { stalls: 'two' },
    });
    expect(Object.keys(errors)).toEqual(['specs.stalls', 'dayPriceCents']);
    expect(fields.title).toBe('Two-horse slant');
    expect(fields).not.toHaveProperty('dayPriceCents');
  });

  test('gives a listing back unchanged', () => {
    const listing = {
      ...BLANK_LISTING,
      type: 'equipment',
      capacityLb: 12_000,
      lengthFt: 20.25,
      lat: 30.27291,
      lng: -97.74113,
      dayPriceCents: 1_019_90,
      specs: { loading: 'tilt', rampRatingLb: 10_000, dRings: false },
      rules: 'Strap down every load.\nNo tracks on the fenders.\n\nAsk me about chains.',
    };
    expect(readListingForm(formValuesOf(listing))).toEqual({ fields: listing, errors: {} });
  });

  test.each(TRAILER_TYPE_IDS)('accepts its own suggested words and rules for %s', (type) => {
    const hardware = { hitch: 'ball_2_5_16in', plug: 'way_7', brakes: 'electric', gear: GEAR_IDS };
    const listing = { type, lengthFt: 16.5, capacityLb: 7000, ...hardware };
    const { fields, errors } = read({
      title: suggestTitle(listing),
      description: suggestDescription(listing),
      rules: { common: commonRulesFor(type), own: '' },
    });
    expect(errors).toEqual({});
    expect(fields.description).toMatch(
      /^16.5 ft .* 7,000 lb.* a 2-5\/16″ ball hitch, a 7-way plug and/,
    );
  });
});

describe('blocked days', () => {
  test('a weekday repeats across a clock change', () => {
    expect(daysFromTo('2027-03-07', '2027-03-21', [0])).toEqual([
      '2027-03-07',
      '2027-03-14',
      '2027-03-21',
    ]);
  });

  test('the last word on a day counts, and booked days stay booked', () => {
    const blocked = { '2027-01-09': 'booking', '2027-01-10': 'booking', '2027-01-20': 'owner' };
    const changes = mergeDayChanges(
      { block: ['2027-01-07', '2027-01-08', '2027-01-09'] },
      { free: ['2027-01-07', '2027-01-10', '2027-01-20'] },
    );
    expect(changes.block).toEqual(['2027-01-08', '2027-01-09']);
    expect(applyDayChanges(blocked, changes)).toEqual({
      '2027-01-08': 'owner',
      '2027-01-09': 'booking',
      '2027-01-10': 'booking',
    });
  });

  test('finds the trips that a block doesn’t stop, and the requests that it does', () => {
    const trips = [
      { status: 'accepted', startDate: '2027-01-09', endDate: '2027-01-12' },
      { status: 'requested', startDate: '2027-01-12', endDate: '2027-01-14' },
      { status: 'requested', startDate: '2027-01-13', endDate: '2027-01-14' },
    ];
    expect(findTripsAgainstBlocks({ blocked: { '2027-01-12': 'owner' }, trips })).toEqual({
      returns: [trips[0]],
      requests: [trips[1]],
    });
  });
});
