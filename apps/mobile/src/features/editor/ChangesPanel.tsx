import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import { Button, ConfirmDialog, Panel, Sheet, useWindowLayout } from '../../ui';
import { describeDifferences } from '../game/describeDifferences';
import { RuleDifferences } from '../game/RuleDifferences';
import { discardWorkingCopy } from '../myGames/libraryActions';
import { formatNumber } from '../table/text/formatMessage';
import type { Editor } from './useEditor';

function DiscardButton({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!editor.myGame?.workingCopy) return null;

  function discardChanges(): void {
    setIsConfirming(false);
    discardWorkingCopy(editor.id);
  }

  return (
    <>
      <Button
        label={t('editor.discard.action')}
        variant="ghost"
        size="small"
        icon={Undo}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ChangesPanel({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('editor.preview.changesTitle', { base: getGameText(editor.game.id).name })}>
      <RuleDifferences customRules={editor.content.rules} />
      <DiscardButton editor={editor} />
    </Panel>
  );
}

/** Counts the changes from the base game, and lists them in a sheet. */
export function ChangesButton({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const count = describeDifferences(t, editor.content.rules).length;
  const countLabel = t('editor.preview.changeCount', { count });

  return (
    <>
      <Button
        label={isNarrow ? formatNumber(count) : countLabel}
        accessibilityLabel={countLabel}
        icon={isNarrow ? ListChecks : undefined}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('editor.preview.changesTitle', { base: getGameText(editor.game.id).name })}
        onClose={() => setIsOpen(false)}
      >
        <RuleDifferences customRules={editor.content.rules} />
        <DiscardButton editor={editor} />
      </Sheet>
    </>
  );
}
