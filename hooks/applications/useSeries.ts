import { sortBy } from 'es-toolkit';
import { where } from 'firebase/firestore';
import { whole } from '@/lib/server/listSources';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

/** This account's applications to the earlier postings of a request, newest first. */
export function useEarlierApplications({ id, seriesId }: ServiceRequest): Application[] | undefined {
  const account = useAccount();
  const isFirst = id === seriesId;
  const source = whole('applications', () => [
    where(`${account.role}Id`, '==', account.id),
    where('seriesId', '==', seriesId),
  ]);
  const { data } = useList({ key: ['series', seriesId], source, keep: 'saved', enabled: !isFirst });
  const earlier = data?.filter(({ requestId }) => requestId !== id);
  return isFirst ? [] : earlier && sortBy(earlier, ['createdAt']).reverse();
}
