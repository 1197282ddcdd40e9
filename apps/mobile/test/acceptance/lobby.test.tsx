import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import * as Clipboard from 'expo-clipboard';
import * as KeepAwake from 'expo-keep-awake';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal, Platform, Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import QRCode from 'react-native-qrcode-svg';

import { profile, updateProfile } from '../../src/state';
import { OnlineFixture, pressButton } from '../onlineFixture';
import { renderApp } from '../renderApp';

const server = new OnlineFixture();

async function createTableInApp(gameId) {
  const app = await server.launchApp(`/games/${gameId}`);
  await pressButton('Create table');
  await pressButton('Open table');
  const codeImage = await screen.findByRole('img', { name: /^Table code/ });
  return { app, code: codeImage.props.accessibilityLabel.replace(/Table code| /g, '') };
}

async function joinLucasTable(gameId) {
  const { host, code } = await server.hostTable({ gameId });
  const app = await server.launchApp(`/join/${code}`);
  await screen.findByText('Luca');
  return { app, host };
}

async function typeCode(text) {
  await userEvent.type(await screen.findByLabelText('Table code'), text, { skipBlur: true });
}

async function openScanner(granted) {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });
  await server.launchApp('/join');
  await pressButton('Scan QR code');
}

async function scanQrCode(data) {
  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { nativeEvent: { type: 'qr', data } });
}

describe('acceptance check 1: a guest on a fresh install creates a War table', () => {
  test('shows a six-character code and 1 of 2 seats', async () => {
    const { code } = await createTableInApp('war');

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(screen.getByText('1 of 2 seats')).toBeOnTheScreen();
  });

  test('shows a QR code of the join link', async () => {
    const { code } = await createTableInApp('war');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
      `https://cardtable.example/join/${code}`,
    );
  });

  test('shares the join link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { code } = await createTableInApp('war');

    await pressButton('Share link');

    expect(share).toHaveBeenCalledWith({
      message: `Join my War table on Card Table with the code ${code}: https://cardtable.example/join/${code}`,
    });
  });
});

