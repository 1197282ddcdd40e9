import {
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  normalizeDisplayName,
  validateDisplayName,
} from '@card-table/protocol';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { generateDisplayName, profile, updateProfile } from '../../state';
import { Button, ConfirmDialog, IconButton, Sheet, TextField } from '../../ui';
import { AvatarPicker } from './AvatarPicker';

const NAME_LIMITS = { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH };

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(profile.displayName);
  const [avatarId, setAvatarId] = useState(profile.avatarId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const errorCode = validateDisplayName(name);
  const errorMessage =
    isSubmitted && errorCode !== null ? t(`profile.errors.${errorCode}`, NAME_LIMITS) : undefined;

  function changeName(newName: string): void {
    setName(newName);
    setIsSubmitted(false);
  }

  function saveProfile(): void {
    setIsSubmitted(true);
    if (errorCode !== null) return;
    updateProfile({ displayName: normalizeDisplayName(name), avatarId });
    onClose();
  }

  function requestClose(): void {
    const hasChanges = name !== profile.displayName || avatarId !== profile.avatarId;
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      onClose={requestClose}
      footer={<Button label={t('common.save')} onPress={saveProfile} />}
    >
      <TextField
        label={t('profile.name')}
        value={name}
        errorMessage={errorMessage}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeName}
        accessory={
          <IconButton
            icon={Dices}
            variant="plain"
            color="accent"
            accessibilityLabel={t('profile.suggestName')}
            onPress={() => changeName(generateDisplayName(avatarId))}
          />
        }
      />
      <AvatarPicker value={avatarId} onChange={setAvatarId} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('profile.discard.title')}
        message={t('profile.discard.message')}
        confirmLabel={t('profile.discard.confirm')}
        cancelLabel={t('profile.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
