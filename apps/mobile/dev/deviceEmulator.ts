import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';

export interface DeviceEmulator {
  setFontScale: (fontScale: number) => void;
  setKeyboardVisible: (isVisible: boolean) => void;
}

/** Stands in for the system font scale and the keyboard, which are constants in a browser. */
export function createDeviceEmulator(): DeviceEmulator {
  let currentFontScale = 1;
  let isKeyboardVisible = false;

  // This listener precedes the app's, which receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
  Keyboard.isVisible = () => isKeyboardVisible;
  Keyboard.addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);

  return {
    setFontScale: (fontScale) => {
      if (fontScale === currentFontScale) return;
      currentFontScale = fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
    setKeyboardVisible: (isVisible) => {
      if (isVisible === isKeyboardVisible) return;
      isKeyboardVisible = isVisible;
      DeviceEventEmitter.emit(isVisible ? 'keyboardDidShow' : 'keyboardDidHide');
    },
  };
}
