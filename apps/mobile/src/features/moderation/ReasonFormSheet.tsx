import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api';
import {
  Button,
  ConfirmDialog,
  Sheet,
  Text,
  useIsTypingInLandscape,
  type ButtonProps,
} from '../../ui';

interface ReasonFormSheetProps {
  title: string;
  subtitle: string;
  submitButton: ButtonProps;
  error: Error | null;
  /** While true, closing the sheet first asks `discardQuestion`. */
  hasTypedText: boolean;
  discardQuestion: { title: string; message: string };
  onClose: () => void;
  children: ReactNode;
}

/** The sheet around the fields of a report or of a rejection. */
export function ReasonFormSheet(props: ReasonFormSheetProps): ReactNode {
  const { title, subtitle, submitButton, error, hasTypedText, onClose } = props;
  const { t } = useTranslation();
  const isTypingInLandscape = useIsTypingInLandscape();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // In landscape, the footer has room for an error only without the keyboard.
  function submitForm(): void {
    Keyboard.dismiss();
    submitButton.onPress();
  }

  const footer = (
    <>
      {error && !isTypingInLandscape && (
        <Text variant="caption" color="danger" align="center" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      <Button {...submitButton} onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      isVisible
      title={title}
      subtitle={subtitle}
      footer={footer}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {props.children}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={props.discardQuestion.title}
        message={props.discardQuestion.message}
        confirmLabel={t('friends.report.discard.action')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
