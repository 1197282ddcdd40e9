import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalToastHost } from './Toast';
import { colors, spacing } from './tokens';

interface LayerProps {
  position: 'center' | 'flex-end';
  onClose?: () => void;
  children: ReactNode;
}

/** Adds or updates the layer `id` in the enclosing modal; null removes it. */
type SetLayer = (id: string, layer: LayerProps | null) => void;

const SetLayerContext = createContext<SetLayer | null>(null);

function Layer({
  position,
  onClose,
  children,
  isCovered,
}: LayerProps & { isCovered: boolean }): ReactNode {
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      style={[styles.layer, { justifyContent: position, paddingTop }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      {children}
    </KeyboardAvoidingView>
  );
}

function ModalOverlay({ isVisible, ...baseLayer }: LayerProps & { isVisible: boolean }): ReactNode {
  // A native modal would cover the screen that a link or a notification opens above its own.
  const isScreenFocused = useIsFocused();
  const [nestedLayers, setNestedLayers] = useState(new Map<string, LayerProps>());
  const setLayer = useCallback<SetLayer>((id, layer) => {
    setNestedLayers((previous) => {
      const next = new Map(previous);
      if (layer) next.set(id, layer);
      else next.delete(id);
      return next;
    });
  }, []);
  const layers: [string, LayerProps][] = [['base', baseLayer], ...nestedLayers];

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => layers.at(-1)?.[1].onClose?.()}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SetLayerContext value={setLayer}>
          {layers.map(([id, layer], index) => (
            <Layer key={id} {...layer} isCovered={index < layers.length - 1} />
          ))}
        </SetLayerContext>
        {isVisible && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedOverlay({
  setLayer,
  position,
  onClose,
  children,
}: LayerProps & { setLayer: SetLayer }): null {
  const id = useId();
  useLayoutEffect(
    () => setLayer(id, { position, onClose, children }),
    [setLayer, id, position, onClose, children],
  );
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}

/**
 * A modal over a dimmed screen. A tap outside or the Android back button calls `onClose`.
 * An overlay within another becomes a layer of the same native modal: when two nested modals
 * close together, iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export function Overlay({ isVisible, ...layer }: LayerProps & { isVisible: boolean }): ReactNode {
  const setLayer = use(SetLayerContext);
  if (setLayer === null) return <ModalOverlay isVisible={isVisible} {...layer} />;
  return isVisible && <NestedOverlay setLayer={setLayer} {...layer} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', backgroundColor: colors.scrim },
});
