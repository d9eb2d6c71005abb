import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewSchema } from '@/domain/reviews/schema';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useForm } from '@/hooks/forms/useForm';
import { useSendReview } from '@/hooks/reviews/useReviews';
import { showToast } from '@/lib/ui/toast';
import type { Review } from '@/types/review';
import { shortName } from '@/domain/accounts/names';
import { PublicTextField } from './PublicTextField';
import { StarPicker } from './StarPicker';
import { WritingDialog } from './WritingDialog';

type ReviewDialogProps = {
  requestId: string;
  /** Null for a new review. */
  edited: Review | null;
  onClose(): void;
};

export function ReviewDialog({ requestId, edited, onClose }: ReviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const send = useSendReview(edited !== null);
  const form = useForm({
    initialValues: { requestId, stars: edited?.stars ?? 0, text: edited?.text ?? '' },
    schema: reviewSchema,
    onSubmit: async (input) => {
      await send(input);
      showToast(t(edited ? 'reviews.form.saved' : 'reviews.form.published'));
      onClose();
    },
  });
  return (
    <WritingDialog
      title={t(edited ? 'reviews.own.edit' : 'reviews.invitation.title')}
      form={form}
      onClose={onClose}
    >
      <StarPicker {...form.field('stars')} />
      <PublicTextField
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.example')}
        hint={t('reviews.form.signedAs', { name: edited?.authorName ?? shortName(displayName) })}
        {...form.field('text')}
      />
    </WritingDialog>
  );
}
