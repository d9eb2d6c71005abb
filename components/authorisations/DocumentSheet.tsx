import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentSchema } from '@/domain/profiles/authorisations';
import { useForm } from '@/hooks/forms/useForm';
import { useReleasedOnClose } from '@/hooks/photos/useReleasedOnClose';
import { finishUploads } from '@/lib/photos/uploads';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { Authorisation } from '@/types/category';
import type { DraftPhoto } from '@/types/photo';
import { PhotoField } from '../photos/PhotoField';
import { DayField } from '../ui/forms/DayField';
import { Notice } from '../ui/Notice';
import { FormSheet } from '../ui/overlays/FormSheet';

type DocumentSheetProps = { kind: Authorisation; onClose(): void };

export function DocumentSheet({ kind, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { photos: [] as DraftPhoto[], expiresOn: '' },
    schema: documentSchema,
    toInput: ({ photos, expiresOn }) => ({ kind, photoKey: photos[0]?.key, expiresOn }),
    onSubmit: async (input) => {
      await finishUploads([{ key: input.photoKey }]);
      await callServer('sendAuthorisation', input);
      onClose();
      showToast(t('documents.sent'));
    },
  });
  useReleasedOnClose(form.values.photos);

  return (
    <FormSheet
      title={t('documents.title', { name: t(`authorisations.${kind}.name`) })}
      form={form}
      onClose={onClose}
      submitLabel={t('documents.send')}
    >
      <Notice tone="info" icon="lock" message={t('documents.intro')} />
      <PhotoField
        label={t('documents.photo')}
        max={1}
        {...form.field('photos')}
        error={form.errorOf('photoKey')}
      />
      <DayField required label={t('documents.expiresOn')} {...form.field('expiresOn')} />
    </FormSheet>
  );
}
