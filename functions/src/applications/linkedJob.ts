import { uniqBy } from 'es-toolkit';
import { isOpen, isPending } from '@/domain/lifecycle/state';
import { isPlanned, obstacleToApplying } from '@/domain/lifecycle/view';
import type { Diary } from '@/domain/visits/diary';
import type { RefusalReason } from '@/locales';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { readAgendaInForce } from '../lifecycle/clashes';
import { liveApplicationsOf } from '../lifecycle/liveJobs';
import { findInstallerJob, readApplicant } from '../lifecycle/readJob';
import type { Work } from '../platform/work';

/** An open request, as the installer who holds its link may see it. */
export type LinkedJob = {
  request: ServiceRequest;
  application: Application | null;
  profile: InstallerProfile;
};

/** The job behind a link, or why the link shows it no longer. */
export async function readLinkedJob(
  work: Work,
  user: User,
  requestId: string,
): Promise<LinkedJob | RefusalReason> {
  const job = !user.suspension && (await findInstallerJob(work, user.id, requestId));
  if (!job) return 'job_unavailable';
  const { request, application } = job;
  const applicant = await readApplicant(work, user.id, job);
  const { profile } = applicant;
  if (!profile) return 'job_unavailable';
  if (application && isPlanned(application)) return 'application_accepted';
  if (!application || !isOpen(request, work.now))
    return obstacleToApplying(request, applicant, work.now) ?? { ...job, profile };
  // A block or a moderator's decision has ended the application by now.
  return isPending(application, work.now) ? { ...job, profile } : 'application_rejected';
}

export async function diaryOf(work: Work, profile: InstallerProfile): Promise<Diary> {
  const [agenda, live] = await Promise.all([
    readAgendaInForce(work, profile.userId),
    liveApplicationsOf(work, profile.userId),
  ]);
  return { ...profile, ...agenda, applications: uniqBy(live, ({ id }) => id) };
}
