import type { ReactElement, ReactNode } from 'react';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type CardFootProps = { label: string; children: ReactNode };

/** The ruled last line of a card that can be tapped: a detail, and where the tap leads. */
export function CardFoot({ label, children }: CardFootProps): ReactElement {
  return (
    <Row spread wrap style={useStyles().foot}>
      {children}
      <Row gap="xs">
        <Text variant="metaBold" color="accent">
          {label}
        </Text>
        <Icon name="chevron-right" size={16} color="accent" />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  foot: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
