import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type FactProps = { label: string; value: string };
type IconLineProps = { icon: IconName; text: string; accent?: boolean };

/** A labelled value on a quiet tile. Two share a wrapping row. */
export function Fact({ label, value }: FactProps): ReactElement {
  return (
    <View accessible style={useStyles().fact}>
      <Text variant="pill" color="onQuiet">
        {label}
      </Text>
      <Text variant="label" color="heading">
        {value}
      </Text>
    </View>
  );
}

/** A small line of detail behind an icon. Places take the accent. */
export function IconLine({ icon, text, accent }: IconLineProps): ReactElement {
  const ink = accent ? 'accent' : 'muted';
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={ink} />
      <Text variant={accent ? 'metaBold' : 'meta'} color={ink}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fact: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: '45%',
    maxWidth: '100%',
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.quiet,
  },
}));
