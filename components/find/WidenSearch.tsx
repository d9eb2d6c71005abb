import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADII_KM } from '@/constants/limits';
import { isNarrowed, NO_FILTERS } from '@/domain/find/search';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWiderRadius } from '@/hooks/find/useInstallerSearch';
import type { Point } from '@/types/place';
import type { FilterProps } from './filterProps';

/** The way on from an empty result. */
export function WidenSearch({
  origin,
  filters,
  ownRadiusKm,
  onChange,
}: FilterProps & { origin: Point }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: radiusKm, isFetching } = useWiderRadius(origin, filters);
  return (
    <>
      {radiusKm === undefined && isFetching && <Text centred>{t('find.empty.lookingFurther')}</Text>}
      {radiusKm === null && (
        <Text centred>{t('find.empty.nobody', { distance: format.distance(Math.max(...RADII_KM)) })}</Text>
      )}
      {typeof radiusKm === 'number' && (
        <Button
          variant="accent"
          icon="maximize-2"
          label={t('find.empty.widen', { distance: format.distance(radiusKm) })}
          onPress={() => onChange({ ...filters, radiusKm })}
        />
      )}
      {isNarrowed(filters) && (
        <Button
          variant="link"
          label={t('find.empty.clear')}
          onPress={() => onChange({ ...NO_FILTERS, radiusKm: ownRadiusKm })}
        />
      )}
    </>
  );
}
