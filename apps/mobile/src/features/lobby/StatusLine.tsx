import type { ReactNode } from 'react';

import { FittedText } from '../../ui';

/** Says, above the lobby's buttons, what the table is waiting for. */
export function StatusLine({ text }: { text: string }): ReactNode {
  return (
    <FittedText
      variant="caption"
      color="textMuted"
      align="center"
      maxLineCount={2}
      aria-live="polite"
    >
      {text}
    </FittedText>
  );
}
