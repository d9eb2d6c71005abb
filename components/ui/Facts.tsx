import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Row } from './Layout';
import { Text } from './Text';

type FactsProps = { facts: { label: string; value: string | null }[] };

const NARROWEST_TILE = 120;

/** Labelled values on quiet tiles, in two even columns where they fit. A null value is left out. */
export function Facts({ facts }: FactsProps): ReactElement {
  const tile = [useStyles().tile, { flexBasis: NARROWEST_TILE * useFontScale() }];
  return (
    <Row wrap>
      {facts
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <View key={label} accessible style={tile}>
            <Text variant="pill" color="onQuiet">
              {label}
            </Text>
            <Text variant="label" color="heading">
              {value}
            </Text>
          </View>
        ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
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
