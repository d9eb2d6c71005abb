import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import type { RequestDraft } from '@/domain/requestDraft';
import type { Form } from '@/hooks/useForm';
import { FaultFields } from './FaultFields';
import { HomeFields } from './HomeFields';
import { TargetNotice } from './TargetNotice';
import { WindowFields } from './WindowFields';

type RequestFormCardProps = { form: Form<RequestDraft>; submitLabel: string; onSubmit(): void };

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
      <SectionLabel title={t('requests.form.what')} />
      <FaultFields form={form} />
      <SectionLabel title={t('requests.form.where')} />
      <HomeFields form={form} />
      <SectionLabel title={t('requests.form.when')} />
      <WindowFields form={form} />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={onSubmit} />
    </Card>
  );
}
