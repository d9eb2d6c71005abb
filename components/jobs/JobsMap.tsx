import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { frameAround, spreadShared } from '@/domain/jobs/mapLayout';
import { useIsOnline } from '@/lib/server/connection';
import type { ListedJob } from '@/types/job';
import type { Paged } from '@/types/loadable';
import type { Point } from '@/types/place';
import { JobCard } from './JobCard';

type JobsMapProps = { jobs: Paged<ListedJob>; base: Point; radiusKm: number };

export function JobsMap({ jobs, base, radiusKm }: JobsMapProps): ReactElement {
  const { t } = useTranslation();
  const hasMore = useIsOnline() && jobs.hasNextPage;
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const pins = useMemo(
    () =>
      spreadShared(jobs.data ?? []).map(({ id, lat, lng, title, urgent }) => ({
        id,
        lat,
        lng,
        urgent,
        label: urgent ? `${t('jobs.card.urgent')}: ${title}` : title,
      })),
    [jobs.data, t],
  );
  // The jobs are framed, not the radius: they may all be in one town, and one that asks for this installer anywhere.
  const frame = frameAround(pins.length > 1 ? pins : [...pins, base]);
  const chosen = jobs.data?.filter(({ id }) => chosenIds.includes(id)) ?? [];
  const close = (): void => setChosenIds([]);

  return (
    <>
      <PinMap
        drawsRadius
        centre={base}
        centreLabel={t('jobs.map.base')}
        frame={frame}
        radiusKm={radiusKm}
        pins={pins}
        selectedId={chosen[0]?.id}
        onSelect={setChosenIds}
      />
      <Text variant="meta" centred>
        {t('jobs.map.hint')}
      </Text>
      {hasMore && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          busy={jobs.isFetchingNextPage}
          onPress={jobs.fetchNextPage}
        />
      )}
      {chosen.length > 0 && (
        <Sheet title={t('jobs.map.here', { count: chosen.length })} onClose={close}>
          {chosen.map((job) => (
            <JobCard key={job.id} job={job} base={base} onOpen={close} />
          ))}
        </Sheet>
      )}
    </>
  );
}
