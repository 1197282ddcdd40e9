import { useState, type ReactNode } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './useSignIn';

export function SignInScreen(): ReactNode {
  const [emailText, setEmailText] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  if (sentCode === null) {
    return <EmailStep text={emailText} onChangeText={setEmailText} onCodeSent={setSentCode} />;
  }
  return (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={setSentCode}
      onChangeEmail={() => setSentCode(null)}
    />
  );
}
