import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Star } from '@/components/ui/Star';
import { STARS } from '@/domain/reviews/ratings';
import type { Review } from '@/types/review';

export function ReviewBody({
  review: { stars, text },
}: {
  review: Pick<Review, 'stars' | 'text'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row accessible role="img" aria-label={t('reviews.stars', { count: stars })} gap="xs">
        {STARS.map((star) => (
          <Star key={star} lit={star <= stars} />
        ))}
      </Row>
      <LongText text={text} />
    </Column>
  );
}
