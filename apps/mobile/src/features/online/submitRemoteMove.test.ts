import { ApiError } from '../../api/apiError';
import { submitRemoteMove } from './submitRemoteMove';

const request = { moveId: 'move', promptId: 7, move: { action: 'play', cards: ['9H'] } };

async function submitMove(sendMove) {
  jest.useFakeTimers();
  const rejection = submitRemoteMove({ sendMove }, request);
  await jest.runAllTimersAsync();
  return rejection;
}

test('repeats a move that got no response with the same moveId', async () => {
  const sendMove = jest.fn().mockRejectedValueOnce(new ApiError('offline'));

  await submitMove(sendMove);

  expect(sendMove.mock.calls.map(([{ moveId }]) => moveId)).toEqual(['move', 'move']);
});

test.each([
  ['offline', {}, { code: 'noConnection' }],
  ['stalePrompt', {}, { code: 'tooLate' }],
  ['illegalMove', { reason: { code: 'follow', suit: 'S' } }, { code: 'follow', suit: 'S' }],
])('turns the error %s into a rejection', async (code, params, expectedRejection) => {
  const sendMove = jest.fn().mockRejectedValue(new ApiError(code, params));

  expect(await submitMove(sendMove)).toEqual(expectedRejection);
});
