import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { replySchema, wordingOf } from '@/domain/reviews/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useReview } from '@/hooks/reviews/useReviews';
import { callServer } from '@/lib/server/callServer';
import { refusalOf } from '@/lib/server/errors';
import { showError, showToast } from '@/lib/ui/toast';
import type { Review } from '@/types/review';
import { SectionLabel } from '../ui/forms/Field';
import { PublicTextField } from './PublicTextField';
import { ReviewBody } from './ReviewBody';
import { WritingDialog } from './WritingDialog';

type ReplyDialogProps = { review: Review; onClose(): void };

export function ReplyDialog({ review, onClose }: ReplyDialogProps): ReactElement {
  const { t } = useTranslation();
  const current = useReview(review.id).data ?? review;
  const hasChanged = wordingOf(current) !== wordingOf(review);
  // An edit can arrive while their eyes are on the keyboard, so it counts as read only after one refusal.
  const [reviewSeen, setReviewSeen] = useState(wordingOf(review));
  const form = useForm({
    initialValues: { reviewId: review.id, text: '' },
    schema: replySchema,
    onSubmit: async (input) => {
      await callServer('replyToReview', { ...input, reviewSeen });
      showToast(t('reviews.reply.published'));
      onClose();
    },
    onError: (error) => {
      showError(error);
      if (refusalOf(error) === 'review_changed') setReviewSeen(wordingOf(current));
    },
  });
  return (
    <WritingDialog title={t('reviews.reply.action')} form={form} onClose={onClose}>
      <Notice tone="info" message={t('reviews.reply.once')} />
      {hasChanged && <SectionLabel title={t('reviews.reply.before')} />}
      <ReviewBody review={review} />
      {hasChanged && (
        <>
          <SectionLabel title={t('reviews.reply.now')} />
          <ReviewBody review={current} />
        </>
      )}
      <PublicTextField required label={t('reviews.reply.text')} {...form.field('text')} />
    </WritingDialog>
  );
}
