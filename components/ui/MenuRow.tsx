import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Ornament } from './Ornament';
import { Text } from './Text';
import { Touchable } from './Touchable';

type MenuRowProps = {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  /** Given for a row that acts in place, which has no arrow. */
  busy?: boolean;
  onPress(): unknown;
};

export function MenuRow({ icon, label, detail, danger, busy, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable aria-busy={busy} disabled={busy} onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Ornament>
          <Icon name={icon} color={danger ? 'danger' : 'accent'} />
        </Ornament>
        <Column grow gap="none">
          <Text variant="label" color={danger ? 'danger' : 'heading'}>
            {label}
          </Text>
          {detail !== undefined && <Text variant="meta">{detail}</Text>}
        </Column>
        {busy === undefined ? (
          <Icon name="chevron-right" color="muted" />
        ) : (
          busy && <ActivityIndicator aria-hidden />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
