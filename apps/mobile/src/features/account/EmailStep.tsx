import { parseEmail } from '@card-table/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ListRow, navigateBack, Panel, TextField, useWindowLayout } from '../../ui';
import { MatError } from '../lobby/MatError';
import { isSignInUnavailable, SignInError } from './SignInError';
import { SignInLayout } from './SignInLayout';
import { useRequestCode, type SentCode } from './useSignIn';

const BENEFITS = [
  { id: 'friends', icon: Users },
  { id: 'devices', icon: TabletSmartphone },
  { id: 'password', icon: KeyRound },
] as const;

interface EmailStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ text, onChangeText, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isTablet } = useWindowLayout();
  const [isInvalid, setIsInvalid] = useState(false);
  const { mutate, isPending, error, reset } = useRequestCode();

  function changeText(newText: string): void {
    onChangeText(newText);
    setIsInvalid(false);
    reset();
  }

  function submitEmail(): void {
    const email = parseEmail(text);
    setIsInvalid(email === null);
    if (email === null || isPending) return;
    mutate(email, { onSuccess: onCodeSent, onError: () => Keyboard.dismiss() });
  }

  function renderError(): ReactNode {
    if (isInvalid) return <MatError message={t('account.signIn.invalidEmail')} />;
    return error && <SignInError error={error} />;
  }

  return (
    <SignInLayout
      heading={t('account.signIn.heading')}
      instructions={t('account.signIn.instructions')}
      field={
        <TextField
          label={t('account.signIn.email')}
          isLabelHidden
          icon={isNarrow && !isTablet ? undefined : Mail}
          placeholder={t('account.signIn.emailPlaceholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      }
      error={renderError()}
      help={
        <Panel title={t('account.benefits.title')}>
          {BENEFITS.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              label={t(`account.benefits.${id}.label`)}
              description={t(`account.benefits.${id}.description`)}
            />
          ))}
        </Panel>
      }
      footer={
        <>
          <Button
            label={t('account.signIn.sendCode')}
            isLoading={isPending}
            onPress={submitEmail}
          />
          {isSignInUnavailable(error) && (
            <Button
              label={t('account.signIn.unavailable.continue')}
              variant="secondary"
              onPress={navigateBack}
            />
          )}
        </>
      }
    />
  );
}
