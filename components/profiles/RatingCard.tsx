import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WhyReviewsAreReal } from '../reviews/WhyReviewsAreReal';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { RatingLine } from '../ui/RatingLine';
import { Text } from '../ui/Text';
import { SPACE } from '@/constants/theme';
import { STARS } from '@/domain/reviews/ratings';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { InstallerProfile } from '@/types/installer';
import { Meter } from './Meter';

const BEST_FIRST = [...STARS].reverse();
const COUNT_WIDTH = 28;

/** The chart of stars that heads a list of reviews. */
export function RatingCard({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  if (profile.ratingCount === 0) return null;

  const renderBar = (stars: number): ReactElement => {
    const count = profile.starCounts[stars - 1] ?? 0;
    const spoken = `${t('reviews.stars', { count: stars })}: ${t('rating.reviews', { count })}`;
    return (
      <Row key={stars} accessible role="img" aria-label={spoken}>
        <Text variant="meta" style={styles.figure}>
          {stars}
        </Text>
        <Meter value={count} total={profile.ratingCount} color="star" />
        <Text variant="meta" style={[styles.figure, styles.count, { minWidth: COUNT_WIDTH * fontScale }]}>
          {count}
        </Text>
      </Row>
    );
  };

  return (
    <Card gap="sm" style={styles.card}>
      <Row spread wrap>
        <Text variant="section" heading={2}>
          {t('reviews.title')}
        </Text>
        <RatingLine rating={profile} />
      </Row>
      <Column gap="xs">{BEST_FIRST.map(renderBar)}</Column>
      <WhyReviewsAreReal />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  figure: { fontVariant: ['tabular-nums'] },
  count: { textAlign: 'right' },
});
