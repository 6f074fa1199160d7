import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useOverlays } from '@/stores/overlays';

/**
 * Draws sheets and dialogs over the app as plain views. Native modals cannot open while another is
 * closing on iOS, and would hide toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = useOverlays((state) => state.layers);
  return (
    <>
      <Layer covered={layers.length > 0}>{children}</Layer>
      {layers.map(({ id, content }, index) => (
        <Layer key={id} covered={index < layers.length - 1}>
          {content}
        </Layer>
      ))}
    </>
  );
}

/** Whatever is covered is out of reach for screen readers and keyboards too. */
export function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      {...Platform.select({ web: { inert: covered } })}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
