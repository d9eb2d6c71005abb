import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadProgress } from '@/components/photos/UploadStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import { FormSections } from '@/components/ui/FormSections';
import type { RequestDraft } from '@/domain/requestDraft';
import type { Form } from '@/hooks/useForm';
import { FaultFields } from './FaultFields';
import { HomeFields } from './HomeFields';
import { TargetNotice } from './TargetNotice';
import { WindowFields } from './WindowFields';

type RequestFormCardProps = { form: Form<RequestDraft>; submitLabel: string; onSubmit(): void };

const SECTIONS = [
  {
    title: 'requests.form.what',
    Fields: FaultFields,
    inputs: ['category', 'title', 'description', 'photoKeys'],
  },
  { title: 'requests.form.where', Fields: HomeFields, inputs: ['placeId', 'address'] },
  { title: 'requests.form.when', Fields: WindowFields, inputs: ['windowStart', 'windowEnd'] },
] as const;

export function RequestFormCard({ form, submitLabel, onSubmit }: RequestFormCardProps): ReactElement {
  const { t } = useTranslation();
  const { targetInstallerId } = form.values;

  return (
    <Card>
      {targetInstallerId !== null && (
        <TargetNotice
          installerId={targetInstallerId}
          onRemove={() => form.change({ targetInstallerId: null })}
        />
      )}
      <FormSections
        form={form}
        sections={SECTIONS}
        renderSection={({ title, Fields }) => (
          <>
            <SectionLabel title={t(title)} />
            <Fields form={form} />
          </>
        )}
      />
      {form.isSubmitting && <UploadProgress photos={form.values.photos} />}
      <Button label={submitLabel} busy={form.isSubmitting} onPress={onSubmit} />
    </Card>
  );
}
