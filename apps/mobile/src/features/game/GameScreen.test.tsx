import { getGame } from '@card-table/engine';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions } from 'react-native';

import {
  createDraftStorage,
  createTestRecordStorage,
  createUnsentDraft,
} from '../../../test/myGames';
import { renderApp } from '../../../test/renderApp';
import { createStoredValue, findSoloMatch, SOLO_STORAGE_KEY } from '../../../test/soloMatch';
import { getSoloMatch } from '../../../test/tableDriver';
import { createMemoryStorage } from '../../../test/testServices';

test.each([
  ['Overview', 'Dealing and passing three cards'],
  ['Rules', 'Shooting the moon'],
  ['Tips', /^Pass away a short suit/],
])('the %s tab shows its text', async (tabName, expectedText) => {
  await renderApp({ initialUrl: '/games/hearts' });

  fireEvent.press(await screen.findByRole('tab', { name: tabName }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the selected tab when the phone rotates and rotates back', async () => {
  const portrait = Dimensions.get('window');
  const landscape = { ...portrait, width: portrait.height, height: portrait.width };
  await renderApp({ initialUrl: '/games/hearts' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Rules' }));

  act(() => Dimensions.set({ window: landscape }));
  act(() => Dimensions.set({ window: portrait }));

  expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
});

test.each([
  ['Create table', '/games/war/create'],
  ['Play solo', '/games/war/solo'],
  ['Back', '/'],
])('%s leads to %s', async (buttonName, expectedPathname) => {
  const app = await renderApp({ initialUrl: '/games/war' });

  fireEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(app.getPathname()).toBe(expectedPathname);
});

test.each(['/games/chess', '/games/constructor/create', '/unknown'])(
  'the link %s shows the not-found screen',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  },
);

describe('Customize (acceptance check 9)', () => {
  async function openEditorStep(stepName) {
    const app = await renderApp({ initialUrl: '/games/hearts' });
    fireEvent.press(await screen.findByLabelText('Customize'));
    fireEvent.press(await screen.findByLabelText(stepName));
    return app;
  }

  async function enterExcessiveDealSize() {
    const app = await openEditorStep('Deal');
    fireEvent.changeText(screen.getByLabelText('Most players'), '6');
    fireEvent.press(screen.getByLabelText('Deal the whole deck'));
    fireEvent.changeText(screen.getByLabelText('Cards each'), '10');
    return app;
  }

  test('a deal size that exceeds the deck shows the numbers beside the field', async () => {
    await enterExcessiveDealSize();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      '6 players × 10 cards needs 60; this deck has 52',
    );
  });

  test('a deal size that exceeds the deck blocks saving', async () => {
    const app = await enterExcessiveDealSize();

    fireEvent.press(screen.getByLabelText('Save draft'));
    await screen.findByText('Fix 1 problem before you save.');
    await app.relaunch('/my-games');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });

  test('invalid work is kept through a force-quit', async () => {
    const app = await enterExcessiveDealSize();
    await screen.findByRole('alert');

    await app.relaunch('/editor?base=hearts&step=deal');

    expect(await screen.findByLabelText('Cards each')).toHaveDisplayValue('10');
  });

  test("the system's back action says that the work is kept", async () => {
    await enterExcessiveDealSize();

    act(() => router.back());

    expect(await screen.findByText('Your changes are kept in My games.')).toBeOnTheScreen();
  });

  test('a screen reader announces a problem', async () => {
    await openEditorStep('Name');

    fireEvent.changeText(screen.getByDisplayValue('My Hearts'), 'Hi');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use at least 3 characters.',
    );
  });

  test('Submit is enabled after a finished test match', async () => {
    const rules = { baseGameId: 'briscola', options: {}, overrides: { cardValues: { 7: 20 } } };
    const draftStorage = createDraftStorage(createUnsentDraft('draft', { rules }));
    const storage = createMemoryStorage({ ...draftStorage, ...createTestRecordStorage(rules) });

    await renderApp({ initialUrl: '/editor?id=draft&step=finish', storage });

    expect(await screen.findByLabelText('Submit for review')).toBeEnabled();
  });

  test('Submit is disabled before a test match', async () => {
    await openEditorStep('Finish');

    expect(await screen.findByLabelText('Submit for review')).toBeDisabled();
  });
});

describe('the page of a draft', () => {
  const RULES = { baseGameId: 'briscola', options: {}, overrides: { cardValues: { 7: 20 } } };

  function openDraft(rules, extraStorage = {}) {
    const draftStorage = createDraftStorage(createUnsentDraft('draft', { rules }));
    const storage = createMemoryStorage({ ...draftStorage, ...extraStorage });
    return renderApp({ initialUrl: '/custom/draft', storage });
  }

  async function pressLabels(...labels) {
    for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
  }

  test('starts a solo match by its own rules', async () => {
    await openDraft(RULES);

    await pressLabels('Play solo', 'Deal the cards');

    expect(getSoloMatch().config.rules.cardValues).toMatchObject({ 7: 20 });
  });

  test('leads to a test match that leaves the saved solo match alone', async () => {
    const saved = findSoloMatch(getGame('hearts'), () => true);
    await openDraft(RULES, { [SOLO_STORAGE_KEY]: createStoredValue(saved) });

    await pressLabels('Edit', 'Finish', 'Test against bots');
    await screen.findByLabelText('Menu');

    expect(getSoloMatch()).toEqual(saved.match);
  });

  test('asks for a newer app when the rules have an unknown setting', async () => {
    await openDraft({ ...RULES, overrides: { wildRank: '2' } });

    expect(await screen.findByText('This game needs a newer app')).toBeOnTheScreen();
  });
});
