import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { INSTALLERS_TO_CALL } from '@/constants/requests';
import { installerName } from '@/domain/accounts/names';
import { searchDirectory } from '@/domain/directory/search';
import { isOpen } from '@/domain/lifecycle/state';
import { onCallSearch } from '@/domain/requests/matching';
import type { ServiceRequest } from '@/types/request';
import { alertRef, notify } from '../alerts/notify';
import { blockedEitherWay } from '../blocks/lookUp';
import { directoryReader } from '../directory/reader';
import { sendEvent } from '../lifecycle/sendEvent';
import { changeEach } from '../platform/changeEach';
import { contactRef } from '../platform/collections';
import { scheduled } from '../platform/schedule';
import type { Work } from '../platform/work';
import { takingRequests } from './audience';
import { openRequests } from './readJobs';
import { installersBefore } from './series';

async function suggest(work: Work, request: ServiceRequest): Promise<void> {
  const { id, householdId, category, applicationCount } = request;
  if (!householdId || category === 'unknown' || applicationCount > 0 || !isOpen(request, work.now)) return;
  if (request.windowStart < subHours(work.now, 24)) return;
  const news = { userId: householdId, kind: 'installers_to_call', targetId: id } as const;
  if (await work.read(alertRef(news, work.now))) return;

  const [contact, blocked, { failed }] = await Promise.all([
    work.read(contactRef(id)),
    blockedEitherWay(work, householdId),
    installersBefore(work, request),
  ]);
  const search = onCallSearch(
    { ...(contact ?? request), category },
    new Set([...blocked, ...failed]),
    work.now,
  );
  const found = await searchDirectory(directoryReader, search);
  const profiles = await takingRequests(
    work,
    found.map(({ userId }) => userId),
  );
  const installers = profiles.map((profile) => ({
    id: profile.userId,
    name: installerName(profile),
    phone: profile.phone,
  }));
  if (installers.length > 0) await notify(work, { ...news, request, installers });
}

/** While nobody can be called it goes on looking for a day, in which someone's working hours may begin. */
function suggestToUrgent(now: Date): Promise<number> {
  const unanswered = openRequests.where('urgent', '==', true).where('applicationCount', '==', 0);
  return changeEach(
    unanswered.where('createdAt', '<=', subMinutes(now, INSTALLERS_TO_CALL.afterMinutes)),
    suggest,
  );
}

function suggestAskingOthers(now: Date): Promise<number> {
  return changeEach(openRequests.where('nudgeAt', '<=', now), (work, request) =>
    sendEvent(work, { request, application: null }, { type: 'nudge', by: 'clock' }),
  );
}

export const suggestInstallers = scheduled(
  'suggestInstallers',
  'every 2 minutes',
  async (now) => (await suggestToUrgent(now)) + (await suggestAskingOthers(now)),
);
