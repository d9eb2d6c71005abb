import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type MenuRowProps = { icon: IconName; label: string; detail?: string; danger?: boolean; onPress(): unknown };

export function MenuRow({ icon, label, detail, danger, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} color={danger ? 'danger' : 'accent'} />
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
