import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Modal, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { showToast, ToastHost } from './Toast';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const PORTRAIT = Dimensions.get('window');
const LANDSCAPE = { ...PORTRAIT, width: PORTRAIT.height, height: PORTRAIT.width };
const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 181, width: 844, height: 209 } };

function renderSheet({ onClose = jest.fn(), children = <TextField label="Name" /> } = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Sheet isVisible title="Profile" onClose={onClose}>
        {children}
      </Sheet>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
}

const getModal = () => screen.UNSAFE_getByType(Modal);
const showKeyboard = () =>
  act(async () => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));

beforeEach(() => {
  Dimensions.set({ window: PORTRAIT });
  DeviceEventEmitter.emit('keyboardDidHide');
});

test('the back button closes a sheet', () => {
  const onClose = jest.fn();
  renderSheet({ onClose });

  fireEvent(getModal(), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the back button closes only the dialog above a sheet', () => {
  const closedLayers = [];
  renderSheet({
    onClose: () => closedLayers.push('sheet'),
    children: (
      <ConfirmDialog
        isVisible
        confirmLabel="Discard"
        onCancel={() => closedLayers.push('dialog')}
      />
    ),
  });

  fireEvent(getModal(), 'requestClose');

  expect(closedLayers).toEqual(['dialog']);
});

test('keeps the title while the keyboard is open in portrait', async () => {
  renderSheet();

  await showKeyboard();

  expect(screen.getByText('Profile')).toBeVisible();
});

test('hides the title while the keyboard is open in landscape', async () => {
  Dimensions.set({ window: LANDSCAPE });
  renderSheet();

  await showKeyboard();

  expect(screen.queryByText('Profile')).toBeNull();
});

test('centres the focused field when the keyboard resizes the content', () => {
  renderSheet();
  const target = { measureLayout: (_content, onMeasure) => onMeasure(0, 500, 300, 40) };
  fireEvent(screen.getByText('Name'), 'focus', { target, stopPropagation: jest.fn() });
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 420, animated: false });
});

test('shows a toast inside the modal of an open sheet', async () => {
  renderSheet();

  await act(async () => showToast({ message: 'Code copied' }));

  expect(within(getModal()).getByText('Code copied')).toBeVisible();
});

test('announces a toast to screen readers', async () => {
  renderSheet();

  await act(async () => showToast({ message: 'Invite sent' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Invite sent');
});
