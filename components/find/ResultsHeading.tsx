import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ViewToggle, type ResultsView } from '@/components/map/ViewToggle';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { TOP_RATED_MIN_REVIEWS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { Order } from '@/types/search';

type ResultsHeadingProps = { order: Order; view: ResultsView; onChangeView(view: ResultsView): void };

const TOPICS = ['nearest', 'topRated', 'listed', 'unpaid'] as const;

export function ResultsHeading({ order, view, onChangeView }: ResultsHeadingProps): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const reviews = t('rating.reviews', { count: TOP_RATED_MIN_REVIEWS });
  return (
    <Row spread wrap gap="none" style={styles.heading}>
      <Row gap="none">
        <Text variant="cardTitle" heading={1}>
          {t(`find.order.${order}`)}
        </Text>
        <Button
          iconOnly
          small
          variant="plain"
          icon="info"
          label={t('find.ranking.title')}
          onPress={() => setIsExplaining(true)}
        />
      </Row>
      <ViewToggle value={view} onChange={onChangeView} />
      {isExplaining && (
        <Sheet title={t('find.ranking.title')} onClose={() => setIsExplaining(false)}>
          {TOPICS.map((topic) => (
            <Column key={topic} gap="xs">
              <Text variant="section" heading={2}>
                {t(`find.ranking.${topic}.title`)}
              </Text>
              <Text>{t(`find.ranking.${topic}.text`, { reviews })}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: SPACE.sm } });
