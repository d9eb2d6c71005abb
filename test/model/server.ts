import { addHours } from 'date-fns/addHours';
import { daysFromNow, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import type { Job } from '@/domain/lifecycle/state';
import { applicationIdOf } from '@/functions/src/platform/ids';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import { ageJob, closeByItself, runSchedules } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser, kmNorth, requestInput } from '../support/data';
import { categoryOf, hourOf, isNear, type Action, type Kind, type Model, type Part } from './model';

export const DONE = 'not refused';

/** Made once, so that a repeat is the same input even past midnight. */
const MIDNIGHT = daysFromNow(3, '00:00');
const timeOf = (roll: number) => addHours(MIDNIGHT, hourOf(roll));
const REQUEST = requestInput({ windowStart: addHours(MIDNIGHT, 8), windowEnd: addHours(MIDNIGHT, 20) });
const MAX_TRIES = 5;

/** Signs someone up, both in the model and on the server. */
export async function join(model: Model, part: Part, id: string) {
  if (part === 'installer') await addInstaller({}, { id });
  else await addUser({ id, moderator: part === 'moderator' });
  return (model.people[id] = {
    id,
    part,
    standing: 'member',
    hidden: false,
    category: 'thermal',
    isNear: true,
  });
}

/** Six days are past every time on offer, and short of any warning. */
async function ageIf(id: string, suits: (job: Job) => unknown) {
  await ageJob({ id }, (job) => (suits(job) ? 6 * 24 : 0));
  await runSchedules();
}

const isVisitToCome = ({ request, application }: Job) =>
  application?.visit?.stage === 'planned' && (application.visit.at ?? request.windowEnd) > new Date();

const CLOCK: Record<string, (id: string) => Promise<void>> = {
  expire: (id) => ageIf(id, ({ request }) => request.status === 'open'),
  passVisit: (id) => ageIf(id, isVisitToCome),
  leaveAlone: (id) => closeByItself({ id }),
};

function callOf({ kind, id, by, jobId: requestId, personId, roll }: Action) {
  const decision = (action: string, targetKind: string, targetId: string) => [
    'moderate',
    { id, action, target: { kind: targetKind, id: targetId }, reason: 'Against the terms.' },
  ];
  const profile = { ...kmNorth(isNear(roll) ? roll : 35), categories: [categoryOf(roll)] };
  const change = (action: string, more = {}) => ['changeVisit', { requestId, action, ...more }];
  const terms = { requestId, message: 'I can come.', proposedAt: timeOf(roll) };
  const calls: Partial<Record<Kind, unknown[]>> = {
    postAgain: ['postRequest', { ...REQUEST, id, category: categoryOf(roll), replacesId: requestId }],
    offerAgain: ['editApplication', terms],
    propose: change('propose', { at: timeOf(roll) }),
    confirm: change('confirm', { at: timeOf(roll) }),
    decline: change('decline'),
    onMyWay: change('on_my_way', { minutes: 30 }),
    done: change('done'),
    noShow: change('no_show'),
    post: ['postRequest', { ...REQUEST, id, category: categoryOf(roll) }],
    apply: ['applyToRequest', terms],
    withdraw: ['withdrawApplication', { applicationId: applicationIdOf(requestId, by) }],
    accept: ['acceptApplication', { applicationId: applicationIdOf(requestId, personId) }],
    cannotCome: ['reportCannotCome', { applicationId: applicationIdOf(requestId, by) }],
    cancel: ['cancelRequest', { requestId }],
    complete: ['completeRequest', { requestId }],
    review: ['createReview', { requestId, stars: roll }],
    editReview: ['editReview', { requestId, stars: roll }],
    saveProfile: ['saveProfile', sampleProfile(sampleUser({ id: by }), profile)],
    report: ['reportContent', { target: { kind: 'profile', id: personId }, reason: 'fraud' }],
    block: ['blockPerson', { userId: personId }],
    unblock: ['unblockPerson', { userId: personId }],
    deleteAccount: ['deleteAccount', { alsoReviews: roll > 3 }],
    hideReview: decision('hide', 'review', reviewIdOf(requestId)),
    restoreReview: decision('restore', 'review', reviewIdOf(requestId)),
    hideProfile: decision('hide', 'profile', personId),
    restoreProfile: decision('restore', 'profile', personId),
    removeRequest: decision('remove', 'request', requestId),
    removeApplication: decision('remove', 'application', applicationIdOf(requestId, personId)),
    suspend: decision('suspend', 'account', personId),
    lift: decision('lift', 'account', personId),
  };
  return calls[kind] as [name: string, input: object];
}

function sendOnce(model: Model, action: Action): Promise<string> {
  if (action.kind in CLOCK)
    return CLOCK[action.kind](action.jobId).then(
      () => DONE,
      () => 'server_failed',
    );
  const role = model.people[action.by].part === 'installer' ? 'installer' : 'household';
  return refusalOf(call({ id: action.by, role }, ...callOf(action)));
}

/** Runs the real handler. Told that the service had a problem, it tries again, as a person would. */
export async function send(model: Model, action: Action) {
  for (let retries = 0; retries < MAX_TRIES; retries += 1) {
    const answer = await sendOnce(model, action);
    if (answer === 'invalid_input') break;
    if (answer !== 'server_failed') return { answer, retries };
  }
  throw new Error(`The server could not take ${JSON.stringify(action)}.`);
}
