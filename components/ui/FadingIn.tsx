import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

/** In a file of its own, so that Reanimated starts only when something first fades in. */
export function FadingIn(props: ViewProps): ReactElement {
  return <Animated.View entering={FadeIn} {...props} />;
}
