import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, type ColorName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';

type MeterProps = { value: number; total: number; color: ColorName };

/** A bar that fills the rest of its row. Words beside it must give the same figure. */
export function Meter({ value, total, color }: MeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * value) / total}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.round },
}));
