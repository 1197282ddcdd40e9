import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../ui';
import type { Editor } from './useEditor';

/** Speaks the first problem to a screen reader, and says on leaving that unsaved changes are kept. */
export function useEditorAnnouncements({ myGame, problems }: Editor): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = Boolean(myGame?.workingCopy);
  const problemMessage = problems[0]?.message;

  useEffect(() => {
    if (problemMessage === undefined) return;
    AccessibilityInfo.announceForAccessibility(problemMessage);
  }, [problemMessage]);

  // The event follows the header's button, Android's back button and the iOS swipe alike.
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    return navigation.addListener('beforeRemove', () => {
      showToast({ message: t('editor.keptToast') });
    });
  }, [navigation, hasUnsavedChanges, t]);
}
