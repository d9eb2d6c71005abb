import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { hideToast, useToast } from '@/lib/ui/toast';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const BASE_MS = 2500;
const MS_PER_CHARACTER = 50;
const MS_TO_ACT = 4000;

/** At the top of the screen, where neither the keyboard nor a thumb hides it. */
export function Toast({ isOnTop }: { isOnTop: boolean }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => isOnTop && state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      BASE_MS + toast.message.length * MS_PER_CHARACTER + (toast.action ? MS_TO_ACT : 0),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // A browser reads a status out only if it was there before its text.
  return (
    <View
      role="status"
      style={[styles.place, !(toast && toast.action) && styles.untouchable, { top: top + SPACE.sm }]}
    >
      {toast && (
        <Animated.View testID="toast" entering={FadeIn} style={styles.toast}>
          <Text variant="label" color="onToast">
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <Text variant="label" color="onToast" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  action: { marginVertical: -SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.toast,
    boxShadow: SHADOW,
  },
}));
