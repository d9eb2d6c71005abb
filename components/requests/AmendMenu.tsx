import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTOS, TEXT_LENGTH } from '@/constants/limits';
import { holdsContacts } from '@/domain/input/masking';
import type { Job } from '@/domain/lifecycle/state';
import { may } from '@/domain/lifecycle/view';
import { additionSchema, addressCorrectionSchema } from '@/domain/requests/amendments';
import { draftToEdit, inputOf, type WholeRequest } from '@/domain/requests/draft';
import { useForm } from '@/hooks/forms/useForm';
import { useNow } from '@/hooks/ui/useNow';
import { finishUploads, releaseLocalCopies } from '@/lib/photos/uploads';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { DraftPhoto } from '@/types/photo';
import type { RequestContact } from '@/types/request';
import { PhotoField } from '../photos/PhotoField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/forms/TextField';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { FormSheet } from '../ui/overlays/FormSheet';
import { Sheet } from '../ui/overlays/Sheet';
import { DoorstepFields } from './DoorstepFields';

type SheetProps = WholeRequest & { onClose(): void };

/** What a household can still change once its request can no longer be edited. */
export function AmendMenu({
  job,
  contact,
}: {
  job: Job;
  contact: RequestContact | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [sheet, setSheet] = useState<'amend' | 'readdress' | null>(null);
  if (!contact || may('edit', job, 'household', now) || !may('readdress', job, 'household', now)) return null;
  const props = { request: job.request, contact, onClose: () => setSheet(null) };
  return (
    <Card gap="xs">
      {may('amend', job, 'household', now) && (
        <MenuRow icon="plus-circle" label={t('requests.add.title')} onPress={() => setSheet('amend')} />
      )}
      <MenuRow icon="map-pin" label={t('requests.add.address')} onPress={() => setSheet('readdress')} />
      {sheet === 'amend' && <NoteSheet {...props} />}
      {sheet === 'readdress' && <AddressSheet {...props} />}
    </Card>
  );
}

function NoteSheet({ request, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);
  const room = MAX_PHOTOS - request.photoKeys.length;
  const form = useForm({
    schema: additionSchema,
    initialValues: { note: '' },
    toInput: ({ note }) => ({ requestId: request.id, id, note, photoKeys: photos.map(({ key }) => key) }),
    onSubmit: async (input) => {
      await finishUploads(photos);
      await callServer('addToRequest', input);
      await releaseLocalCopies(photos);
      onClose();
      showToast(t('requests.form.saved'));
    },
  });
  return (
    <Sheet
      title={t('requests.add.title')}
      hasUnsavedWork={form.isDirty || photos.length > 0}
      onClose={onClose}
      actions={<Button grow label={t('requests.add.send')} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <TextField
        multiline
        label={t('requests.add.note')}
        hint={t('requests.add.hint')}
        limit={TEXT_LENGTH.requestNote.max}
        {...form.field('note')}
      />
      {holdsContacts(form.values.note) && (
        <Notice announced tone="warning" icon="eye-off" message={t('requests.form.masking')} />
      )}
      {room > 0 && (
        <PhotoField label={t('requests.form.photos')} max={room} value={photos} onChange={setPhotos} />
      )}
    </Sheet>
  );
}

function AddressSheet({ onClose, ...whole }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: addressCorrectionSchema,
    initialValues: draftToEdit(whole),
    toInput: (draft) => ({ ...inputOf(draft), requestId: draft.id }),
    onSubmit: async (input) => {
      await callServer('correctAddress', input);
      onClose();
      showToast(t('requests.form.saved'));
    },
  });
  return (
    <FormSheet title={t('requests.add.address')} form={form} onClose={onClose} submitLabel={t('common.save')}>
      <DoorstepFields unfolded form={form} />
    </FormSheet>
  );
}
