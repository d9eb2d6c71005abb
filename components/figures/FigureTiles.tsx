import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Counts, Figure } from '@/types/figures';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const TILES = [
  { figure: 'told', icon: 'bell' },
  { figure: 'applied', icon: 'send' },
  { figure: 'won', icon: 'award' },
  { figure: 'completed', icon: 'check-circle' },
] as const;

const NARROWEST_TILE = 140;

export function FigureTiles({ counts }: { counts: Counts<Figure> }): ReactElement | null {
  const { t } = useTranslation();
  const tile = [styles.tile, { flexBasis: NARROWEST_TILE * useFontScale() }];
  const counted = TILES.filter(({ figure }) => (counts[figure] ?? 0) > 0);
  if (counted.length === 0) return null;
  return (
    <Row wrap>
      {counted.map(({ figure, icon }) => (
        <Card key={figure} style={tile} testID={`figure-${figure}`}>
          <Column accessible gap="xs">
            <IconLine icon={icon} text={t(`figures.counts.${figure}`)} />
            <Text variant="screenTitle" color={figure === 'won' ? 'accent' : 'heading'}>
              {counts[figure]}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', minWidth: '45%', maxWidth: '100%' },
});
