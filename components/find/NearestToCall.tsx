import { compact } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@/constants/categories';
import { WORK_RADIUS_KM } from '@/constants/limits';
import { NO_FILTERS } from '@/domain/find/search';
import { hasFailed } from '@/domain/lifecycle/state';
import { useInstallerSearch } from '@/hooks/find/useInstallerSearch';
import { useEarlierApplications } from '@/hooks/applications/useSeries';
import type { ServiceRequest } from '@/types/request';
import { InstallerCard } from '../installers/InstallerCard';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const SHOWN = 3;

/** Whom to phone while a request waits for applications. It takes no room until it has someone. */
export function NearestToCall({ request }: { request: ServiceRequest }): ReactElement | null {
  const { t } = useTranslation();
  const { category } = request;
  const filters = useMemo(
    () => ({
      ...NO_FILTERS,
      categories: CATEGORIES.filter((known) => known === category),
      radiusKm: WORK_RADIUS_KM.max,
    }),
    [category],
  );
  const failed = useEarlierApplications(request)
    ?.filter(hasFailed)
    .map(({ installerId }) => installerId);
  const unwanted = compact([...(failed ?? []), request.declinedAt && request.targetInstallerId]);
  const { data = [] } = useInstallerSearch(
    failed ? request : null,
    filters,
    SHOWN + unwanted.length,
    'meanwhile',
  );
  const nearest = data.filter(({ userId }) => !unwanted.includes(userId));
  if (nearest.length === 0) return null;
  return (
    <Column>
      <Text variant="cardTitle" heading={2}>
        {t('find.callMeanwhile')}
      </Text>
      {nearest.slice(0, SHOWN).map((installer) => (
        <InstallerCard
          key={installer.userId}
          installer={installer}
          sought={filters.categories}
          requestId={request.id}
        />
      ))}
    </Column>
  );
}
