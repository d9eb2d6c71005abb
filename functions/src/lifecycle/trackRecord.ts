import { isEqual, omit, uniq } from 'es-toolkit';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { waitInMinutes } from '@/domain/figures/counts';
import { NO_SAMPLES, trackRecordOf, withAnswer, withVisit } from '@/domain/figures/trackRecord';
import { wasVisitKept } from '@/domain/lifecycle/outcomes';
import type { Application } from '@/types/application';
import type { TrackSamples } from '@/types/figures';
import { alertRef } from '../alerts/notify';
import { storeProfile } from '../directory/storeProfile';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { recentJobs } from './dealings';

/** Changes what an installer's track record goes by, and with it what their profile says. */
export async function changeTrackRecord(
  work: Work,
  installerId: string,
  change: (samples: TrackSamples) => TrackSamples,
  newJobs = 0,
): Promise<void> {
  const ref = table('trackSamples').doc(installerId);
  const [profile, before = NO_SAMPLES] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    work.read(ref),
  ]);
  if (!profile) return;
  const samples = change(before);
  const householdIds = uniq(samples.answers.map(({ householdId }) => householdId));
  if (!isEqual(samples, before)) work.set(ref, { ...samples, installerId, householdIds });
  const trackRecord = trackRecordOf(samples);
  const after = {
    ...omit(profile, ['trackRecord']),
    ...(trackRecord && { trackRecord }),
    completedJobs: profile.completedJobs + newJobs,
  };
  if (!isEqual(after, profile)) await storeProfile(work, profile, after);
}

/** What a new application, or the end of its visit, means for its installer's profile. */
export async function updateTrackRecord(
  work: Work,
  before: Application | null,
  application: Application | null,
  { countsJob }: { countsJob: boolean } = { countsJob: true },
): Promise<void> {
  const wasKept = wasVisitKept(application);
  const hasEnded = wasKept !== wasVisitKept(before);
  if (!application?.householdId || (before && !hasEnded)) return;
  const { id: applicationId, requestId, installerId, householdId, createdAt: at } = application;
  const [alert, earlier] = await Promise.all([
    // Whoever found the job in the list was not asked, and so was neither quick nor slow to answer.
    !before && work.read(alertRef({ userId: installerId, kind: 'new_request', targetId: requestId }, at)),
    wasKept && recentJobs(work, householdId, installerId),
  ]);
  // Or one friend could make a newcomer look like a veteran in an evening.
  const isKept = earlier && (earlier[installerId] ?? 0) >= REPEAT_LIMIT.count ? null : wasKept;
  const change = (samples: TrackSamples): TrackSamples => {
    const answered = alert
      ? withAnswer(samples, { applicationId, at, householdId, minutes: waitInMinutes(alert.createdAt, at) })
      : samples;
    return hasEnded ? withVisit(answered, { applicationId, at }, isKept) : answered;
  };
  await changeTrackRecord(work, installerId, change, Number(countsJob && isKept === true));
}