test('acceptance check 2: a code typed in lowercase joins the same lobby', async () => {
  const { host, code } = await server.hostTable({ gameId: 'war' });
  const app = await server.launchApp('/join');

  await typeCode(code.toLowerCase());

  expect(await screen.findByText('2 of 2 seats')).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/tables/${host.tableId}`);
});

describe('Join', () => {
  test('joins with a pasted share message', async () => {
    const { code } = await server.hostTable({ gameId: 'war' });
    const message = `Join my War table: https://cardtable.example/join/${code}`;
    jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(message);
    await server.launchApp('/join');

    await pressButton('Paste');

    expect(await screen.findByText('2 of 2 seats')).toBeOnTheScreen();
  });

  test('joins with a scanned QR code', async () => {
    const { code } = await server.hostTable({ gameId: 'war' });
    await openScanner(true);

    await scanQrCode(`https://cardtable.example/join/${code}`);

    expect(await screen.findByText('2 of 2 seats')).toBeOnTheScreen();
  });

  test('returns from the scanner to the code field', async () => {
    await openScanner(true);
    await screen.findByTestId('camera');

    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await pressButton('Close');

    expect(await screen.findByLabelText('Table code')).toBeOnTheScreen();
  });

  test('keeps scanning after a QR code that names no table', async () => {
    await openScanner(true);

    await scanQrCode('WIFI:S:Home;;');

    expect(screen.getByText('That is not a Card Table code.')).toBeOnTheScreen();
  });

  test('zooms the camera in on a pinch', async () => {
    await openScanner(true);
    await screen.findByTestId('camera');

    act(() =>
      fireGestureHandler(getByGestureTestId('scanner-pinch'), [{ scale: 1 }, { scale: 4 }]),
    );

    expect(screen.UNSAFE_getByType(CameraView).props.zoom).toBeCloseTo(0.3);
  });

  test('shows the code field and points to Settings when the camera is denied', async () => {
    await openScanner(false);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Table code')).toBeOnTheScreen();
  });

  test.each([
    ['ZZZZZ9', /^Table not found/],
    ['K7QM0X', 'Table codes never contain 0, O, 1 or I.'],
  ])('explains why the code %s fails', async (code, expectedMessage) => {
    await server.launchApp('/join');

    await typeCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says that a table is full', async () => {
    const { code } = await server.hostTable({ gameId: 'war' });
    await server.joinTable(code);

    await server.launchApp(`/join/${code}`);

    expect(await screen.findByText(/^This table is full/)).toBeOnTheScreen();
  });

  test('says that there is no connection', async () => {
    await renderApp({ initialUrl: '/join/K7QM2X' });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('Lobby', () => {
  test('shows a player who joins', async () => {
    const { code } = await createTableInApp('hearts');

    await server.joinTable(code);

    expect(await screen.findByText('Ines')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const activateKeepAwake = jest.spyOn(KeepAwake, 'activateKeepAwakeAsync');

    await joinLucasTable('war');

    expect(activateKeepAwake).toHaveBeenCalled();
  });

  test('does not reopen the sheet of a player who leaves and joins again', async () => {
    const { code } = await createTableInApp('war');
    const guest = await server.joinTable(code);
    await pressButton('Options for Ines');
    await guest.post('leave');
    await screen.findByText('1 of 2 seats');

    await guest.join(code);

    await screen.findByText('2 of 2 seats');
    expect(screen.queryByRole('heading', { name: 'Ines' })).toBeNull();
  });

  test('hides its sheet while a link opens another screen', async () => {
    await createTableInApp('war');
    await pressButton('Table settings');

    act(() => router.navigate('/inbox'));

    const modals = screen.UNSAFE_getAllByType(Modal);
    expect(modals.filter((modal) => modal.props.visible)).toHaveLength(0);
  });

  test('keeps Start disabled below the minimum of the game', async () => {
    await createTableInApp('hearts');

    expect(screen.getByRole('button', { name: 'Start game' })).toBeDisabled();
  });

  test('lets the host change the level of a bot', async () => {
    await createTableInApp('war');
    await pressButton('Add bot');
    await pressButton('Options for Bot Ben · Easy');

    await userEvent.press(screen.getByRole('radio', { name: 'Hard' }));

    expect(await screen.findByRole('heading', { name: 'Bot Ben · Hard' })).toBeOnTheScreen();
  });

  test('lets the host swap two seats', async () => {
    const { code } = await createTableInApp('war');
    await server.joinTable(code);
    await pressButton('Options for Ines');

    await pressButton(/, Seat 1$/);

    expect(await screen.findByText('Host · Seat 2')).toBeOnTheScreen();
  });

  test('lets the host turn the timer off', async () => {
    await createTableInApp('war');
    await pressButton('Table settings');

    await userEvent.press(screen.getByRole('radio', { name: 'Off' }));

    await pressButton('Close');
    expect(await screen.findByText('50 battles · No timer')).toBeOnTheScreen();
  });

  test('shows the house rules to a player who joins', async () => {
    const { code } = await server.hostTable({ gameId: 'hearts', houseRules: { noPassing: true } });

    await server.launchApp(`/join/${code}`);

    expect(await screen.findByText('No passing')).toBeOnTheScreen();
  });

  test('tells the server that the player is ready', async () => {
    const { host } = await joinLucasTable('war');

    await pressButton('I’m ready');

    await screen.findByText('Waiting for Luca to start');
    expect((await host.getState()).table.seats[1].isReady).toBe(true);
  });

  test('shows a changed name to the table', async () => {
    await joinLucasTable('war');

    updateProfile({ displayName: 'Camille' });

    expect(await screen.findByText('Camille (you)')).toBeOnTheScreen();
  });

  test('reverts a name that the word filter refuses', async () => {
    await joinLucasTable('war');
    const acceptedName = profile.displayName;

    updateProfile({ displayName: 'Shit Happens' });

    await screen.findByText(/^That name cannot be used online/);
    expect(profile.displayName).toBe(acceptedName);
  });

  test('gives the host controls to the player when the host leaves', async () => {
    const { host } = await joinLucasTable('war');

    await host.post('leave');

    expect(await screen.findByRole('button', { name: 'Start game' })).toBeOnTheScreen();
  });

  test('tells a player that the host removed them', async () => {
    const { host } = await joinLucasTable('war');

    await host.request('DELETE', `/tables/${host.tableId}/seats/1`);

    expect(await screen.findByText('You were removed')).toBeOnTheScreen();
  });

  test('frees the seat of a player who confirms leaving', async () => {
    const { host } = await joinLucasTable('war');

    await pressButton('Leave table');
    await pressButton('Leave');

    await waitFor(async () => expect((await host.getState()).table.seats[1].player).toBeNull());
  });
});
