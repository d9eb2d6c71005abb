import { mediaKeeper } from '@gateway/media-keeper';
import { compact, omit } from 'es-toolkit';
import { MAX_APPLIANCES } from '@/constants/homes';
import { checksOf, withAppliance, withCheck } from '@/domain/homes/checks';
import { homeChangeSchema } from '@/domain/homes/schema';
import type { Home, HomeChange } from '@/types/home';
import type { User } from '@/types/user';
import { wallClock } from '@/utils/romanianTime';
import { storePayment } from '../applications/recordPayment';
import { ownJob } from '../lifecycle/readJob';
import { findOwnHome, storeHome } from '../lifecycle/storeHome';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

type ChangeOf<Action> = Extract<HomeChange, { action: Action }>;
type Pictured = { photoKey: string | null } | undefined;

function swapPhoto(
  work: Work,
  { householdId }: Home,
  usedBy: string,
  before: Pictured,
  after?: Pictured,
): Promise<void> {
  return mediaKeeper.changePhotos(work, {
    ownerId: householdId,
    usedBy,
    before: compact([before?.photoKey]),
    after: compact([after?.photoKey]),
  });
}

function swapPlate(work: Work, home: Home, id: string, after?: Pictured): Promise<void> {
  const before = home.appliances.find((one) => one.id === id);
  return swapPhoto(work, home, `homes/${home.id}/appliances/${id}`, before, after);
}

/** Those of every check whose id begins with these parts. */
async function dropReminders(work: Work, { householdId }: Home, ...parts: string[]): Promise<void> {
  const start = `${parts.join('_')}_`;
  const alerts = await work.list(
    table('notifications').where('targetId', '>', start).where('targetId', '<', `${start}~`),
  );
  for (const { id, userId, kind } of alerts)
    if (userId === householdId && kind === 'check_due') work.delete(table('notifications').doc(id));
}

/** Its requests keep their own address and number, and carry on. */
async function removeHome(work: Work, home: Home): Promise<void> {
  const entries = await work.list(table('bookEntries').where('homeId', '==', home.id));
  await Promise.all([
    dropReminders(work, home, home.id),
    ...home.appliances.map(({ id }) => swapPlate(work, home, id)),
    ...entries.map((entry) => swapPhoto(work, home, `bookEntries/${entry.id}`, entry)),
  ]);
  entries.forEach(({ id }) => work.delete(table('bookEntries').doc(id)));
  work.delete(table('homes').doc(home.id));
}

async function saveAppliance(work: Work, home: Home, input: ChangeOf<'save_appliance'>): Promise<void> {
  const checks = home.appliances.find(({ id }) => id === input.id)?.checks ?? {};
  const changed = withAppliance(home, { ...omit(input, ['action', 'homeId']), checks });
  if (changed.appliances.length > MAX_APPLIANCES)
    throw refusal('resource-exhausted', 'too_many_appliances', { max: MAX_APPLIANCES });
  await swapPlate(work, home, input.id, input);
  storeHome(work, changed);
}

async function removeAppliance(work: Work, home: Home, id: string): Promise<void> {
  await Promise.all([swapPlate(work, home, id), dropReminders(work, home, home.id, id)]);
  storeHome(work, { ...home, appliances: home.appliances.filter((one) => one.id !== id) });
}

function dateCheck(
  work: Work,
  home: Home,
  { id, check, doneOn, certifiedUntil }: ChangeOf<'date_check'>,
): void {
  const known = checksOf(home).find((one) => one.appliance.id === id && one.check === check);
  if (!known) throw refusal('not-found', 'not_found');
  // A check on another day was someone else's, for all we know.
  const installerId = doneOn === known.doneOn ? known.installerId : null;
  storeHome(
    work,
    withCheck(home, id, check, { doneOn, certifiedUntil, installerId, typedOn: wallClock(work.now).day }),
  );
}

async function editEntry(work: Work, caller: User, home: Home, input: ChangeOf<'edit_entry'>): Promise<void> {
  const { id, lei = null, warrantyUntil, photoKey } = input;
  const ref = table('bookEntries').doc(id);
  const entry = await work.read(ref);
  if (entry?.homeId !== home.id) throw refusal('not-found', 'not_found');
  await swapPhoto(work, home, ref.path, entry, input);
  work.update(ref, { lei, warrantyUntil, photoKey });
  // A sum that the household has also given towards the usual price is corrected there too.
  const job = await ownJob(work, caller, id);
  if (lei && job.application?.paid) await storePayment(work, job, lei);
}

export const changeHome = transactionCall(
  { name: 'changeHome', who: 'household', perHour: 240, schema: homeChangeSchema },
  async (work, caller, change) => {
    const home = await findOwnHome(work, caller.id, change.homeId);
    if (change.action === 'remove_home') return home && removeHome(work, home);
    if (!home) throw refusal('not-found', 'not_found');
    switch (change.action) {
      case 'save_appliance':
        return saveAppliance(work, home, change);
      case 'remove_appliance':
        return removeAppliance(work, home, change.id);
      case 'date_check':
        return dateCheck(work, home, change);
      case 'edit_entry':
        return editEntry(work, caller, home, change);
    }
  },
);
