const Sequencer = require('@jest/test-sequencer').default;

function isScreenTest(test) {
  return test.context.config.displayName.name === 'screens';
}

/**
 * Runs one screen test first and the other screen tests last. On a cold cache, one worker then
 * transforms React Native while the others run the logic tests, and no worker repeats that work.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const logicTests = sortedTests.filter(test => !isScreenTest(test));
    return [...screenTests.slice(0, 1), ...logicTests, ...screenTests.slice(1)];
  }
};
