import { EMAIL_CODE_LENGTH, parseEmailCode } from '@card-table/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorCode } from '../../api';
import { profile } from '../../state';
import { Button, IconButton, navigateBack, showToast } from '../../ui';
import { readClipboard } from '../lobby/clipboard';
import { CodeInput } from '../lobby/CodeInput';
import { useBackHandler } from '../table/useBackHandler';
import { ResendPanel } from './ResendPanel';
import { SignInError } from './SignInError';
import { SignInLayout } from './SignInLayout';
import { useCountdown } from './useCountdown';
import { useRequestCode, useVerifyCode, type SentCode } from './useSignIn';

const RESEND_DELAY_SECONDS = 30;

function isCodeRefused(error: Error | null): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'codeIncorrect' || errorCode === 'codeExpired';
}

/** A whole code that is pasted or autofilled after `previousCode` replaces it. */
function readCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
  return parseEmailCode(text.slice(previousCode.length)) ?? digits;
}

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

/** Signs in as soon as the code is complete, whether it was typed, pasted or autofilled. */
export function CodeStep({ sentCode, onCodeSent, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode(sentCode.email);
  const resending = useRequestCode();
  const remainingSeconds = useCountdown(sentCode.sentAt, RESEND_DELAY_SECONDS);
  const error = resending.error ?? verification.error;
  useBackHandler(onChangeEmail);

  function submitCode(completeCode: string): void {
    resending.reset();
    verification.mutate(completeCode, {
      onSuccess() {
        const message = t('account.signIn.success', { name: profile.displayName });
        showToast({ message, tone: 'success' });
        navigateBack();
      },
      onError(verificationError) {
        if (isCodeRefused(verificationError)) setCode('');
        else Keyboard.dismiss();
      },
    });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending) return;
    setCode(newCode);
    if (newCode.length === EMAIL_CODE_LENGTH) submitCode(newCode);
    else verification.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = parseEmailCode(await readClipboard());
    if (pastedCode === null) showToast({ message: t('account.code.noCodeInClipboard') });
    else changeCode(pastedCode);
  }

  function resendCode(): void {
    changeCode('');
    resending.mutate(sentCode.email, {
      onSuccess(newSentCode) {
        onCodeSent(newSentCode);
        showToast({ message: t('account.code.resent'), tone: 'success' });
      },
    });
  }

  return (
    <SignInLayout
      backButton={
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onChangeEmail}
        />
      }
      heading={t('account.code.heading')}
      instructions={t('account.code.instructions')}
      email={sentCode.email}
      field={
        <CodeInput
          accessibilityLabel={t('account.code.label')}
          value={code}
          isInvalid={isCodeRefused(error)}
          onChangeText={(text) => changeCode(readCodeInput(text, code))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
        />
      }
      error={error && <SignInError error={error} />}
      fieldAction={
        <Button
          label={t('account.code.paste')}
          variant="onMat"
          size="small"
          icon={ClipboardPaste}
          style={styles.paste}
          onPress={() => void pasteCode()}
        />
      }
      help={
        <ResendPanel
          remainingSeconds={remainingSeconds}
          isSending={resending.isPending}
          onResend={resendCode}
          onChangeEmail={onChangeEmail}
        />
      }
      footer={
        <Button
          label={t('account.signIn.title')}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ paste: { alignSelf: 'center' } });
