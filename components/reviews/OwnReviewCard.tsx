import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { reasonForReader } from '@/domain/moderation/reasons';
import { editableUntil, isEditableAt } from '@/domain/reviews/schema';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { Review } from '@/types/review';
import { ReviewBody } from './ReviewBody';
import { ReviewReply } from './ReviewReply';

type OwnReviewCardProps = { review: Review; onEdit(): void };

export function OwnReviewCard({ review, onEdit }: OwnReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isEditable = isEditableAt(review, useNow());
  const { day, time } = wallClock(editableUntil(review));
  return (
    <Card title={t('reviews.own.title')} gap="sm" testID="own-review">
      {review.isHeld && (
        <Notice tone="info" icon="clock" title={t('reviews.own.held')} message={t('reviews.own.heldWhy')} />
      )}
      {review.hidden && !review.isHeld && (
        <Notice
          tone="warning"
          icon="eye-off"
          title={t('reviews.own.hidden')}
          message={review.hiddenReason ? reasonForReader(review.hiddenReason, t) : undefined}
        />
      )}
      <ReviewBody review={review} />
      <ReviewReply review={review} />
      {isEditable && (
        <>
          <Text variant="meta">{t('reviews.own.editableUntil', { date: format.date(day), time })}</Text>
          <Button small variant="tinted" icon="edit-2" label={t('reviews.own.edit')} onPress={onEdit} />
        </>
      )}
    </Card>
  );
}
