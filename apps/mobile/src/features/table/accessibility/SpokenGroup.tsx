import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { LAYERS } from '../layers';
import { getBoundingRect, getRectStyle, type Point, type Rect } from '../layout/geometry';

export interface SpokenAction {
  name: string;
  /** Unique within its element, because iOS finds an action by its label. */
  label: string;
  run: () => void;
}

/** One stop of a screen reader. */
export interface SpokenElement {
  /** The React key and the `testID`. The focus stays on an element while its id does. */
  id: string;
  rect: Rect;
  label: string;
  hint?: string;
  isSelected?: boolean;
  /** Called by a double tap. */
  onActivate?: () => void;
  actions?: SpokenAction[];
}

function SpokenView({ element, origin }: { element: SpokenElement; origin: Point }): ReactNode {
  const { rect, onActivate, actions = [] } = element;
  return (
    <Pressable
      testID={element.id}
      role={onActivate && 'button'}
      aria-label={element.label}
      aria-selected={element.isSelected}
      accessibilityHint={element.hint}
      // Android makes a focusable view clickable, and TalkBack's double tap then calls `onPress`.
      focusable={onActivate !== undefined}
      onPress={onActivate}
      // Without this, VoiceOver touches the centre of the element, where another view may lie.
      onAccessibilityTap={onActivate}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      style={getRectStyle({ ...rect, x: rect.x - origin.x, y: rect.y - origin.y })}
    />
  );
}

/** Invisible elements that are read in one run, since both platforms order siblings by position. */
export function SpokenGroup({ elements }: { elements: SpokenElement[] }): ReactNode {
  if (elements.length === 0) return null;
  const bounds = getBoundingRect(elements.map(({ rect }) => rect));
  return (
    <View collapsable={false} style={[getRectStyle(bounds), styles.group]}>
      {elements.map((element) => (
        <SpokenView key={element.id} element={element} origin={bounds} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { zIndex: LAYERS.spokenElements, pointerEvents: 'box-none' },
});
