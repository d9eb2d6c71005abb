import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { List, type ListProps } from './List';

export type Group<T> = { title: string; tone?: Tone; action?: ReactNode; rows: T[] };

type GroupedListProps<T> = ListProps<T> & {
  /** In the order shown. Empty groups are left out. */
  groupsOf(rows: T[]): Group<T>[];
};

type Line<T> = { group: Group<T> } | { row: T };

/** A `List` in collapsible groups, each with its count. */
export function GroupedList<T>({
  source,
  groupsOf,
  keyOf,
  renderRow,
  ...list
}: GroupedListProps<T>): ReactElement {
  const [collapsed, setCollapsed] = useState<Record<string, boolean>>({});
  const lines =
    source.data &&
    groupsOf(source.data)
      .filter(({ rows }) => rows.length > 0)
      .flatMap((group): Line<T>[] => [
        { group },
        ...(collapsed[group.title] ? [] : group.rows.map((row) => ({ row }))),
      ]);

  const renderHeading = ({ title, tone, action, rows }: Group<T>): ReactElement => (
    <Row gap="none">
      <Touchable
        style={styles.toggle}
        aria-label={`${title} (${rows.length})`}
        aria-expanded={!collapsed[title]}
        onPress={() => setCollapsed({ ...collapsed, [title]: !collapsed[title] })}
      >
        <Row>
          <Row grow>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            <Pill tone={tone} label={String(rows.length)} />
          </Row>
          <Icon name={collapsed[title] ? 'chevron-down' : 'chevron-up'} color="muted" />
        </Row>
      </Touchable>
      {action}
    </Row>
  );

  return (
    <List
      {...list}
      source={{ ...source, data: lines }}
      keyOf={(line) => ('row' in line ? keyOf(line.row) : line.group.title)}
      renderRow={(line) => ('row' in line ? renderRow(line.row) : renderHeading(line.group))}
    />
  );
}

const styles = StyleSheet.create({ toggle: { flex: 1 } });
