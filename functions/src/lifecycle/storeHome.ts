import { isEqual } from 'es-toolkit';
import { afterJob } from '@/domain/homes/book';
import { remindOnOf } from '@/domain/homes/checks';
import { isCompletedJob } from '@/domain/lifecycle/outcomes';
import type { Job } from '@/domain/lifecycle/state';
import type { Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

/** Undefined when no home has this id. Another household's is refused. */
export async function findOwnHome(work: Work, householdId: string, id: string): Promise<Home | undefined> {
  const home = await work.read(table('homes').doc(id));
  if (home && home.householdId !== householdId) throw refusal('permission-denied', 'not_found');
  return home;
}

/** The one writer of a home, so that the day of its next reminder always follows its checks. */
export function storeHome(work: Work, home: Home): void {
  work.set(table('homes').doc(home.id), { ...home, remindOn: remindOnOf(home, wallClock(work.now).day) });
}

/** Writes a job into the service book if its work was done, and returns the home with that due date moved. */
export function enterInBook(work: Work, home: Home, job: Job): Home {
  const entered = afterJob(home, job);
  if (entered) work.set(table('bookEntries').doc(entered.entry.id), entered.entry);
  return entered?.home ?? home;
}

/** What a change to a job means for its home's service book. */
export async function updateBook(work: Work, before: Job, job: Job): Promise<void> {
  const { id, homeId } = job.request;
  // The title changes only when a moderator removes it.
  const [was, is] = [before, job].map(({ request, application }) => ({
    title: request.title,
    ...(application?.paid && { lei: application.paid.lei }),
  }));
  if (!homeId) return;
  if (isCompletedJob(job.application) && !isCompletedJob(before.application)) {
    const home = await work.read(table('homes').doc(homeId));
    if (home?.householdId === job.request.householdId) storeHome(work, enterInBook(work, home, job));
  } else if (
    isCompletedJob(job.application) &&
    !isEqual(was, is) &&
    (await work.read(table('bookEntries').doc(id)))
  ) {
    work.update(table('bookEntries').doc(id), { ...is });
  }
}
