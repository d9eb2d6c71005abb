import { sortBy } from 'es-toolkit';
import { query, where } from 'firebase/firestore';
import { table } from '@/lib/server/collections';
import { watchAll } from '@/lib/server/watchPages';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';

/** This account's applications to the earlier postings of a request, newest first. */
export function useEarlierApplications({ id, seriesId }: ServiceRequest): Application[] | undefined {
  const account = useAccount();
  const isFirst = id === seriesId;
  const series = query(
    table('applications'),
    where(`${account.role}Id`, '==', account.id),
    where('seriesId', '==', seriesId),
  );
  const { data } = useLive({
    queryKey: ['series', seriesId],
    watch: isFirst ? null : watchAll(series),
    saved: true,
  });
  const earlier = data?.filter(({ requestId }) => requestId !== id);
  return isFirst ? [] : earlier && sortBy(earlier, ['createdAt']).reverse();
}
