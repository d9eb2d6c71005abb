import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone };

export function Pill({ label, tone = 'neutral' }: PillProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <Text variant="pill" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS.input },
});
