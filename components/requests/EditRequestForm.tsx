import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { draftToEdit, type WholeRequest } from '@/domain/requests/draft';
import { obstacleToEditing } from '@/domain/lifecycle/state';
import { useNow } from '@/hooks/useNow';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { showToast } from '@/lib/toast';
import { RequestFormCard } from './RequestFormCard';

type EditRequestFormProps = { original: WholeRequest; onSaved(requestId: string): void };

export function EditRequestForm({ original, onSaved }: EditRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => draftToEdit(original));
  const [isSaved, setIsSaved] = useState(false);
  const obstacle = obstacleToEditing(original.request, useNow());
  const form = useRequestForm({
    call: 'editRequest',
    initialValues,
    onSaved: () => {
      showToast(t('requests.form.saved'));
      setIsSaved(true);
    },
  });
  useUnsavedGuard({ isDirty: form.isDirty, isSaved, leave: () => onSaved(initialValues.id) });

  return (
    <>
      {obstacle && <Notice announced tone="warning" message={t(`refusals.${obstacle}`)} />}
      <RequestFormCard form={form} submitLabel={t('common.save')} onSubmit={form.submit} />
    </>
  );
}
