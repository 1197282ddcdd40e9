// Loads the worker's TypeScript source in a worker thread, which has no build in development.
require('tsx/cjs');

exports.searchMove = require('../src/bots/botWorker.ts').searchMove;
