import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './layerProps';

/** Not a Modal: iOS leaves one on screen if it closes while a dialog or picker over it is still closing. */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Animated.View
        aria-label={label}
        entering={FadeIn}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
