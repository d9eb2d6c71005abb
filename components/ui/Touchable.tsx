import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.6 },
});
