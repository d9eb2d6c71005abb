import type { ReactElement, ReactNode } from 'react';
import { MAX_FONT_SCALE, TYPE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type IconLineProps = { icon: IconName; text: string; accent?: boolean };

/** A small line of detail behind an icon. Places take the accent. */
export function IconLine({ icon, text, accent }: IconLineProps): ReactElement {
  const ink = accent ? 'accent' : 'muted';
  return (
    <Row top gap="xs">
      <OnFirstLine>
        <Icon name={icon} size={16} color={ink} />
      </OnFirstLine>
      <Text variant={accent ? 'metaBold' : 'meta'} color={ink}>
        {text}
      </Text>
    </Row>
  );
}

/** Keeps an icon level with the first line of the small text beside it. */
export function OnFirstLine({ children }: { children: ReactNode }): ReactElement {
  const height = TYPE.meta.lineHeight * Math.min(useFontScale(), MAX_FONT_SCALE.meta);
  return <Row style={{ height }}>{children}</Row>;
}
