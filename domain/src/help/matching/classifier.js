const EPOCH_COUNT = 3;
const LEARNING_RATE = 3;

export function computeSoftmax(scores) {
  const maxScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

/**
 * Softmax regression by stochastic gradient descent, on `samples` of `{ vector, label }`. A vector is a
 * list of `{ feature, value }`, and a label is below `labelCount`. Returns a function from a vector to
 * each label's log-odds.
 */
export function trainClassifier(samples, labelCount) {
  const weightsByFeature = new Map();

  const attachWeights = (vector) =>
    vector.map(({ feature, value }) => {
      if (!weightsByFeature.has(feature)) {
        weightsByFeature.set(feature, new Array(labelCount).fill(0));
      }
      return { value, weights: weightsByFeature.get(feature) };
    });

  function computeScores(inputs) {
    const scores = new Array(labelCount).fill(0);
    for (const { value, weights } of inputs) {
      for (let index = 0; index < labelCount; index += 1) scores[index] += value * weights[index];
    }
    return scores;
  }

  function updateWeights({ inputs, label }) {
    const steps = computeSoftmax(computeScores(inputs)).map(
      (probability, index) => LEARNING_RATE * (Number(index === label) - probability),
    );
    for (const { value, weights } of inputs) {
      for (let index = 0; index < labelCount; index += 1) weights[index] += value * steps[index];
    }
  }

  const rows = samples.map(({ vector, label }) => ({ inputs: attachWeights(vector), label }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) rows.forEach(updateWeights);
  return (vector) => computeScores(attachWeights(vector));
}
