import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { NO_FILTERS, withArea } from '@/domain/find/search';
import { placeById } from '@/domain/places';
import { useFormat } from '@/hooks/ui/useFormat';
import type { FilterProps } from './filterProps';

/** The filters that would otherwise be out of sight in the sheet, each one tap from gone. */
export function ActiveFilters({ filters, ownRadiusKm, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { county, placeId } = filters.area;
  const labels = {
    area: placeId ? placeById(placeId)?.name : county && format.whereabouts({ county, commune: null }),
    service: filters.service && t(`services.names.${filters.service}.label`),
    authorisation: filters.authorisation && t(`authorisations.${filters.authorisation}.declared`),
    workingNow: filters.workingNow && t('availability.workingNow'),
    emergencies: filters.emergencies && t('availability.emergencies'),
    order: filters.order === 'topRated' && t('find.topRated'),
  };
  const remove = (name: keyof typeof labels): void =>
    onChange(
      name === 'area'
        ? withArea(filters, NO_FILTERS.area, ownRadiusKm)
        : { ...filters, [name]: NO_FILTERS[name] },
    );

  const buttons = (
    ['area', 'service', 'authorisation', 'workingNow', 'emergencies', 'order'] as const
  ).flatMap((name) =>
    labels[name] ? (
      <Button
        key={name}
        small
        variant="tinted"
        icon="x"
        label={labels[name]}
        spokenLabel={t('find.filters.remove', { filter: labels[name] })}
        onPress={() => remove(name)}
      />
    ) : (
      []
    ),
  );
  return buttons.length > 0 ? <Row wrap>{buttons}</Row> : null;
}
