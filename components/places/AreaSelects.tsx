import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../ui/forms/Select';
import { COUNTIES } from '@/domain/places/counties';
import { placesInCounty } from '@/domain/places';
import type { Area } from '@/types/place';

type AreaSelectsProps = {
  value: Area;
  onChange(area: Area): void;
  /** Leaving one empty means "all", as in a filter. */
  optional?: boolean;
};

const COUNTY_OPTIONS = COUNTIES.map(({ code, name }) => ({ value: code, label: name }));

export function AreaSelects({
  value: { county, placeId },
  onChange,
  optional,
}: AreaSelectsProps): ReactElement {
  const { t } = useTranslation();
  // One word, since a drop-down cannot wrap large text.
  const placeholder = t(optional ? 'places.all' : 'places.choose');
  const cityOptions = useMemo(
    () =>
      (county ? placesInCounty(county) : []).map(({ id, name, commune }) => ({
        value: String(id),
        label: commune ? `${name} (${commune})` : name,
      })),
    [county],
  );
  return (
    <>
      <Select
        label={t('places.county')}
        placeholder={placeholder}
        options={COUNTY_OPTIONS}
        value={county ?? ''}
        onChange={(code) => onChange({ county: code || null, placeId: null })}
      />
      <Select
        label={t('places.city')}
        placeholder={placeholder}
        options={cityOptions}
        value={String(placeId ?? '')}
        onChange={(id) => onChange({ county, placeId: Number(id) || null })}
      />
    </>
  );
}
