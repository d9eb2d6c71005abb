import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotoField';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '../ui/forms/TextField';
import { MAX_PHOTOS, TEXT_LENGTH } from '@/constants/limits';
import { CARD_PADDING } from '@/constants/theme';
import { holdsContacts } from '@/domain/input/masking';
import type { RequestDraft } from '@/domain/requests/draft';
import { speaksOfDanger } from '@/domain/safety/dangerWords';
import { SYMPTOMS, withSymptom } from '@/domain/requests/symptoms';
import type { Form } from '@/hooks/forms/useForm';
import { useLanguage } from '@/lib/accounts/language';
import { CategoryField } from './CategoryField';

export function FaultFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const texts = [form.values.title, form.values.description];
  return (
    <>
      <ChipStrip inset={CARD_PADDING}>
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom.name}
            role="radio"
            icon={symptom.icon}
            label={t(`requests.symptoms.${symptom.name}.label`)}
            selected={form.values.symptom === symptom.name}
            onPress={() => form.change(withSymptom(form.values, symptom, language))}
          />
        ))}
      </ChipStrip>
      <CategoryField
        {...form.field('category')}
        onChange={(category) => form.change({ category, symptom: null })}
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
      <PhotoField
        {...form.field('photos')}
        label={t('requests.form.photos')}
        max={MAX_PHOTOS}
        error={form.errorOf('photoKeys')}
      />
    </>
  );
}
