import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotoField';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Notice } from '@/components/ui/Notice';
import { MAX_PHOTOS, TEXT_LENGTH } from '@/constants/limits';
import { holdsContacts } from '@/domain/input/masking';
import type { RequestDraft } from '@/domain/requests/draft';
import { speaksOfDanger } from '@/domain/safety/dangerWords';
import { knownChoice } from '@/domain/services/choice';
import type { Form } from '@/hooks/forms/useForm';
import { ServiceField, ServiceQuestions } from '../services/ServiceField';
import { FieldButton } from '../ui/forms/FieldButton';
import { TextField } from '../ui/forms/TextField';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CategoryField } from './CategoryField';

export function FaultFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const { title, description, category, purpose } = form.values;
  const texts = [title, description];
  // What the app has filled in takes a few lines, until it is tapped.
  const [isOpen, setIsOpen] = useState(!purpose || title === '');
  if (!isOpen && ['category', 'title', 'description', 'photoKeys'].some(form.errorOf)) setIsOpen(true);

  if (!isOpen && category) {
    const count = form.values.photos.length;
    return (
      <Column gap="xs">
        <FieldButton
          icon="tool"
          label={t('requests.form.what')}
          value={title}
          placeholder={t('requests.form.titleExample')}
          onPress={() => setIsOpen(true)}
        />
        <Text variant="meta">
          {compact([
            t(`categories.${category}.short`),
            count > 0 && t('jobs.card.photos', { count }),
            description,
          ]).join(' · ')}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <ServiceField need={form.values} onChange={form.change} />
      <CategoryField
        {...form.field('category')}
        onChange={(category) =>
          category !== form.values.category && form.change({ category, ...knownChoice({}) })
        }
      />
      <TextField
        {...form.field('title')}
        required
        label={t('requests.form.title')}
        placeholder={t('requests.form.titleExample')}
        limit={TEXT_LENGTH.requestTitle.max}
      />
      <TextField
        {...form.field('description')}
        required
        multiline
        label={t('requests.form.description')}
        placeholder={t('requests.form.descriptionExample')}
        limit={TEXT_LENGTH.requestDescription.max}
      />
      {texts.some(speaksOfDanger) && <SafetyLink prompted />}
      {texts.some(holdsContacts) && (
        <Notice announced tone="warning" icon="eye-off" message={t('requests.form.masking')} />
      )}
      <ServiceQuestions need={form.values} onChange={form.change} />
      <PhotoField
        {...form.field('photos')}
        label={t('requests.form.photos')}
        max={MAX_PHOTOS}
        error={form.errorOf('photoKeys')}
      />
    </>
  );
}
