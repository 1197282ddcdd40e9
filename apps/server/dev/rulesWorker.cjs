// Loads the worker's TypeScript source in a worker thread, which has no build in development.
require('tsx/cjs');

exports.findRefusal = require('../src/customGames/rulesWorker.ts').findRefusal;
