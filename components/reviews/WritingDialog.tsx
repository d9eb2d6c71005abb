import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Form } from '@/hooks/useForm';
import { askToDiscard } from '@/hooks/useUnsavedGuard';

type WritingDialogProps = {
  title: string;
  form: Pick<Form<object>, 'isDirty' | 'isSubmitting' | 'submit'>;
  onClose(): void;
  children: ReactNode;
};

/** The frame that a review and a reply are written in. */
export function WritingDialog({ title, form, onClose, children }: WritingDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancel = async (): Promise<void> => {
    if (!form.isDirty || (await askToDiscard())) onClose();
  };
  const actions = (
    <>
      <Button grow variant="quiet" label={t('common.cancel')} onPress={cancel} />
      <Button
        grow
        variant="accent"
        label={t('reviews.form.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet dialog title={title} actions={actions} onClose={cancel}>
      {children}
    </Sheet>
  );
}
