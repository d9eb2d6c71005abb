import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { expireRequests } from '@/functions/src';
import { applicationIdOf } from '@/functions/src/applications/offer';
import { table } from '@/functions/src/platform/collections';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import { Work } from '@/functions/src/platform/work';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser, kmNorth, requestInput } from '../support/data';
import { categoryOf, isNear, type Action, type Kind, type Model, type Part } from './model';

export const DONE = 'not refused';

/** Made once, so that a repeat is the same input even past midnight. */
const REQUEST = requestInput();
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

async function passWindowOf(requestId: string) {
  await Work.run(async (work) => {
    const ref = table('requests').doc(requestId);
    if ((await work.read(ref))?.status !== 'open') return;
    const windowEnd = new Date(work.now.getTime() - 3_600_000);
    work.update(ref, { windowEnd });
    for (const { id } of await work.list(table('applications').where('requestId', '==', requestId)))
      work.update(table('applications').doc(id), { 'request.windowEnd': windowEnd });
  });
  await expireRequests.run({ scheduleTime: new Date().toISOString() });
}

function callOf({ kind, id, by, jobId: requestId, personId, roll }: Action) {
  const decision = (action: string, targetKind: string, targetId: string) => [
    'moderate',
    { id, action, target: { kind: targetKind, id: targetId }, reason: 'Against the terms.' },
  ];
  const profile = { ...kmNorth(isNear(roll) ? roll : 35), categories: [categoryOf(roll)] };
  const calls: Record<Exclude<Kind, 'expire'>, unknown[]> = {
    post: ['postRequest', { ...REQUEST, id, category: categoryOf(roll) }],
    apply: ['applyToRequest', { requestId, message: 'I can come.', proposedAt: REQUEST.windowEnd }],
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
  if (action.kind === 'expire')
    return passWindowOf(action.jobId).then(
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
