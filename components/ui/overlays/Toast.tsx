import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { useIsOnTop } from '@/lib/ui/overlays';
import { hideToast, useToast } from '@/lib/ui/toast';
import { FadingIn } from '../FadingIn';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const BASE_MS = 2500;
const MS_PER_CHARACTER = 50;
const MS_TO_ACT = 4000;

/** For the foot of a screen, above the keyboard or the tabs. An open sheet shows the toast itself. */
export function ScreenToast(): ReactElement {
  const isUncovered = useIsOnTop(null);
  return <Toast isOnTop={useIsFocused() && isUncovered} />;
}

/** It takes room of its own, so that it covers no title or button. */
export function Toast({ isOnTop }: { isOnTop: boolean }): ReactElement {
  const styles = useStyles();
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
    <View role="status" style={toast ? styles.place : null}>
      {toast && (
        <FadingIn testID="toast" style={styles.toast}>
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
        </FadingIn>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  action: { marginVertical: -SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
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
