import type { GameDecision } from '@card-table/protocol';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonProps, useWindowLayout } from '../../ui';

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
  pendingDecision: GameDecision | null;
  onPress: (decision: Decision) => void;
}

export function DecisionButtons<Decision extends GameDecision>(
  props: DecisionButtonsProps<Decision>,
): ReactNode {
  const { decisions, name, pendingDecision, size, onPress } = props;
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();

  function getTexts(decision: GameDecision): Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
    return {
      label: t(`moderation.decisions.${decision}.label`),
      accessibilityLabel: t(`moderation.decisions.${decision}.accessibilityLabel`, { name }),
    };
  }

  return (
    <ButtonRow>
      {decisions.map((decision) => (
        <Button
          key={decision}
          variant={BUTTON_STYLES[decision].variant}
          icon={isNarrow ? undefined : BUTTON_STYLES[decision].icon}
          {...getTexts(decision)}
          size={size}
          isLoading={decision === pendingDecision}
          isDisabled={pendingDecision !== null && decision !== pendingDecision}
          onPress={() => onPress(decision)}
        />
      ))}
    </ButtonRow>
  );
}
