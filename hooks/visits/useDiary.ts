import { obstacleIn, visitSpan, type Workload } from '@/domain/agenda/workload';
import type { Diary } from '@/domain/visits/diary';
import type { Application } from '@/types/application';
import { useAgenda } from '../agenda/useAgenda';
import { usePendingApplications } from '../applications/useOwnApplications';
import { useOwnProfile } from '../installers/useInstaller';
import { useOpenVisits } from './useOpenVisits';

/** The other jobs, and who would go to this one. */
function apartFrom(
  requestId: string | null,
  all: Application[],
): Pick<Diary, 'applications' | 'technicianId'> {
  return {
    applications: all.filter((other) => other.requestId !== requestId),
    technicianId: all.find((own) => own.requestId === requestId)?.visit?.technician?.id,
  };
}

/** The visits and the agenda, as far as this phone knows them. */
export function useWorkload(): Workload {
  const { technicians = [], entries = [] } = useAgenda() ?? {};
  return { technicians, entries, applications: useOpenVisits().data ?? [] };
}

/** Whether this phone knows of nothing that takes a time, and so has warned of nothing. */
export function useSeemsFree(): (requestId: string, time: string) => boolean {
  const workload = useWorkload();
  return (requestId, time) => {
    const { applications, technicianId } = apartFrom(requestId, workload.applications);
    return !obstacleIn({ ...workload, applications }, { ...visitSpan(new Date(time)), technicianId });
  };
}

/** What claims the signed-in installer's time, apart from this request. Undefined until that is known. */
export function useDiary(requestId: string | null): Diary | undefined {
  const [profile, agenda] = [useOwnProfile().data, useAgenda()];
  const [pending, visits] = [usePendingApplications().data, useOpenVisits().data];
  if (!profile || !agenda || !pending || !visits) return undefined;
  // An application that has just been accepted is in both lists for a moment.
  return { ...profile, ...agenda, ...apartFrom(requestId, [...new Set([...visits, ...pending])]) };
}
