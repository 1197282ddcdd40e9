import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test.each([
  ['Overview', 'Dealing and passing three cards'],
  ['Rules', 'Shooting the moon'],
  ['Tips', /^Pass away a short suit/],
])('the %s tab shows its text', async (tabName, expectedText) => {
  await renderApp({ initialUrl: '/games/hearts' });

  fireEvent.press(await screen.findByRole('tab', { name: tabName }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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

  test('Submit is disabled before a test match', async () => {
    await openEditorStep('Finish');

    expect(await screen.findByLabelText('Submit for review')).toBeDisabled();
  });
});
