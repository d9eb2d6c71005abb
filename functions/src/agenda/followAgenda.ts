import { isEqual } from 'es-toolkit';
import { agendaInForce, findTechnician } from '@/domain/agenda/changes';
import { offersMoved, type Workload } from '@/domain/agenda/workload';
import { may } from '@/domain/lifecycle/view';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import { asWritten } from '../lifecycle/clashes';
import { stillLive } from '../lifecycle/liveJobs';
import { jobOfApplication } from '../lifecycle/readJob';
import { sendEvent, sendToEach } from '../lifecycle/sendEvent';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

export async function readLiveApplications(work: Work, installerId: string): Promise<Application[]> {
  const own = table('applications').where('installerId', '==', installerId);
  return (await Promise.all(stillLive(own).map((query) => work.list(query)))).flat();
}

/** A household that still expects someone reads their new name, or none once they have left. */
export async function refreshNames(work: Work, { applications, technicians }: Workload): Promise<void> {
  await Promise.all(
    applications.map(async (application) => {
      const shown = application.visit?.technician ?? null;
      const technician = findTechnician(technicians, shown?.id);
      if (isEqual(shown, technician)) return;
      const job = await jobOfApplication(work, application);
      if (may('send_technician', job, 'installer', work.now))
        await sendEvent(work, job, { type: 'send_technician', by: 'installer', technician });
    }),
  );
}

export async function moveOffers(work: Work, before: Workload, after: Workload): Promise<void> {
  const { losing, regaining } = offersMoved(
    before,
    { ...after, applications: asWritten(work, after.applications) },
    work.now,
  );
  await Promise.all([
    sendToEach(work, regaining, { type: 'regain_time', by: 'other_job' }),
    sendToEach(work, losing, { type: 'lose_time', by: 'other_job' }),
  ]);
}

/** Technicians count only while the profile is a company's. */
export async function followCompanySwitch(
  work: Work,
  before: InstallerProfile,
  after: InstallerProfile,
): Promise<void> {
  const agenda =
    before.isCompany !== after.isCompany && (await work.read(table('agendas').doc(after.userId)));
  if (!agenda) return;
  const applications = await readLiveApplications(work, after.userId);
  const workloadOf = (profile: InstallerProfile): Workload => ({
    ...agendaInForce(agenda, profile),
    applications,
  });
  await refreshNames(work, workloadOf(after));
  await moveOffers(work, workloadOf(before), workloadOf(after));
}
