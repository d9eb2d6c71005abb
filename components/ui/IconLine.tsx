import type { ReactElement } from 'react';
import { MAX_FONT_SCALE, TYPE } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type IconLineProps = { icon: IconName; text: string; accent?: boolean };

/** A small detail, with an icon level with its first line. Places take the accent. */
export function IconLine({ icon, text, accent }: IconLineProps): ReactElement {
  const ink = accent ? 'accent' : 'muted';
  const height = TYPE.meta.lineHeight * Math.min(useFontScale(), MAX_FONT_SCALE.meta);
  return (
    <Row top gap="xs">
      <Row style={{ height }}>
        <Icon name={icon} size={16} color={ink} />
      </Row>
      <Text variant={accent ? 'metaBold' : 'meta'} color={ink}>
        {text}
      </Text>
    </Row>
  );
}
