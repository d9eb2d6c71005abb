import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InstallerCard } from '@/components/installers/InstallerCard';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WORK_RADIUS_KM } from '@/constants/limits';
import { NO_FILTERS } from '@/domain/find/search';
import { useInstallerSearch } from '@/hooks/useInstallerSearch';
import type { Category } from '@/types/category';
import type { Point } from '@/types/place';

type NearestToCallProps = { origin: Point; category: Category };

const SHOWN = 3;

/** Whom to phone while a request waits for offers. It takes no room until it has someone. */
export function NearestToCall({ origin, category }: NearestToCallProps): ReactElement | null {
  const { t } = useTranslation();
  const filters = useMemo(
    () => ({ ...NO_FILTERS, categories: [category], radiusKm: WORK_RADIUS_KM.max }),
    [category],
  );
  const { data: nearest = [] } = useInstallerSearch(origin, filters, SHOWN);
  if (nearest.length === 0) return null;
  return (
    <Column>
      <Text variant="cardTitle" heading={2}>
        {t('find.callMeanwhile')}
      </Text>
      {nearest.slice(0, SHOWN).map((installer) => (
        <InstallerCard key={installer.userId} installer={installer} sought={filters.categories} />
      ))}
    </Column>
  );
}
