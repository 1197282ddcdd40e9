import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, radii, sizes, spacing, useWindowLayout } from '../../ui';
import { STEP_IDS, type StepId } from './editorSteps';

interface StepButtonsProps {
  stepId: StepId;
  onShowStep: (stepId: StepId) => void;
}

export function StepButtons({ stepId, onShowStep }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const previousId = STEP_IDS[STEP_IDS.indexOf(stepId) - 1];
  const nextId = STEP_IDS[STEP_IDS.indexOf(stepId) + 1];

  return (
    <View style={styles.row}>
      {previousId && (
        <IconButton
          icon={ArrowLeft}
          accessibilityLabel={t('editor.previous')}
          onPress={() => onShowStep(previousId)}
          style={!isShort && styles.previous}
        />
      )}
      {nextId && (
        <Button
          label={t('editor.next', { step: t(`editor.steps.${nextId}.tab`) })}
          size={isShort ? 'small' : 'regular'}
          onPress={() => onShowStep(nextId)}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  previous: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.button },
  next: { flex: 1 },
});
