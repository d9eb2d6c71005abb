import { randomUUID } from 'node:crypto';
import { daysFromNow } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { applicationIdOf } from '@/functions/src/platform/ids';
import type { User } from '@/types/user';
import { ageJob, closeByItself } from './applications';
import { call } from './calls';
import { addInstaller, addUser, requestInput, type Installer } from './data';

export type Cast = { household: User; installer: Installer; rival: Installer };

/** Every call that one request can be the subject of, each with an input that is fine in itself. */
function movesOn(requestId: string, { household, installer, rival }: Cast) {
  const application = { applicationId: applicationIdOf(requestId, installer.id) };
  const terms = {
    requestId,
    proposedAt: daysFromNow(1, '10:00'),
    estimate: { kind: 'amount', minLei: 180, maxLei: 180 },
  };
  const proposed = daysFromNow(3, '14:00');
  const change =
    (action: string, more = {}) =>
    (by: User) =>
      call(by, 'changeVisit', { requestId, action, ...more });
  const hoursAfterVisit = (hours: number) => () =>
    ageJob({ id: requestId }, ({ application }) => (application.visit.at - Date.now()) / 3_600_000 + hours);
  return {
    post: (fields = {}) => call(household, 'postRequest', requestInput({ id: requestId, ...fields })),
    edit: (by = household) => call(by, 'editRequest', requestInput({ id: requestId, title: 'No hot water' })),
    cancel: (by = household) => call(by, 'cancelRequest', { requestId }),
    complete: (by = household) => call(by, 'completeRequest', { requestId }),
    replace: (by = household) => call(by, 'postRequest', requestInput({ replacesId: requestId })),
    review: (by = household) => call(by, 'createReview', { requestId, stars: 1 }),
    accept: (by = household) => call(by, 'acceptApplication', application),
    apply: (by: User = installer) => call(by, 'applyToRequest', terms),
    revise: (by: User = installer) => call(by, 'editApplication', { ...terms, message: 'With the part.' }),
    withdraw: (by: User = installer) => call(by, 'withdrawApplication', application),
    cannot_come: (by: User = installer) => call(by, 'reportCannotCome', application),
    propose: change('propose', { at: daysFromNow(4, '11:00') }),
    proposeOnce: change('propose', { at: proposed }),
    confirm: change('confirm', { at: proposed }),
    decline: change('decline'),
    on_my_way: (by: User = installer) => change('on_my_way', { minutes: 30 })(by),
    done: (by: User = installer) => change('done')(by),
    no_show: (by = household) => change('no_show')(by),
    setOff: () => change('on_my_way', { minutes: 45 })(installer),
    chooseRival: async () => call(household, 'acceptApplication', await call(rival, 'applyToRequest', terms)),
    blockAndUnblock: async () => {
      for (const name of ['blockPerson', 'unblockPerson'])
        await call(household, name, { userId: installer.id });
    },
    takeTime: () => table('applications').doc(application.applicationId).update({ timeTaken: true }),
    timeComes: hoursAfterVisit(0.25),
    daysPass: hoursAfterVisit(72),
    windowPasses: () => ageJob({ id: requestId }, 72),
    closesByItself: () => closeByItself({ id: requestId }),
  };
}

type Moves = ReturnType<typeof movesOn>;
type Step = keyof Moves | ((moves: Moves, cast: Cast) => unknown);

const BOOKED: Step[] = ['apply', 'accept'];

/** How the real calls bring a posted request into each state. A name begins with its state. */
export const WAYS_TO_STATES = {
  open: [],
  applied: ['apply'],
  withdrawn: ['apply', 'withdraw'],
  rejected: ['apply', 'chooseRival'],
  taken: ['chooseRival'],
  expired: ['windowPasses'],
  unscheduled: ['apply', 'takeTime', 'accept'],
  scheduled: BOOKED,
  'scheduled-proposed': [...BOOKED, (moves, { household }) => moves.proposeOnce(household)],
  'scheduled-on-the-way': [...BOOKED, 'setOff'],
  due: [...BOOKED, 'timeComes'],
  overdue: [...BOOKED, 'daysPass'],
  done: [...BOOKED, 'timeComes', 'done'],
  out_of_touch: [...BOOKED, 'daysPass', 'blockAndUnblock'],
  called_off: [...BOOKED, 'cannot_come'],
  no_show: [...BOOKED, 'timeComes', 'no_show'],
  completed: [...BOOKED, 'timeComes', 'complete'],
  'completed-by-itself': [...BOOKED, 'closesByItself'],
  'completed-no-show-replaced': [...BOOKED, 'timeComes', 'no_show', 'replace'],
  cancelled: [...BOOKED, 'cancel'],
} satisfies Record<string, Step[]>;

export async function jobIn(name: keyof typeof WAYS_TO_STATES, cast: Cast, fields = {}) {
  const id = randomUUID();
  const moves = movesOn(id, cast);
  await moves.post(fields);
  for (const step of WAYS_TO_STATES[name])
    await (typeof step === 'string' ? moves[step]() : step(moves, cast));
  return { id, application: { id: applicationIdOf(id, cast.installer.id) }, ...moves };
}

export async function addCast(): Promise<Cast> {
  return {
    household: await addUser(),
    installer: await addInstaller(),
    rival: await addInstaller({ displayName: 'Vasile Pop' }),
  };
}
