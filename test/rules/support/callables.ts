import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { CLUJ, daysFromNow, sampleProfile } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import type { User } from '@/types/user';
import { addRequest, requestInput } from '../../support/data';
import { addUpload } from '../../support/pictures';
import { dayFromToday } from '../../support/profiles';
import { newEmail, proofOf } from '../../support/signIn';
import { HOUSEHOLDS, INSTALLERS, LISTED, MEMBERS, type Member, type World } from './world';

type Callable = {
  /** Who succeeds with this input. Everyone else must be refused. */
  by: readonly Member[];
  input(world: World, caller: User): unknown;
  /** `anyone` needs no sign-in at all. */
  also?: 'anyone' | 'suspended';
};

const proof = () => proofOf(newEmail());

/** Gives the caller, if they still have an account, an address to change from. */
async function addressOf({ id }: User, more = {}) {
  const [email, ref] = [newEmail(), table('users').doc(id)];
  if ((await ref.get()).exists) await ref.update({ email, ...more });
  return email;
}

async function photo() {
  const png = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } }).png();
  return { key: randomUUID(), base64: (await png.toBuffer()).toString('base64') };
}

const offer = ({ requests }: World) => ({
  requestId: requests.open.id,
  message: 'I can come at ten.',
  conditions: { callOutLei: 50 },
  proposedAt: daysFromNow(1, '10:00'),
});
const pending = ({ requests }: World) => ({ applicationId: requests.open.applicationId });
const assigned = ({ requests }: World) => ({ requestId: requests.assigned.id });
const review = ({ reviewId }: World) => ({ target: { kind: 'review', id: reviewId } });
const someoneElse = ({ people }: World, caller: User) => ({
  userId: (caller === people.owner ? people.applicant : people.owner).id,
});
const talk = ({ requests, people }: World) => ({
  requestId: requests.open.id,
  installerId: people.applicant.id,
});
const nothing = () => ({});

export const CALLABLES: Record<string, Callable> = {
  requestCode: { by: MEMBERS, also: 'anyone', input: () => ({ identifier: newEmail() }) },
  verifyCode: { by: MEMBERS, also: 'anyone', input: proof },
  readClock: { by: MEMBERS, also: 'anyone', input: nothing },
  addIdentifier: { by: MEMBERS, input: proof },
  changeIdentifier: { by: MEMBERS, input: (_, caller) => addressOf(caller).then(proof) },
  confirmIdentifierChange: {
    by: MEMBERS,
    input: async (_, caller) => {
      const changingTo = newEmail();
      return {
        ...(await proofOf(
          await addressOf(caller, { pendingChange: { identifier: changingTo, alsoPublic: false } }),
        )),
        changingTo,
      };
    },
  },
  cancelIdentifierChange: { by: MEMBERS, input: nothing },
  renewSession: { by: MEMBERS, also: 'suspended', input: nothing },
  signOutElsewhere: { by: MEMBERS, also: 'suspended', input: nothing },
  updateAccount: { by: MEMBERS, input: () => ({ displayName: 'Ana Pop', phone: '0722000333' }) },
  exportMyData: { by: MEMBERS, also: 'suspended', input: nothing },
  deleteAccount: { by: MEMBERS, also: 'suspended', input: nothing },
  registerDevice: { by: MEMBERS, input: () => ({ token: randomUUID(), platform: 'android' }) },
  'media-upload': { by: MEMBERS, input: photo },
  'media-remove': { by: MEMBERS, input: () => ({ key: randomUUID() }) },
  saveProfile: { by: INSTALLERS, input: (_, caller) => sampleProfile(caller) },

  sendAuthorisation: {
    by: INSTALLERS,
    input: async (_, caller) => ({
      kind: 'iscir',
      photoKey: await addUpload(caller),
      expiresOn: dayFromToday(30),
    }),
  },
  listJobs: { by: LISTED, input: () => ({ category: 'thermal', radiusKm: 10 }) },
  readJobStatus: { by: INSTALLERS, input: assigned },
  postRequest: { by: HOUSEHOLDS, input: () => requestInput() },
  editRequest: {
    by: ['owner'],
    input: async ({ people }) => requestInput({ id: (await addRequest(people.owner)).id }),
  },
  answerRequest: {
    by: ['otherInstaller'],
    input: ({ requests }) => ({ requestId: requests.forOne.id, answer: 'decline' }),
  },
  saveHome: { by: HOUSEHOLDS, input: () => ({ ...requestInput(), label: 'Acasă' }) },
  changeHome: {
    by: ['owner'],
    input: ({ homeId }) => ({ homeId, action: 'save_appliance', id: randomUUID(), kind: 'pump' }),
  },
  lookAtRequest: { by: INSTALLERS, input: ({ requests }) => ({ requestId: requests.open.id }) },
  cancelRequest: { by: ['owner'], input: assigned },
  completeRequest: { by: ['owner'], input: assigned },
  applyToRequest: { by: ['otherInstaller', 'acceptedInstaller'], input: offer },
  editApplication: { by: ['applicant'], input: offer },
  withdrawApplication: { by: ['applicant'], input: pending },
  acceptApplication: { by: ['owner'], input: pending },
  reportCannotCome: {
    by: ['acceptedInstaller'],
    input: ({ requests }) => ({ applicationId: requests.assigned.applicationId }),
  },
  changeAgenda: { by: INSTALLERS, input: () => ({ action: 'remove_entry', id: randomUUID() }) },
  changeVisit: {
    by: ['owner', 'acceptedInstaller'],
    input: (world) => ({ ...assigned(world), action: 'propose', at: daysFromNow(2, '10:00') }),
  },
  sendMessage: {
    by: ['owner', 'applicant'],
    input: (world) => ({ ...talk(world), id: randomUUID(), text: 'Hello' }),
  },
  readConversation: { by: ['owner', 'applicant'], input: (world) => ({ ...talk(world), lastId: 'first' }) },
  addToRequest: {
    by: ['owner'],
    input: (world) => ({ ...assigned(world), id: randomUUID(), note: 'No lift.' }),
  },
  correctAddress: {
    by: ['owner'],
    input: (world) => ({ ...assigned(world), ...CLUJ, address: 'Str. Teilor nr. 41' }),
  },
  recordPayment: { by: ['owner'], input: ({ requests }) => ({ requestId: requests.completed.id, lei: 200 }) },
  createReview: { by: ['owner'], input: ({ requests }) => ({ requestId: requests.completed.id, stars: 4 }) },
  editReview: {
    by: ['owner'],
    input: ({ requests }) => ({ requestId: requests.longCompleted.id, stars: 4 }),
  },
  replyToReview: { by: ['acceptedInstaller'], input: ({ reviewId }) => ({ reviewId, text: 'Thank you.' }) },

  reportContent: {
    by: LISTED,
    input: ({ requests }) => ({ target: { kind: 'request', id: requests.open.id }, reason: 'spam' }),
  },
  blockPerson: { by: MEMBERS, input: someoneElse },
  unblockPerson: { by: MEMBERS, input: someoneElse },
  countModeration: { by: ['moderator'], input: nothing },
  listSuspended: { by: ['moderator'], input: nothing },
  listNoShows: { by: ['moderator'], input: nothing },
  readMarket: { by: ['moderator'], input: () => ({ part: 'unanswered' }) },
  findAccounts: { by: ['moderator'], input: () => ({ text: 'Maria' }) },
  inspectContent: { by: ['moderator'], input: review },
  moderate: {
    by: ['moderator'],
    input: (world) => ({ ...review(world), id: randomUUID(), action: 'hide', reason: 'Insults.' }),
  },
};
