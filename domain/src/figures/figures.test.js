import fc from 'fast-check';
import { BLANK_FIGURES, combineSubtotals } from './index.js';

const histogramArbitrary = fc.array(fc.tuple(fc.nat(1440), fc.integer({ min: 1, max: 5 })), {
  minLength: 1,
});

const buildSubtotal = (histogram) => ({
  ...BLANK_FIGURES,
  acceptedCount: 1,
  replyHistograms: [histogram],
});

test('the median of several histograms is the median of their values', () => {
  fc.assert(
    fc.property(fc.array(histogramArbitrary, { minLength: 1 }), (histograms) => {
      const values = histograms
        .flat()
        .flatMap(([minutes, count]) => Array(count).fill(minutes))
        .sort((a, b) => a - b);
      const middleIndex = (values.length - 1) / 2;
      const median = (values[Math.floor(middleIndex)] + values[Math.ceil(middleIndex)]) / 2;
      const { medianReplyMinutes } = combineSubtotals(histograms.map(buildSubtotal));
      expect(medianReplyMinutes).toBe(Math.round(median));
    }),
  );
});

test('requests that all expired have an acceptance rate and no reply time', () => {
  expect(
    combineSubtotals([{ ...BLANK_FIGURES, expiredCount: 2, replyHistograms: [[]] }]),
  ).toMatchObject({ acceptancePercent: 0, medianReplyMinutes: null });
});
