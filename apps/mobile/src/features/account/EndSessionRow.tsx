import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { resetToGuest, showErrorToast } from '../../api';
import { ConfirmDialog, ListRow, showToast } from '../../ui';

interface EndSessionRowProps {
  icon: LucideIcon;
  text: { label: string; title: string; message: string; confirm: string; success: string };
  isDestructive?: boolean;
  sendRequest: () => Promise<void>;
  /** Rendered in the dialog. */
  children?: ReactNode;
}

/** Asks first, then sends a request after which the device is a new guest. */
export function EndSessionRow(props: EndSessionRowProps): ReactNode {
  const { icon, text, isDestructive, sendRequest, children } = props;
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showToast({ message: text.success, tone: 'success' });
      resetToGuest(queryClient);
    },
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        icon={icon}
        label={text.label}
        isDestructive={isDestructive}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={text.title}
          message={text.message}
          confirmLabel={text.confirm}
          isLoading={isPending}
          onConfirm={() => mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
