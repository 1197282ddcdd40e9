import type { ReactNode } from 'react';

import { Panel } from './Panel';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';
import { Text } from './Text';

interface ChoicePanelProps<Value> {
  title: string;
  description?: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A panel that holds one segmented choice. */
export function ChoicePanel<Value>({
  title,
  description,
  ...controlProps
}: ChoicePanelProps<Value>): ReactNode {
  return (
    <Panel title={title}>
      <SegmentedControl accessibilityLabel={title} {...controlProps} />
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </Panel>
  );
}
