import { APPLIANCES } from '@/constants/homes';
import { installerName } from '@/domain/accounts/names';
import { bookingOf, checksToRemindOf, withCheck, type DueCheck } from '@/domain/homes/checks';
import { nameInAlerts } from '@/domain/homes/door';
import type { Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { notify } from '../alerts/notify';
import { isBlockedBetween } from '../blocks/lookUp';
import { requestsUnderWay } from '../lifecycle/liveJobs';
import { storeHome } from '../lifecycle/storeHome';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { scheduled } from '../platform/schedule';
import type { Work } from '../platform/work';
import { takingRequests } from '../requests/audience';

async function remindOf(
  work: Work,
  { id, home, appliance, check, dueOn, installerId }: DueCheck,
): Promise<void> {
  const userId = home.householdId;
  const isInTouch = installerId && !(await isBlockedBetween(work, userId, installerId));
  const profiles = isInTouch ? await takingRequests(work, [installerId]) : [];
  await notify(work, {
    userId,
    kind: 'check_due',
    targetId: id,
    request: {
      category: APPLIANCES[appliance.kind],
      city: home.city,
      title: nameInAlerts(home),
      urgent: false,
    },
    due: { check, on: dueOn },
    installers: profiles.map((profile) => ({
      id: profile.userId,
      name: installerName(profile),
      phone: null,
    })),
  });
}

/** A check that is booked keeps its reminder, which goes out only if that request comes to nothing. */
async function remind(work: Work, home: Home): Promise<void> {
  const today = wallClock(work.now).day;
  const underWay = await requestsUnderWay(work, home.householdId);
  const due = checksToRemindOf(home, today).filter((check) => !bookingOf(check, underWay));
  await Promise.all(due.map((check) => remindOf(work, check)));
  storeHome(
    work,
    due.reduce(
      (soFar, { appliance, check }) => withCheck(soFar, appliance.id, check, { remindedOn: today }),
      home,
    ),
  );
}

export const remindOfChecks = scheduled('remindOfChecks', 'every day 10:05', (now) =>
  changeEach(table('homes').where('remindOn', '<=', wallClock(now).day), remind),
);
