const NEIGHBOR_COUNT = 3;
// Pseudo-counts, so that a feature seen once or twice isn't taken as proof.
const CLASS_SMOOTHING = 4;
const FEATURE_SMOOTHING = 6;
const IDF_SMOOTHING = 5;

/** An inverted index of example questions, each of one class, with two ways to score a question. */
export class ExampleIndex {
  constructor(classCount) {
    this.classSizes = new Array(classCount).fill(0);
    this.examples = [];
    this.postingsByFeature = new Map();
  }

  addExample(features, classIndex) {
    const example = { classIndex, squaredLength: 0 };
    this.examples.push(example);
    this.classSizes[classIndex] += 1;
    features.forEach((kind, name) => {
      const posting = this.postingsByFeature.get(name);
      if (posting) posting.examples.push(example);
      else this.postingsByFeature.set(name, { kind, examples: [example] });
    });
  }

  computeSquaredWeight(kind, exampleCount) {
    return (kind.similarity * Math.log(this.examples.length / (exampleCount + IDF_SMOOTHING))) ** 2;
  }

  /** Run once, after the last `addExample`. Yields after each frequent feature. */
  *measureExamples() {
    for (const { kind, examples } of this.postingsByFeature.values()) {
      const squaredWeight = this.computeSquaredWeight(kind, examples.length);
      for (const example of examples) example.squaredLength += squaredWeight;
      if (examples.length > IDF_SMOOTHING) yield;
    }
  }

  findExamples(featureName) {
    return this.postingsByFeature.get(featureName)?.examples ?? [];
  }

  countByClass(examples) {
    const counts = this.classSizes.map(() => 0);
    for (const { classIndex } of examples) counts[classIndex] += 1;
    return counts;
  }

  /** For each class, the mean TF-IDF cosine between `features` and its nearest examples. */
  scoreSimilarity(features) {
    const products = new Map();
    let squaredLength = 0;
    features.forEach((kind, name) => {
      const examples = this.findExamples(name);
      const squaredWeight = this.computeSquaredWeight(kind, examples.length);
      squaredLength += squaredWeight;
      for (const example of examples) {
        products.set(example, (products.get(example) ?? 0) + squaredWeight);
      }
    });
    const nearestByClass = this.classSizes.map(() => new Array(NEIGHBOR_COUNT).fill(0));
    products.forEach((product, example) => {
      const cosine = product / Math.sqrt(squaredLength * example.squaredLength);
      const nearest = nearestByClass[example.classIndex];
      if (cosine <= nearest[0]) return;
      nearest[0] = cosine;
      nearest.sort((a, b) => a - b);
    });
    return nearestByClass.map((nearest) => nearest.reduce((a, b) => a + b) / NEIGHBOR_COUNT);
  }

  /** For each class, the naive Bayes log-likelihood of the known `features`, scaled by their length. */
  scoreLikelihood(features) {
    const scores = this.classSizes.map(() => 0);
    let squaredLength = 0;
    features.forEach((kind, name) => {
      const examples = this.findExamples(name);
      if (examples.length === 0) return;
      squaredLength += kind.similarity ** 2;
      const overallRate = (examples.length + FEATURE_SMOOTHING) / this.examples.length;
      const counts = this.countByClass(examples);
      this.classSizes.forEach((size, index) => {
        const rate = (counts[index] + CLASS_SMOOTHING * overallRate) / (size + CLASS_SMOOTHING);
        scores[index] += kind.likelihood * Math.log(rate);
      });
    });
    return scores.map((score) => score / Math.sqrt(squaredLength || 1));
  }
}
