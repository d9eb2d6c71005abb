import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Bar = {
  label: string;
  value: number;
  /** The value in words. By default, its digits. */
  text?: string;
  /** What a screen reader says, when the label and text would not do. */
  spoken?: string;
  quiet?: boolean;
};

type ChartProps = {
  bars: Bar[];
  /** The value that fills a bar. By default, the largest. */
  full?: number;
};

const COLUMN = { height: 84, narrowest: 46 };

function fractionOf({ value }: Bar, { bars, full }: ChartProps): number {
  return Math.max(0, value) / Math.max(1, full ?? 0, ...bars.map((bar) => bar.value));
}

/** A screen reader takes each bar as one sentence. */
function spokenAs({ label, value, text = String(value), spoken }: Bar): object {
  return { accessible: true, role: 'img', 'aria-label': spoken ?? `${label}: ${text}` };
}

export function BarChart(chart: ChartProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {chart.bars.map((bar) => (
        <Column key={bar.label} gap="xs" {...spokenAs(bar)}>
          <Row spread>
            <Text>{bar.label}</Text>
            <Text variant="label" color="heading" style={styles.whole}>
              {bar.text ?? bar.value}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[styles.bar, bar.quiet && styles.quiet, { width: `${100 * fractionOf(bar, chart)}%` }]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

/** Upright, for a course over time. Where its labels would not fit side by side, it lies down. */
export function ColumnChart(chart: ChartProps): ReactElement {
  const styles = useStyles();
  const room = useWindowDimensions().width / useFontScale();
  if (room < chart.bars.length * COLUMN.narrowest) return <BarChart {...chart} />;
  return (
    <Row gap="none" style={styles.columns}>
      {chart.bars.map((bar) => (
        <Column key={bar.label} grow gap="xs" {...spokenAs(bar)}>
          <Text variant="pill" centred>
            {bar.text?.replace(' ', '\n') ?? bar.value}
          </Text>
          <View style={styles.ground}>
            <View
              style={[
                styles.column,
                bar.quiet && styles.quiet,
                { height: COLUMN.height * fractionOf(bar, chart) },
              ]}
            />
          </View>
          <Text variant="pill" color="muted" centred>
            {bar.label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  whole: { flexShrink: 0 },
  track: { borderRadius: RADIUS.round, backgroundColor: colors.quiet },
  bar: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.accent },
  columns: { alignItems: 'flex-end' },
  ground: { paddingHorizontal: 6, borderBottomWidth: 1, borderColor: colors.chipBorder },
  column: { borderTopLeftRadius: SPACE.xs, borderTopRightRadius: SPACE.xs, backgroundColor: colors.accent },
  quiet: { backgroundColor: colors.inputBorder },
}));
