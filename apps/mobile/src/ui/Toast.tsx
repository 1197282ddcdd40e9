import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { proxy, useSnapshot } from 'valtio';

import { Button } from './Button';
import { Text } from './Text';
import { colors, radii, shadows, sizes, spacing } from './tokens';
import { useWindowLayout } from './useWindowLayout';

const TOAST_DURATION_MS = 4000;

const TONES = {
  neutral: { Icon: Info, color: colors.accent },
  success: { Icon: CircleCheck, color: colors.success },
  danger: { Icon: CircleAlert, color: colors.danger },
};

interface Toast {
  message: string;
  tone?: keyof typeof TONES;
  durationMs?: number;
  action?: { label: string; onPress: () => void };
}

const toastState = proxy<{ toast: Toast | null }>({ toast: null });
const openModals = proxy<{ ids: string[] }>({ ids: [] });

function useTopModalId(): string | undefined {
  return useSnapshot(openModals, { sync: true }).ids.at(-1);
}

/** Shows a brief message above every screen, replacing the previous one. */
export function showToast(toast: Toast): void {
  toastState.toast = toast;
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  toastState.toast = null;
}

export function ToastHost(): ReactNode {
  const { toast } = useSnapshot(toastState);
  const topModalId = useTopModalId();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.durationMs ?? TOAST_DURATION_MS);
    return () => {
      clearTimeout(timeout);
    };
  }, [toast]);

  return toast && topModalId === undefined && <ToastView {...toast} />;
}

/** Shows the toast in the top native modal, which covers `ToastHost`. */
export function ModalToastHost(): ReactNode {
  const { toast } = useSnapshot(toastState);
  const topModalId = useTopModalId();
  const modalId = useId();

  useEffect(() => {
    openModals.ids.push(modalId);
    return () => {
      openModals.ids = openModals.ids.filter((id) => id !== modalId);
    };
  }, [modalId]);

  return toast && topModalId === modalId && <ToastView {...toast} />;
}

function ToastView({ message, tone = 'neutral', action }: Toast): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideMargin } = useWindowLayout(sizes.columnWidth);
  const { Icon, color } = TONES[tone];

  return (
    <View
      style={[
        styles.host,
        { top: Math.max(insets.top, spacing.md), left: sideMargin, right: sideMargin },
      ]}
    >
      <Animated.View entering={FadeIn} style={[styles.toast, !action && styles.inert]}>
        <Icon size={sizes.icon} color={color} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            size="small"
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  action: { maxWidth: 110, paddingHorizontal: 0 },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
