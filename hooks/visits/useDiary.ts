import { bookedTime } from '@/domain/lifecycle/state';
import { overlaps, type Diary } from '@/domain/visits/diary';
import { usePendingApplications } from '../applications/useOwnApplications';
import { useOwnProfile } from '../installers/useInstaller';
import { useOpenVisits } from './useOpenVisits';

/** Whether this phone knows of no visit near a time, and so has warned of none. */
export function useSeemsFree(): (requestId: string, time: string) => boolean {
  const visits = useOpenVisits().data ?? [];
  return (requestId, time) =>
    !visits.some((other) => other.requestId !== requestId && overlaps(bookedTime(other), new Date(time)));
}

/** What claims the signed-in installer's time, apart from this request. Undefined until that is known. */
export function useDiary(requestId: string | null): Diary | undefined {
  const profile = useOwnProfile().data;
  const [pending, visits] = [usePendingApplications().data, useOpenVisits().data];
  const applications =
    pending && visits && [...visits, ...pending].filter((other) => other.requestId !== requestId);
  return profile && applications ? { ...profile, applications } : undefined;
}
