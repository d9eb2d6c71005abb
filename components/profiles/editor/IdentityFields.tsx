import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../photos/PhotoField';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { TextField } from '../../ui/forms/TextField';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';

export function IdentityFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        required
        label={t('profile.editor.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <TextField
        required
        label={t('profile.editor.phone')}
        hint={t('profile.editor.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...form.field('phone')}
      />
      <SwitchRow label={t('profile.editor.isCompany')} {...form.field('isCompany')} />
      {form.values.isCompany && (
        <TextField
          required
          label={t('profile.editor.companyName')}
          autoComplete="organization"
          autoCapitalize="words"
          {...form.field('companyName')}
        />
      )}
      <TextField
        label={t('profile.editor.cui')}
        hint={t('profile.editor.cuiHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('cui')}
      />
      <PhotoField
        label={t('profile.editor.photo')}
        max={1}
        {...form.field('portrait')}
        error={form.errorOf('photoKey')}
      />
    </>
  );
}
