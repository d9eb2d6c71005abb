import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PinMap } from '@/components/map/PinMap';
import { Card } from '@/components/ui/Card';
import { LoadState } from '../ui/lists/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { JobContact } from '@/types/job';
import type { Loadable } from '@/types/loadable';
import type { Point } from '@/types/place';
import { isAnyLocalityCentre, namesBuilding } from '@/domain/places/address';
import { PointActions } from './PointActions';
import { HouseholdContact } from './HouseholdContact';

type JobContactCardProps = { contact: Loadable<JobContact | null>; city: string };
type HomeMapProps = { point: Point; precision: 'approximate' | 'exact' };

const MAP_HEIGHTS = { approximate: 200, exact: 300 };
// The browser's map has no streets, so it stands back far enough to show the localities around.
const HAS_STREETS = Platform.OS !== 'web';
const SHOWN_KM = HAS_STREETS ? { approximate: 1, exact: 0.4 } : { approximate: 8, exact: 4 };

export function JobLocationCard({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('jobs.detail.approximate')}>
      <HomeMap point={point} precision="approximate" />
      <Text variant="meta">{t('jobs.detail.approximateHint')}</Text>
    </Card>
  );
}

/** For the accepted installer alone. */
export function JobContactCard({ contact, city }: JobContactCardProps): ReactElement {
  const { t } = useTranslation();

  if (contact.data === null)
    return <Notice tone="neutral" icon="lock" message={t('jobs.detail.contactEnded')} />;
  if (!contact.data) return <LoadState source={contact} />;
  // Nobody should be led to the centre of a locality as if the house stood there.
  const isPinned = !isAnyLocalityCentre(contact.data);
  return (
    <Card title={t('jobs.detail.contact')}>
      <HouseholdContact contact={contact.data} city={city} />
      {isPinned && <HomeMap point={contact.data} precision="exact" />}
      {isPinned && <PointActions point={contact.data} />}
      {namesBuilding(contact.data.address) && (
        <Text variant="meta">{t(isPinned ? 'jobs.detail.goByAddress' : 'jobs.detail.centreOnly')}</Text>
      )}
    </Card>
  );
}

function HomeMap({ point, precision }: HomeMapProps): ReactElement {
  const { lat, lng } = point;
  const label = useTranslation().t(`jobs.detail.${precision}`);
  const pins = useMemo(() => [{ id: 'home', lat, lng, label }], [lat, lng, label]);
  return (
    <PinMap
      height={MAP_HEIGHTS[precision]}
      still={precision === 'approximate'}
      centre={point}
      radiusKm={SHOWN_KM[precision]}
      drawsRadius={HAS_STREETS && precision === 'approximate'}
      pins={pins}
      selectedId="home"
    />
  );
}
