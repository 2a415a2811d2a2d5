const {default: Sequencer} = require('@jest/test-sequencer');

/**
 * The first files belong to different projects, so that the workers do not
 * transform the same modules at once. The slow files follow.
 */
const PATH_PATTERNS = [
  /test[\\/](acceptance|services)[\\/]/,
  /test[\\/]screens[\\/]/,
  /index\.test\.ts$/,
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
