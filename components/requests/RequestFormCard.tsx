import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadProgress } from '@/components/photos/UploadStatus';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '../ui/forms/Field';
import { Lockable } from '../ui/forms/Lockable';
import type { RequestDraft } from '@/domain/requests/draft';
import type { Form } from '@/hooks/forms/useForm';
import { OnlineButton } from '../ui/OnlineButton';
import { FaultFields } from './FaultFields';
import { PostNowButton } from './LaterPhotos';
import { TargetNotice } from '../hiring/TargetNotice';
import { WhereFields } from './WhereFields';
import { WindowFields } from './WindowFields';

type RequestFormCardProps = { form: Form<RequestDraft>; submitLabel: string; onSubmit(): void };

const SECTIONS = [
  { title: 'requests.form.what', Fields: FaultFields },
  { title: 'requests.form.where', Fields: WhereFields },
  { title: 'requests.form.when', Fields: WindowFields },
] as const;

export function RequestFormCard({ form, submitLabel, onSubmit }: RequestFormCardProps): ReactElement {
  const { t } = useTranslation();
  const { targetInstallerId } = form.values;

  return (
    <Card>
      {targetInstallerId !== null && <TargetNotice installerId={targetInstallerId} form={form} />}
      <Lockable isLocked={form.isSubmitting}>
        {SECTIONS.map(({ title, Fields }) => (
          <Fragment key={title}>
            <SectionLabel title={t(title)} />
            <Fields form={form} />
          </Fragment>
        ))}
      </Lockable>
      {form.isSubmitting && <UploadProgress photos={form.values.photos} />}
      <PostNowButton draftId={form.values.id} />
      <OnlineButton label={submitLabel} busy={form.isSubmitting} onPress={onSubmit} />
    </Card>
  );
}
