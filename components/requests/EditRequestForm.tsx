import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { obstacleTo } from '@/domain/lifecycle/table';
import { draftToEdit, type WholeRequest } from '@/domain/requests/draft';
import { useNow } from '@/hooks/ui/useNow';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { useUnsavedGuard } from '@/hooks/forms/useUnsavedGuard';
import { showToast } from '@/lib/ui/toast';
import { RequestFormCard } from './RequestFormCard';

type EditRequestFormProps = { original: WholeRequest; onSaved(requestId: string): void };

export function EditRequestForm({ original, onSaved }: EditRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => draftToEdit(original));
  const [isSaved, setIsSaved] = useState(false);
  const obstacle = obstacleTo(
    'edit',
    { request: original.request, application: null },
    'household',
    useNow(),
  );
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
