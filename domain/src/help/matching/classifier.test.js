import { computeSoftmax, trainClassifier } from './classifier.js';

const buildVector = (text) => text.split(' ').map((feature) => ({ feature, value: 0.5 }));

test('the classifier decides by the feature that separates the labels', () => {
  const samples = ['cancel my trip renter', 'cancel my trip host'].map((text, label) => ({
    vector: buildVector(text),
    label,
  }));
  const computeLogOdds = trainClassifier(samples, samples.length);
  const getProbability = (text, label) => computeSoftmax(computeLogOdds(buildVector(text)))[label];
  expect(getProbability('renter', 0)).toBeGreaterThan(0.8);
  expect(getProbability('host', 1)).toBeGreaterThan(0.8);
});

test('computeSoftmax doesn’t overflow on large scores', () => {
  expect(computeSoftmax([1000, 1000])).toEqual([0.5, 0.5]);
});
