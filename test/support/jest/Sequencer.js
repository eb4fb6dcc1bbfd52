const path = require('node:path');
const {default: DefaultSequencer} = require('@jest/test-sequencer');

const PROJECT_ORDER = ['logic', 'ios', 'android'];

function getRank(test) {
  const projectName = test.context.config.displayName.name;
  const isWarmUp =
    projectName === 'ios' && path.basename(test.path) === 'App.test.js';
  return isWarmUp ? -1 : PROJECT_ORDER.indexOf(projectName);
}

// Workers that need a module at the same time each compile it. So one compiles
// the whole app while the others run logic tests, and Android follows iOS.
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => getRank(a) - getRank(b));
  }
};
