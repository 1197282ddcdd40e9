import type { Game, OptionSelection } from '@card-table/engine';
import {
  HOUSE_RULE_SET_NAME_LIMITS,
  normalizeDisplayName,
  validateName,
  type HouseRuleSet,
} from '@card-table/protocol';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGameText } from '../../i18n';
import { Button, ConfirmDialog, Panel, Sheet, TextField } from '../../ui';
import { HouseRulesSummary } from '../game/HouseRulesSummary';

interface SetSheetProps {
  title: string;
  game: Game;
  options: OptionSelection;
  initialName?: string;
  otherSets: HouseRuleSet[];
  onSave: (name: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** Names a new house-rule set, or renames or deletes a saved one. */
export function SetSheet(props: SetSheetProps): ReactNode {
  const { game, initialName = '', onDelete, onClose } = props;
  const { t } = useTranslation();
  const [input, setInput] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const name = normalizeDisplayName(input);
  const isTaken = props.otherSets.some((set) => set.name.toLowerCase() === name.toLowerCase());
  const errorCode = isTaken ? 'nameTaken' : validateName(name, HOUSE_RULE_SET_NAME_LIMITS);
  const errorMessage =
    isSubmitted && errorCode !== null
      ? t(`setup.savedSets.errors.${errorCode}`, HOUSE_RULE_SET_NAME_LIMITS)
      : undefined;

  function changeInput(text: string): void {
    setInput(text);
    setIsSubmitted(false);
  }

  function requestClose(): void {
    if (input === initialName) onClose();
    else setIsConfirmingDiscard(true);
  }

  function saveName(): void {
    setIsSubmitted(true);
    if (errorCode !== null) return;
    onClose();
    props.onSave(name);
  }

  return (
    <Sheet
      isVisible
      title={props.title}
      subtitle={getGameText(game.id).name}
      onClose={requestClose}
      footer={<Button label={t('common.save')} onPress={saveName} />}
    >
      <TextField
        label={t('setup.savedSets.name')}
        placeholder={t('setup.savedSets.namePlaceholder')}
        value={input}
        errorMessage={errorMessage}
        autoFocus={initialName === ''}
        returnKeyType="done"
        onChangeText={changeInput}
        onSubmitEditing={saveName}
      />
      <Panel>
        <HouseRulesSummary game={game} options={props.options} />
      </Panel>
      {onDelete && (
        <>
          <Button
            label={t('setup.savedSets.delete')}
            variant="danger"
            icon={Trash}
            onPress={() => setIsConfirmingDelete(true)}
          />
          <ConfirmDialog
            isVisible={isConfirmingDelete}
            isDestructive
            title={t('setup.savedSets.deleteTitle', { name: initialName })}
            message={t('setup.savedSets.deleteMessage')}
            confirmLabel={t('setup.savedSets.deleteConfirm')}
            onConfirm={onDelete}
            onCancel={() => setIsConfirmingDelete(false)}
          />
        </>
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('profile.discard.title')}
        message={t('setup.savedSets.discardMessage')}
        confirmLabel={t('profile.discard.confirm')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
