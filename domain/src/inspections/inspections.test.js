import fc from 'fast-check';
import {
  BLANK_INSPECTION,
  listChecklistItems,
  inSubmissionOrder,
  mergeSubmission,
  pairBySide,
  recordingSchema,
  SIDES,
} from './index.js';

const idsBy = (author) => SIDES.map((side) => `${author}-${side}`);
const photosBy = (author) => SIDES.map((side) => ({ id: `${author}-${side}`, side }));

function after(inspection, by, details) {
  const submission = { photoIds: idsBy(by), checklist: {}, ...details };
  const { content, changed } = mergeSubmission(inspection, submission, by);
  return { ...inspection, ...content, revision: inspection.revision + Number(changed) };
}

test('a type’s own items follow the common ones', () => {
  const idsFor = (type) =>
    listChecklistItems({ type, priceTerms: { selectedExtras: [] } }).map(({ id }) => id);
  expect(idsFor('dump')).toEqual(expect.arrayContaining(['tires', 'hydraulics']));
  expect(idsFor('boat')).toContain('winch');
  expect(idsFor('horse')).toContain('floor');
  expect(idsFor('utility')).not.toContain('hydraulics');
});

test('a booking’s extras end its checklist', () => {
  const priceTerms = { selectedExtras: [{ id: '1 ✓', name: 'Ratchet straps' }] };
  expect(listChecklistItems({ type: 'dump', priceTerms }).at(-1)).toEqual({
    id: 'extra_0',
    label: 'Ratchet straps: all there and undamaged',
  });
});

test('an extra photo doesn’t stand in for a side', () => {
  const photos = [...photosBy('renter').slice(1), { side: 'extra' }];
  const { error } = recordingSchema.safeParse({ photos, notes: '' });
  expect(error.issues[0].message).toBe('4 photos required');
});

test('photos taken in any order are submitted front, rear, left, right', () => {
  const taken = ['extra', 'right', 'front', 'left', 'rear'].map((side) => ({ side }));
  expect(inSubmissionOrder(taken).map(({ side }) => side)).toEqual([...SIDES, 'extra']);
});

test('every return photo has a pickup twin, however many each side has', () => {
  const pairs = pairBySide(photosBy('out'), [...photosBy('renter'), ...photosBy('owner')]);
  expect(pairs).toHaveLength(8);
  expect(pairs.slice(0, 2).map(({ before, after }) => [before.id, after.id])).toEqual([
    ['out-front', 'renter-front'],
    ['out-front', 'owner-front'],
  ]);
});

describe('merging', () => {
  const first = after(BLANK_INSPECTION, 'renter', { notes: 'Scuff', checklist: { jack: false } });

  test('lets someone who saw the inspection reword their notes and clear a doubt', () => {
    const edit = { seenRevision: 1, notes: 'Dent', checklist: { jack: true } };
    expect(after(first, 'renter', edit)).toMatchObject({
      renterNotes: 'Dent',
      checklist: { jack: true },
    });
  });

  test('never lets one party clear a problem that the other marked', () => {
    const submission = fc.record({
      seenRevision: fc.nat(4),
      checklist: fc.record({ jack: fc.boolean(), tires: fc.boolean() }),
    });
    fc.assert(
      fc.property(fc.array(submission), (submissions) => {
        const merged = submissions.reduce((held, details) => after(held, 'owner', details), first);
        expect(merged.checklist.jack).toBe(false);
      }),
    );
  });

  test('clears a problem that both marked once each has checked it', () => {
    const marked = after(first, 'owner', { seenRevision: 0, checklist: { jack: false } });
    const clearedOnce = after(marked, 'owner', { seenRevision: 2, checklist: { jack: true } });
    const clearedTwice = after(clearedOnce, 'renter', {
      seenRevision: 3,
      checklist: { jack: true },
    });
    expect([clearedOnce.checklist.jack, clearedTwice.checklist.jack]).toEqual([false, true]);
  });

  test('keeps notes from a person’s other phone', () => {
    expect(after(first, 'renter', { seenRevision: 0, notes: 'Dent' }).renterNotes).toBe(
      'Scuff\n\nDent',
    );
  });

  test('doesn’t take notes that were only sent back as the sender’s own', () => {
    expect(after(first, 'owner', { photoIds: idsBy('renter'), notes: 'Scuff' })).toEqual(first);
  });

  test('gives the same record whichever offline phone gets through first, or twice', () => {
    const recording = fc.record({
      seenRevision: fc.constant(0),
      notes: fc.constantFrom('', 'All good', 'Scuff on the fender'),
      checklist: fc.record({ tires: fc.boolean(), lights: fc.boolean() }),
    });
    const unordered = (inspection) => ({ ...inspection, photos: new Set(inspection.photos) });
    fc.assert(
      fc.property(recording, recording, (renter, owner) => {
        const deliver = (...order) =>
          order.reduce((held, by) => after(held, by, { renter, owner }[by]), BLANK_INSPECTION);
        const merged = deliver('renter', 'owner');
        expect(unordered(deliver('owner', 'renter', 'owner', 'renter'))).toEqual(unordered(merged));
        expect(merged).toMatchObject({ renterNotes: renter.notes, ownerNotes: owner.notes });
        expect(merged.checklist.tires).toBe(renter.checklist.tires && owner.checklist.tires);
      }),
    );
  });
});
