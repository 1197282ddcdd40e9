import { act, renderHook } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { mockAppState } from '../../../test/appState';
import { settings } from '../../state/settings';
import { useBackgroundMusic } from './useBackgroundMusic';

const setAppState = mockAppState();

const flushPromises = () => act(() => new Promise(setImmediate));

async function renderMusic(isMusicOn) {
  createAudioPlayer.mockClear();
  settings.music = isMusicOn;
  renderHook(useBackgroundMusic);
  await flushPromises();
  return createAudioPlayer.mock.results[0]?.value;
}

test('with the setting off, no player is created', async () => {
  await renderMusic(false);

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('with the setting on, the music plays in a loop', async () => {
  expect(await renderMusic(true)).toMatchObject({ playing: true, loop: true });
});

test('turning the setting off stops the music', async () => {
  const player = await renderMusic(true);

  settings.music = false;
  await flushPromises();

  expect(player.playing).toBe(false);
});

test.each([
  [['background'], false],
  [['inactive'], true],
  [['background', 'active'], true],
])('after the app states %j, playing is %s', async (appStates, expected) => {
  const player = await renderMusic(true);

  for (const appState of appStates) {
    setAppState(appState);
    await flushPromises();
  }

  expect(player.playing).toBe(expected);
});
