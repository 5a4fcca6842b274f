const { default: Sequencer } = require('@jest/test-sequencer');

function getRank({ path }) {
  // It loads the whole app, which fills the transform cache before several workers need it at once.
  if (path.endsWith('/mobile/test/screens.test.js')) return 0;
  // The API's batches take longest, so one that started last would leave the other workers idle.
  return path.includes('/backend/') ? 1 : 2;
}

module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
  }
};
