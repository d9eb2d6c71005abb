import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { hasFailed, isCounted } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import type { SettledRequest } from './content';

/** Of the installers whom a request's earlier postings met: those to invite again, and those who let it down. */
export type EarlierInstallers = { invited: string[]; failed: string[] };

export const NOBODY_EARLIER: EarlierInstallers = { invited: [], failed: [] };

export async function earlierInstallers(work: Work, seriesId: string): Promise<EarlierInstallers> {
  const applications = await work.list(table('applications').where('seriesId', '==', seriesId));
  const installersOf = (some: Application[]): string[] => uniq(some.map(({ installerId }) => installerId));
  const failed = installersOf(applications.filter(hasFailed));
  const newestOfEach = uniqBy(
    sortBy(applications, ['createdAt']).reverse(),
    ({ installerId }) => installerId,
  );
  const invited = installersOf(newestOfEach.filter(isCounted)).filter((id) => !failed.includes(id));
  return { invited: invited.slice(0, MATCHED_INSTALLERS), failed };
}

/** A request that is posted again no longer asks for the installer who let it down, unless it asks nobody else. */
export function withoutFailedTarget(input: SettledRequest, { failed }: EarlierInstallers): SettledRequest {
  return !input.onlyTarget && failed.some((id) => id === input.targetInstallerId)
    ? { ...input, targetInstallerId: null }
    : input;
}

/** Those whom a stored request's earlier postings met. */
export async function installersBefore(
  work: Work,
  { id, seriesId }: ServiceRequest,
): Promise<EarlierInstallers> {
  return seriesId === id ? NOBODY_EARLIER : earlierInstallers(work, seriesId);
}
