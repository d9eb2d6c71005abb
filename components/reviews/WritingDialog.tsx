import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import type { Form } from '@/hooks/forms/useForm';
import { closeSheets } from '@/lib/ui/sheets';

type WritingDialogProps = {
  title: string;
  form: Pick<Form<object>, 'isDirty' | 'isSubmitting' | 'submit'>;
  onClose(): void;
  children: ReactNode;
};

/** The frame that a review and a reply are written in. */
export function WritingDialog({ title, form, onClose, children }: WritingDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button grow variant="quiet" label={t('common.cancel')} onPress={closeSheets} />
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
    <Sheet dialog title={title} actions={actions} hasUnsavedWork={form.isDirty} onClose={onClose}>
      {children}
    </Sheet>
  );
}
