import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadState } from '../ui/lists/LoadState';
import { Text } from '@/components/ui/Text';
import { hasFailed } from '@/domain/lifecycle/state';
import { may } from '@/domain/lifecycle/view';
import { useNow } from '@/hooks/ui/useNow';
import { useReview } from '@/hooks/reviews/useReviews';
import type { Booking } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewDialog } from './ReviewDialog';

type RequestReviewProps = { request: ServiceRequest; booking: Booking };

/** A request's review, or the invitation to leave one. */
export function RequestReview({ request, booking }: RequestReviewProps): ReactElement {
  const { t } = useTranslation();
  const { reviewId } = request;
  const { installer } = booking;
  const stored = useReview(reviewId);
  const review = stored.data;
  const canReview = may('review', { request, application: booking }, 'household', useNow());
  // Fixed as the dialog opens, so that a review sent from another device meanwhile is never overwritten.
  const [dialog, setDialog] = useState<{ edited: Review | null } | null>(null);

  return (
    <>
      {canReview && (
        <Card title={t(`reviews.invitation.${hasFailed(booking) ? 'titleAfterFailure' : 'title'}`)}>
          <Text>
            {t('reviews.invitation.message', { name: installer.name })}
            {booking.visit.closesAt && ` ${t('reviews.invitation.closes')}`}
          </Text>
          <Button
            variant={hasFailed(booking) ? 'tinted' : 'accent'}
            icon="star"
            label={t('reviews.invitation.action')}
            onPress={() => setDialog({ edited: null })}
          />
        </Card>
      )}
      {reviewId !== null && review === undefined && <LoadState source={stored} />}
      {review && <OwnReviewCard review={review} onEdit={() => setDialog({ edited: review })} />}
      {dialog && (
        <ReviewDialog
          {...dialog}
          requestId={request.id}

          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
