import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  centred?: boolean;
};

type RowProps = ColumnProps & { wrap?: boolean; spread?: boolean; top?: boolean };

export function Column({ gap = 'md', grow, centred, style, ...rest }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap !== 'none' && GAPS[gap], grow && styles.grow, centred && styles.centredColumn, style]}
      {...rest}
    />
  );
}

export function Row({ gap = 'sm', wrap, spread, top, centred, style, ...rest }: RowProps): ReactElement {
  const layout = [
    styles.row,
    wrap && styles.wrap,
    spread && styles.spread,
    top && styles.top,
    centred && styles.centredRow,
  ];
  return <Column gap={gap} style={[layout, style]} {...rest} />;
}

export const GAPS = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centredColumn: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start', alignContent: 'flex-start' },
  centredRow: { justifyContent: 'center' },
});
