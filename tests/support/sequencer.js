const DefaultSequencer = require('@jest/test-sequencer').default;

function opensEveryService(test) {
  return test.path.endsWith('every-service.test.tsx');
}

/**
 * Starts with every-service.test.tsx, which fills one platform's Babel cache in each worker.
 * In the default order, all workers would transform the same iOS files at the same time.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const otherTests = tests.filter((test) => !opensEveryService(test));
    return [...tests.filter(opensEveryService), ...super.sort(otherTests)];
  }
};
