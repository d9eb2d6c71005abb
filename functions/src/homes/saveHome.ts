import { compact, isEqual, pick } from 'es-toolkit';
import { MAX_HOMES } from '@/constants/homes';
import { doorContact, isSameDoor } from '@/domain/homes/door';
import { homeSchema } from '@/domain/homes/schema';
import type { Job } from '@/domain/lifecycle/state';
import { locate } from '@/domain/places/bundle';
import type { Home } from '@/types/home';
import { requestsUnderWay } from '../lifecycle/liveJobs';
import { jobOfRequest } from '../lifecycle/readJob';
import { enterInBook, findOwnHome, storeHome } from '../lifecycle/storeHome';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

/** How many of a household's latest requests a new home looks through for its own. */
const REQUESTS_ADOPTED = 20;

/** What was posted at this door before it was a home, oldest first. */
async function earlierJobsAt(work: Work, home: Home, others: Home[]): Promise<Job[]> {
  const own = table('requests').where('householdId', '==', home.householdId);
  const latest = await work.list(own.orderBy('createdAt', 'desc').limit(REQUESTS_ADOPTED));
  const homeless = latest.filter(
    ({ homeId, placeId }) => placeId === home.placeId && !others.some(({ id }) => id === homeId),
  );
  const jobs = await Promise.all(
    homeless.map(async (request) => {
      const contact = await work.read(contactRef(request.id));
      return contact && isSameDoor(home, { ...request, ...contact }) ? jobOfRequest(work, request) : null;
    }),
  );
  return compact(jobs).reverse();
}

export const saveHome = transactionCall(
  { name: 'saveHome', who: 'household', perHour: 120, schema: homeSchema },
  async (work, caller, input) => {
    const stored = await findOwnHome(work, caller.id, input.id);
    const { opener = stored?.opener ?? null } = input;
    const home: Home = {
      householdId: caller.id,
      appliances: [],
      remindOn: null,
      createdAt: work.now,
      ...stored,
      ...locate(input),
      ...pick(input, ['id', 'label', 'address']),
      opener,
    };
    const others = stored ? [] : await work.list(table('homes').where('householdId', '==', caller.id));
    if (others.length >= MAX_HOMES) throw refusal('resource-exhausted', 'too_many_homes', { max: MAX_HOMES });
    const adopted = stored ? [] : await earlierJobsAt(work, home, others);
    for (const { request } of adopted) work.update(table('requests').doc(request.id), { homeId: home.id });
    storeHome(
      work,
      adopted.reduce((soFar, job) => enterInBook(work, soFar, job), home),
    );

    // An installer who is still to come must call the new tenant, not the one who has left.
    if (isEqual(opener, stored?.opener ?? null)) return;
    const atTheDoor = doorContact(opener, caller.phone);
    for (const { id, homeId } of await requestsUnderWay(work, caller.id)) {
      if (homeId !== home.id && !adopted.some(({ request }) => request.id === id)) continue;
      if (!atTheDoor) throw refusal('failed-precondition', 'opener_needed');
      work.update(contactRef(id), atTheDoor);
    }
  },
);
