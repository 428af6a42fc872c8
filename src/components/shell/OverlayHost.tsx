import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/store/overlays';

/** Draws sheets and dialogs over the screens, and hides what they cover from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = useOverlays((state) => state.layers);
  return (
    <>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.screens}>
        {children}
      </View>
      {layers.map(({ id, content }, index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
