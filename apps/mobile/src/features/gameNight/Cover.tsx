import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoverProps {
  /** Drawn over `children`, which stay mounted. Null shows them. */
  cover: ReactNode;
  children: ReactNode;
}

/** Not a modal, because iOS cannot present one while it dismisses the table's menu. */
export function Cover({ cover, children }: CoverProps): ReactNode {
  const isCovered = Boolean(cover);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={[styles.fill, isCovered && styles.inert]}>
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The `zIndex` keeps the table's own layers below the cover.
  fill: { flex: 1, zIndex: 0 },
  inert: { pointerEvents: 'none' },
});
