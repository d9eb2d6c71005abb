import { memoize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { fontScaleLimit } from './fontScaleLimit';

type Variant = keyof typeof TYPE;

type TextProps = NativeTextProps & {
  variant?: Variant;
  color?: ColorName;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
};

const QUIETER_COLORS: Partial<Record<Variant, ColorName>> = { body: 'body', label: 'body', meta: 'muted' };

const inkOf = memoize((color: string) => StyleSheet.create({ ink: { color } }).ink);

export function Text({ variant = 'body', color, centred, heading, style, ...rest }: TextProps): ReactElement {
  const ink = inkOf(useTheme().colors[color ?? QUIETER_COLORS[variant] ?? 'heading']);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...fontScaleLimit(rest.maxFontSizeMultiplier ?? MAX_FONT_SCALE[variant])}
      style={[styles.wrapping, styles[variant], ink, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
