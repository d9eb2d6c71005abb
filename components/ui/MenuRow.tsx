import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Ornament } from './Ornament';
import { Text } from './Text';
import { Touchable } from './Touchable';

type MenuRowProps = { icon: IconName; label: string; detail?: string; danger?: boolean; onPress(): unknown };

export function MenuRow({ icon, label, detail, danger, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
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
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
