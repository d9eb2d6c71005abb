import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { replySchema } from '@/domain/reviews/schema';
import { useForm } from '@/hooks/forms/useForm';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { Review } from '@/types/review';
import { PublicTextField } from './PublicTextField';
import { ReviewBody } from './ReviewBody';
import { WritingDialog } from './WritingDialog';

type ReplyDialogProps = { review: Review; onClose(): void };

export function ReplyDialog({ review, onClose }: ReplyDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reviewId: review.id, text: '' },
    schema: replySchema,
    onSubmit: async (input) => {
      await callServer('replyToReview', input);
      showToast(t('reviews.reply.published'));
      onClose();
    },
  });
  return (
    <WritingDialog title={t('reviews.reply.action')} form={form} onClose={onClose}>
      <Notice tone="info" message={t('reviews.reply.once')} />
      <ReviewBody review={review} />
      <PublicTextField required label={t('reviews.reply.text')} {...form.field('text')} />
    </WritingDialog>
  );
}
