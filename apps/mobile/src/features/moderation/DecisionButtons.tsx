import type { GameDecision } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, type ButtonProps } from '../../ui';

const BUTTON_STYLES = {
  approve: { icon: Check, variant: 'primary' },
  reject: { icon: X, variant: 'danger' },
  hide: { icon: EyeOff, variant: 'danger' },
  dismiss: { icon: Check, variant: 'secondary' },
  restore: { icon: RotateCcw, variant: 'secondary' },
} as const;

interface DecisionButtonsProps<Decision> extends Pick<ButtonProps, 'size'> {
  decisions: readonly Decision[];
  /** Of the game or the player. */
  name: string;
  pendingDecision: Decision | null;
  onPress: (decision: Decision) => void;
}

export function DecisionButtons<Decision extends GameDecision>(
  props: DecisionButtonsProps<Decision>,
): ReactNode {
  const { decisions, name, pendingDecision, size, onPress } = props;
  const { t } = useTranslation();

  function getTexts(decision: GameDecision): Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
    return {
      label: t(`moderation.decisions.${decision}.label`),
      accessibilityLabel: t(`moderation.decisions.${decision}.accessibilityLabel`, { name }),
    };
  }

  return (
    <View style={styles.row}>
      {decisions.map((decision) => (
        <Button
          key={decision}
          {...BUTTON_STYLES[decision]}
          {...getTexts(decision)}
          size={size}
          isLoading={decision === pendingDecision}
          isDisabled={pendingDecision !== null && decision !== pendingDecision}
          style={styles.button}
          onPress={() => onPress(decision)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
