import { formatFriendCode, FRIEND_CODE_LENGTH, parseFriendCode } from '@card-table/protocol';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../api';
import { Button, IconButton, radii, showToast, TextField } from '../../ui';
import { readClipboard } from '../lobby/clipboard';
import type { FriendsApi } from './friendsApi';
import { useFriendsMutation } from './useFriendsMutation';

export function AddFriendForm(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error, reset } = useFriendsMutation();
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<'invalidCode' | 'noCodeInClipboard' | null>(null);

  function changeText(input: string): void {
    const code = parseFriendCode(input);
    setText(code === null ? input : formatFriendCode(code));
    setInputError(null);
    if (error) reset();
  }

  async function pasteCode(): Promise<void> {
    const code = parseFriendCode(await readClipboard());
    if (code === null) setInputError('noCodeInClipboard');
    else changeText(code);
  }

  async function sendRequest(api: FriendsApi, code: string): Promise<void> {
    const { player, status } = await api.sendRequest({ code });
    setText('');
    Keyboard.dismiss();
    showToast({
      message: t(`friends.add.${status}`, { name: player.displayName }),
      tone: 'success',
    });
  }

  function getFieldError(): string | undefined {
    if (inputError) return t(`friends.add.${inputError}`, { length: FRIEND_CODE_LENGTH });
    if (!error) return undefined;
    const isUnknownCode = getErrorCode(error) === 'playerNotFound';
    return isUnknownCode ? t('friends.add.unknownCode') : getErrorMessage(error);
  }

  function submit(): void {
    const code = parseFriendCode(text);
    setInputError(code === null ? 'invalidCode' : null);
    if (code !== null && !isPending) mutate((api) => sendRequest(api, code));
  }

  return (
    <TextField
      label={t('friends.add.label')}
      placeholder={t('friends.add.placeholder')}
      icon={UserPlus}
      value={text}
      errorMessage={getFieldError()}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="send"
      submitBehavior="submit"
      onChangeText={changeText}
      onSubmitEditing={submit}
      accessory={
        text === '' ? (
          <IconButton
            icon={ClipboardPaste}
            variant="plain"
            color="accent"
            accessibilityLabel={t('friends.add.paste')}
            onPress={() => void pasteCode()}
          />
        ) : (
          <Button
            label={t('friends.add.submit')}
            size="small"
            isLoading={isPending}
            style={styles.submit}
            onPress={submit}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Fills the end of the field, inside its 1-point border.
  submit: { minWidth: 72, borderRadius: radii.button - 1 },
});
