import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationField } from '../../places/LocationField';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { TextField } from '../../ui/forms/TextField';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';

const USUAL_RADII_KM = [10, 25, 50, 100];

export function AreaFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const radius = form.field('radiusKm');
  return (
    <>
      <LocationField
        required
        bundledOnly
        label={t('profile.editor.base')}
        hint={t('profile.editor.baseHint')}
        {...form.field('location')}
        error={form.errorOf('placeId')}
      />
      <TextField
        required
        label={t('profile.editor.radius')}
        hint={t('profile.editor.radiusHint')}
        inputMode="numeric"
        {...radius}
      />
      <Row wrap role="radiogroup">
        {USUAL_RADII_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={format.distance(km)}
            selected={Number(radius.value) === km}
            onPress={() => radius.onChange(String(km))}
          />
        ))}
      </Row>
    </>
  );
}
