import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { haptics } from '@/lib/device/haptics';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
};

/** The whole row is the switch, since the platform's own is too small a target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const toggle = (): void => {
    haptics.choice();
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <Column grow gap="none">
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Text variant="meta">{hint}</Text>}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.card },
}));
