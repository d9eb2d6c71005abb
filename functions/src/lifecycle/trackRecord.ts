import { isEqual, omit, uniq } from 'es-toolkit';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { quietUntil } from '@/domain/alerts/timing';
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
  const householdIds = uniq([...samples.answers, ...samples.visits].map(({ householdId }) => householdId));
  if (!isEqual(samples, before)) work.set(ref, { ...samples, installerId, householdIds });
  const trackRecord = trackRecordOf(samples);
  const after = {
    ...omit(profile, ['trackRecord']),
    ...(trackRecord && { trackRecord }),
    completedJobs: profile.completedJobs + newJobs,
  };
  if (!isEqual(after, profile)) await storeProfile(work, profile, after);
}

/** From when the alert could reach them. Whoever found the job in the list was not asked, and so has none. */
async function minutesToAnswer(
  work: Work,
  { installerId: userId, requestId, createdAt }: Application,
): Promise<number | undefined> {
  const [alert, user] = await Promise.all([
    work.read(alertRef({ userId, kind: 'new_request', targetId: requestId }, createdAt)),
    work.read(table('users').doc(userId)),
  ]);
  if (!alert || !user || alert.about?.lead?.agreed) return undefined;
  const heldUntil = quietUntil(user.alerts, alert.createdAt);
  return waitInMinutes(heldUntil && heldUntil < createdAt ? heldUntil : alert.createdAt, createdAt);
}

/** What a new application, or the end of its visit, means for its installer's profile. */
export async function updateTrackRecord(
  work: Work,
  before: Application | null,
  application: Application | null,
  { countsJob = true, isOwnBlock = false } = {},
): Promise<void> {
  const isKept = wasVisitKept(application, isOwnBlock);
  const hasEnded = isKept !== wasVisitKept(before, isOwnBlock);
  if (!application?.householdId || (before && !hasEnded)) return;
  const { id: applicationId, installerId, householdId, createdAt: at } = application;
  const sample = { applicationId, householdId, at };
  const [minutes, earlier] = await Promise.all([
    !before && minutesToAnswer(work, application),
    countsJob && isKept && recentJobs(work, householdId, installerId),
  ]);
  const change = (samples: TrackSamples): TrackSamples => {
    const answered = minutes ? withAnswer(samples, { ...sample, minutes }) : samples;
    return hasEnded ? withVisit(answered, sample, isKept) : answered;
  };
  // Or one friend could make a newcomer look like a veteran in an evening.
  const isNewJob = earlier && (earlier[installerId] ?? 0) < REPEAT_LIMIT.count;
  await changeTrackRecord(work, installerId, change, isNewJob ? 1 : 0);
}
