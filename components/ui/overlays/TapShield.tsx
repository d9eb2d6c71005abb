import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/lib/ui/overlays';

/** Swallows the second tap of a double tap. */
export function TapShield(): ReactElement | null {
  const isSettling = useOverlays((overlays) => overlays.isSettling);
  return isSettling ? (
    <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  ) : null;
}
