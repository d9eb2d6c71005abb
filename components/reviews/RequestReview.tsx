import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Text } from '@/components/ui/Text';
import { useOwnReview } from '@/hooks/useReviews';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewDialog } from './ReviewDialog';

type RequestReviewProps = { request: ServiceRequest; installerName: string };

/** A completed request's review, or the invitation to leave one. */
export function RequestReview({ request, installerName }: RequestReviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { reviewId, acceptedInstallerId: installerId } = request;
  const stored = useOwnReview(reviewId);
  const review = stored.data;
  const isInstallerGone = installerName === '';
  // Fixed as the dialog opens, so that a review sent from another device meanwhile is never overwritten.
  const [dialog, setDialog] = useState<{ edited: Review | null } | null>(null);
  if (request.status !== 'completed' || !installerId) return null;

  return (
    <>
      {!reviewId && !isInstallerGone && (
        <Card title={t('reviews.invitation.title')}>
          <Text>{t('reviews.invitation.message', { name: installerName })}</Text>
          <Button
            variant="accent"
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
          installerId={installerId}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
