import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leiWords, priceWords } from '@/domain/applications/priceWords';
import { isUnderWarranty } from '@/domain/homes/book';
import { entrySchema } from '@/domain/homes/schema';
import { useForm, type Form } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useReleasedOnClose } from '@/hooks/photos/useReleasedOnClose';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useLanguage } from '@/lib/accounts/language';
import { finishUploads } from '@/lib/photos/uploads';
import { callServer } from '@/lib/server/callServer';
import type { BookEntry } from '@/types/home';
import type { DraftPhoto } from '@/types/photo';
import { wallClock } from '@/utils/romanianTime';
import { PhotoField } from '../photos/PhotoField';
import { PhotoGallery } from '../photos/PhotoGallery';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DayField } from '../ui/forms/DayField';
import { TextField } from '../ui/forms/TextField';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { FormSheet } from '../ui/overlays/FormSheet';
import { Text } from '../ui/Text';

export function BookEntryCard({ entry }: { entry: BookEntry }): ReactElement {
  const { id, title, doneOn, installerName, lei, warrantyUntil, photoKey } = entry;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  const isCovered = isUnderWarranty(entry, wallClock(useNow()).day);
  const isReachable = !useBlockedIds().has(entry.installerId) && installerName !== '';
  const estimate = priceWords(entry.estimate, language);
  const cost =
    lei === null ? estimate && t('homes.book.estimated', { price: estimate }) : leiWords([lei], language);

  return (
    <Card gap="sm" testID="book-entry">
      <Row top>
        <Column grow gap="none">
          <Text variant="section">{title || t(`categories.${entry.category}.name`)}</Text>
          <Text variant="meta">
            {compact([
              format.date(doneOn),
              installerName || t('requests.applications.deletedAccount'),
              cost,
            ]).join(' · ')}
          </Text>
        </Column>
        <Button
          iconOnly
          variant="plain"
          icon="edit-2"
          label={t('homes.book.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {warrantyUntil !== null && (
        <IconLine
          accent={isCovered}
          icon="shield"
          text={t(isCovered ? 'homes.warranty.until' : 'homes.warranty.ended', {
            date: format.date(warrantyUntil),
          })}
        />
      )}
      <PhotoGallery photoKeys={compact([photoKey])} />
      {isReachable && (
        <Row wrap>
          <Button
            small
            grow
            variant="tinted"
            icon="repeat"
            label={t('homes.again.action')}
            onPress={() => navigate('NewRequest', { againId: id })}
          />
          {isCovered && (
            <Button
              small
              grow
              variant="quiet"
              label={t('homes.warranty.claim')}
              onPress={() => navigate('NewRequest', { warrantyId: id })}
            />
          )}
        </Row>
      )}
      {isEditing && <EntrySheet entry={entry} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function EntrySheet({ entry, onClose }: { entry: BookEntry; onClose(): void }): ReactElement {
  const { id, homeId, lei, warrantyUntil, photoKey } = entry;
  const { t } = useTranslation();
  const language = useLanguage();
  const stored = {
    lei: lei === null ? '' : leiWords([lei], language),
    warrantyUntil: warrantyUntil ?? '',
    photos: compact([photoKey]).map((key): DraftPhoto => ({ key })),
  };
  const form: Form<typeof stored> = useForm({
    initialValues: stored,
    schema: entrySchema,
    toInput: (values) => ({ ...values, id, photoKey: values.photos[0]?.key }),
    onSubmit: async (input) => {
      await finishUploads(form.values.photos);
      await callServer('changeHome', { ...input, homeId, action: 'edit_entry' });
      onClose();
    },
  });
  useStoredValues(form, stored);
  useReleasedOnClose(form.values.photos);

  return (
    <FormSheet title={t('homes.book.edit')} form={form} onClose={onClose} submitLabel={t('common.save')}>
      <TextField label={t('prices.paid.label')} keyboardType="decimal-pad" {...form.field('lei')} />
      <DayField label={t('homes.warranty.field')} {...form.field('warrantyUntil')} />
      <PhotoField label={t('homes.book.certificate')} max={1} {...form.field('photos')} />
    </FormSheet>
  );
}
