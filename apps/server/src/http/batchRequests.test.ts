import { setImmediate as finishIteration } from 'node:timers/promises';
import { batchRequests } from './batchRequests';

test('runs each stage for all requests of an iteration before the next stage', async () => {
  const stages = [];
  const handleRequest = batchRequests(async (request) => {
    stages.push(`read ${request}`);
    await Promise.resolve();
    stages.push(`reply ${request}`);
  });

  handleRequest('first');
  await Promise.resolve();
  handleRequest('second');
  await finishIteration();

  expect(stages).toEqual(['read first', 'read second', 'reply first', 'reply second']);
});
