import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from './tokens';

interface OverlayProps {
  isVisible: boolean;
  position: 'center' | 'flex-end';
  onClose?: () => void;
  children: ReactNode;
}

/** A modal over a dimmed screen. A tap outside or the Android back button calls `onClose`. */
export function Overlay({ isVisible, position, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, spacing.md);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose?.()}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: position, paddingTop }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
});
