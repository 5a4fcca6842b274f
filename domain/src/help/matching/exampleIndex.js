const NEIGHBOR_COUNT = 3;
// Pseudo-counts, so that a feature seen once or twice isn't taken as proof.
const CLASS_SMOOTHING = 4;
const FEATURE_SMOOTHING = 6;
const IDF_SMOOTHING = 5;

const normalizeWeights = (entries, length) =>
  entries.map(({ name, weight }) => ({ feature: name, value: weight / length }));

export const buildExampleVector = ({ postings, squaredLength }) =>
  normalizeWeights(postings, Math.sqrt(squaredLength));

/** The mean cosine of the nearest few of `neighbors`. */
export function scoreSimilarity(neighbors) {
  const nearest = new Array(NEIGHBOR_COUNT).fill(0);
  for (const { cosine } of neighbors) {
    if (cosine <= nearest[0]) continue;
    nearest[0] = cosine;
    nearest.sort((a, b) => a - b);
  }
  return nearest.reduce((a, b) => a + b) / NEIGHBOR_COUNT;
}

/** An inverted index of example questions, each of one class. */
export class ExampleIndex {
  constructor(classCount) {
    this.classSizes = new Array(classCount).fill(0);
    this.examples = [];
    this.postingsByFeature = new Map();
  }

  addExample(features, classIndex) {
    const example = { classIndex, postings: [], squaredLength: 0 };
    this.examples.push(example);
    this.classSizes[classIndex] += 1;
    features.forEach((kind, name) => {
      let posting = this.postingsByFeature.get(name);
      if (!posting) {
        posting = { name, kind, examples: [], weight: 0 };
        this.postingsByFeature.set(name, posting);
      }
      posting.examples.push(example);
      example.postings.push(posting);
    });
  }

  computeWeight(kind, exampleCount) {
    return kind.similarity * Math.log(this.examples.length / (exampleCount + IDF_SMOOTHING));
  }

  /** Run once, after the last `addExample`. Yields after each frequent feature. */
  *measureExamples() {
    for (const posting of this.postingsByFeature.values()) {
      const { kind, examples } = posting;
      posting.weight = this.computeWeight(kind, examples.length);
      const squaredWeight = posting.weight ** 2;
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

  /** The TF-IDF unit vector of a question's `features`, as a list of `{ feature, value }`. */
  buildVector(features) {
    const entries = [...features].map(([name, kind]) => ({
      name,
      weight: this.computeWeight(kind, this.findExamples(name).length),
    }));
    return normalizeWeights(entries, Math.hypot(...entries.map(({ weight }) => weight)));
  }

  /** For each class, its examples that share a feature with `vector`, as `{ example, cosine }`. */
  findNeighbors(vector) {
    const products = new Map();
    for (const { feature, value } of vector) {
      const { examples = [], weight } = this.postingsByFeature.get(feature) ?? {};
      for (const example of examples) {
        products.set(example, (products.get(example) ?? 0) + value * weight);
      }
    }
    const neighborsByClass = this.classSizes.map(() => []);
    products.forEach((product, example) => {
      const cosine = product / Math.sqrt(example.squaredLength);
      neighborsByClass[example.classIndex].push({ example, cosine });
    });
    return neighborsByClass;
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
