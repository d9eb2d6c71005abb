import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AUTHORISATIONS, CATEGORIES, CATEGORY_ICONS, SPECIFIC_AUTHORISATIONS } from '@/constants/categories';
import { MAX_PHOTOS, TEXT_LENGTH } from '@/constants/limits';
import { declaredAuthorisations } from '@/domain/profiles/authorisations';
import { servicesIn } from '@/domain/services/choice';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';
import { DocumentRows } from '../../authorisations/DocumentRows';
import { PhotoField } from '../../photos/PhotoField';
import { ServiceChips } from '../../services/ServiceChips';
import { Chip } from '../../ui/Chip';
import { ChoiceCard } from '../../ui/forms/ChoiceCard';
import { Field } from '../../ui/forms/Field';
import { TextField } from '../../ui/forms/TextField';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

function toggled<T>(chosen: T[], item: T): T[] {
  return chosen.includes(item) ? chosen.filter((other) => other !== item) : [...chosen, item];
}

export function TradeFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { categories, services, authorisations } = form.values;
  const isAnreUnspecified = authorisations.includes('anre');
  return (
    <>
      <Field required label={t('profile.editor.categories')} error={form.errorOf('categories')}>
        {CATEGORIES.map((category) => (
          <ChoiceCard
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}.name`)}
            hint={t(`categories.${category}.hint`)}
            selected={categories.includes(category)}
            onPress={() => form.change({ categories: toggled(categories, category) })}
          />
        ))}
      </Field>
      {categories.length > 0 && (
        <>
          <Column gap="none">
            <Text variant="section">{t('services.own')}</Text>
            <Text variant="meta">{t('services.ownHint')}</Text>
          </Column>
          <ServiceChips
            role="checkbox"
            services={servicesIn(categories)}
            chosen={services}
            onPress={(service) => form.change({ services: toggled(services, service) })}
          />
        </>
      )}
      <TextField
        multiline
        label={t('profile.editor.description')}
        placeholder={t('profile.editor.descriptionExample')}
        limit={TEXT_LENGTH.profileDescription.max}
        {...form.field('description')}
      />
      <Field label={t('profile.editor.authorisations')} hint={t('profile.editor.authorisationsHint')}>
        <Row wrap>
          {(isAnreUnspecified ? AUTHORISATIONS : SPECIFIC_AUTHORISATIONS).map((kind) => (
            <Chip
              key={kind}
              label={t(`authorisations.${kind}.name`)}
              selected={authorisations.includes(kind)}
              onPress={() =>
                form.change({ authorisations: declaredAuthorisations(toggled(authorisations, kind)) })
              }
            />
          ))}
        </Row>
      </Field>
      {isAnreUnspecified && <Notice tone="warning" message={t('documents.whichAnre')} />}
      <DocumentRows declared={authorisations} />
      <PhotoField
        label={t('profile.workPhotos')}
        max={MAX_PHOTOS}
        {...form.field('workPhotos')}
        error={form.errorOf('workPhotoKeys')}
      />
    </>
  );
}
