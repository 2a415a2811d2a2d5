const {default: Sequencer} = require('@jest/test-sequencer');

/**
 * While one file for each platform transforms the app, the other workers run
 * the slow Node tests, so that none transforms the same modules again. The
 * screens follow, and short files fill the end.
 */
const PATH_PATTERNS = [
  /test[\\/]acceptance[\\/]/,
  /test[\\/](services|repository)[\\/]/,
  /test[\\/]screens[\\/]/,
  /./,
];

function getRank({path}) {
  return PATH_PATTERNS.findIndex(pattern => pattern.test(path));
}

/**
 * Without timings from an earlier run, Jest starts the largest files first. The
 * slowest are the tiny `index.test.ts` files, which would leave cores idle.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => getRank(a) - getRank(b));
  }
};
