import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Rating } from '@/types/installer';
import { Text } from './Text';

/** `brief` gives the count of reviews in brackets, for a row that has more to say on the line. */
export function RatingLine({ rating, brief }: { rating: Rating; brief?: boolean }): ReactElement {
  const { t } = useTranslation();
  const average = useFormat().decimal(rating.ratingAvg);
  if (rating.ratingCount === 0) return <Text variant="meta">{t('rating.none')}</Text>;

  const reviews = t('rating.reviews', { count: rating.ratingCount });
  return (
    <Text variant="meta" role="img" aria-label={t('rating.summary', { average, reviews })}>
      <Text variant="meta" color="star">
        {'★\u00a0'}
      </Text>
      <Text variant="metaBold">{average}</Text>
      {brief ? ` (${rating.ratingCount})` : ` · ${reviews}`}
    </Text>
  );
}
