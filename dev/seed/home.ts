import { randomUUID } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subMonths } from 'date-fns/subMonths';
import { takeBackAlert } from '@/functions/src/alerts/notify';
import { changeEach } from '@/functions/src/platform/changeEach';
import { table } from '@/functions/src/platform/collections';
import type { User } from '@/types/user';
import { shiftMonths, wallClock } from '@/utils/romanianTime';
import { backdateJob } from '../backdate';
import { builtFunctions } from '../builtFunctions';
import { handlerCaller } from '../callHandler';

const call = handlerCaller(builtFunctions);

/** Moves a completed check 23 months back, and saves its address as a home. The next check is then a month away. */
export async function addHome(household: User, door: object, checkId: string): Promise<void> {
  const hours = differenceInHours(new Date(), subMonths(new Date(), 23));
  await changeEach(table('requests').where('id', '==', checkId), (work, request) =>
    backdateJob(work, request, hours),
  );
  await changeEach(table('notifications').where('targetId', '==', checkId), takeBackAlert);

  const [homeId, gas] = [randomUUID(), randomUUID()];
  await call(household, 'saveHome', { ...door, id: homeId, label: 'Acasă' });
  for (const change of [
    // The check has added the boiler already, under its own id.
    {
      action: 'save_appliance',
      id: checkId,
      kind: 'gasBoiler',
      make: 'Ariston',
      model: 'Clas One 24',
      year: 2021,
    },
    { action: 'save_appliance', id: gas, kind: 'gasInstallation' },
    { action: 'date_check', id: gas, check: 'gasCheck', doneOn: shiftMonths(wallClock(new Date()).day, -7) },
  ])
    await call(household, 'changeHome', { ...change, homeId });
}
