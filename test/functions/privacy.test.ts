import { deleteApp } from 'firebase/app';
import { doc, getDoc } from 'firebase/firestore/lite';
import { photoFor } from '@/adapters/media/server/access';
import { clearData } from '@/dev/stack/clearData';
import { MASK } from '@/domain/input/masking';
import { NO_JOB_FILTERS } from '@/domain/jobs/reach';
import { eraseClosedRequests } from '@/functions/src/accounts/personalData/sweeps';
import { contactRef } from '@/functions/src/platform/collections';
import { ageJob } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addRequest, addUser, inboxOf, requestInput } from '../support/data';
import { readJobs } from '../support/jobPages';
import { addModerator, decide } from '../support/moderation';
import { phoneFirestore } from '../support/phoneFirestore';
import { addUpload } from '../support/pictures';
import { addReview } from '../support/profiles';
import { clientOf, isAllowed, loadRules } from '../support/rules';
import { addAccount } from '../support/signIn';
import { collectionsHolding } from '../support/storedText';

let household, installer, stranger;

const read = (user, path: string) => getDoc(doc(clientOf({ uid: user.id, role: user.role }), path));
const mayRead = (user, { id }) => isAllowed(read(user, `requests/${id}`));
function mayList(user) {
  const phone = phoneFirestore(user);
  return isAllowed(readJobs(phone, user.profile, NO_JOB_FILTERS, 1)).finally(() => deleteApp(phone.app));
}
const listedFor = async (user, input = {}) =>
  JSON.parse((await call(user, 'listJobs', input)).json).map(({ id }) => id);

async function post(fields = {}) {
  const input = requestInput({ photoKeys: [await addUpload(household)], ...fields });
  await call(household, 'postRequest', input);
  const apply = (by) =>
    call(by, 'applyToRequest', { requestId: input.id, message: '', proposedAt: input.windowStart });
  const showsPhotoTo = async (viewer) => Boolean(await photoFor(viewer, input.photoKeys[0], 'full'));
  return { input, id: input.id, apply, showsPhotoTo };
}

beforeAll(() => loadRules());
beforeEach(async () => {
  await clearData();
  [household, installer, stranger] = await Promise.all([addAccount(), addInstaller(), addInstaller()]);
});

test('fault: a blocked installer cannot list, read or see the photos of a request, or reply under that household’s review', async () => {
  const review = await addReview(installer, { householdId: household.id });
  const other = await addRequest(await addUser());
  await call(household, 'blockPerson', { userId: installer.id });
  const request = await post({ targetInstallerId: installer.id });
  const reach = async (user) => [
    await mayList(user),
    await mayRead(user, request),
    await request.showsPhotoTo(user),
  ];

  expect([await reach(installer), await reach(stranger)]).toEqual([
    [false, false, false],
    [true, true, true],
  ]);
  expect(await listedFor(installer)).toEqual([other.id]);
  expect(await mayRead(installer, other)).toBe(true);
  expect(await call(installer, 'readJobStatus', { requestId: request.id })).toEqual({ status: null });
  expect(await refusalOf(call(installer, 'replyToReview', { reviewId: review.id, text: 'Liar.' }))).toBe(
    'reply_unavailable',
  );
});

test('an installer lists requests again once the last household that blocked them has relented or left', async () => {
  const second = await addUser();
  for (const blocker of [household, second, stranger])
    await call(blocker, 'blockPerson', { userId: installer.id });
  await call(household, 'unblockPerson', { userId: installer.id });
  expect(await mayList(installer)).toBe(false);
  await call(second, 'deleteAccount');
  expect(await mayList(installer)).toBe(true);
});

test('the call pages through every job but the blocker’s', async () => {
  const other = await addUser();
  const requests = await Promise.all(
    Array.from({ length: 30 }, (_, index) => addRequest(index % 3 ? other : household)),
  );
  await call(household, 'blockPerson', { userId: installer.id });
  const { nextAfterId: afterId } = await call(installer, 'listJobs');

  expect([...(await listedFor(installer)), ...(await listedFor(installer, { afterId }))].sort()).toEqual(
    requests
      .filter(({ householdId }) => householdId === other.id)
      .map(({ id }) => id)
      .sort(),
  );
});

test('fault: an address, a spelled number and a number in a name are masked everywhere, and the accepted installer reads them', async () => {
  await call(household, 'updateAccount', { displayName: 'Suna:0744123456', phone: household.phone });
  const typed = {
    title: 'Centrală, Str. Plopilor nr. 9',
    description:
      'Str. Teilor nr. 14, bl. M3, ap. 52. Chiriașul: zero șapte patru patru unu doi trei patru cinci șase',
  };
  const request = await post(typed);
  const application = await request.apply(installer);
  const original = async () => (await read(installer, contactRef(request.id).path)).data().original;

  expect(await inboxOf(stranger)).toMatchObject([{ about: { title: `Centrală, ${MASK}` } }]);
  expect(await collectionsHolding('Plopilor', 'Teilor', 'M3,', 'patru patru')).toEqual(['private']);
  expect(await collectionsHolding('0744123456')).toEqual(['accountNames', 'private', 'users']);
  expect(await isAllowed(original())).toBe(false);

  await call(household, 'acceptApplication', application);
  expect(await original()).toEqual({ ...typed, householdName: 'Suna:0744123456' });
  await decide(await addModerator(), 'remove', { kind: 'request', id: request.id });
  expect(await collectionsHolding('Plopilor')).toEqual([]);
});

test('an edit that changes only a masked number is stored', async () => {
  const { input } = await post({ description: 'The tenant is at home, on 0744 123 456.' });
  await call(household, 'editRequest', { ...input, description: 'The tenant is at home, on 0755 123 456.' });
  expect((await contactRef(input.id).get()).data().original.description).toContain('0755');
});

test('fault: a review’s request is refused to all but its applicants, and to them too once it is erased', async () => {
  const [request, rival] = [await post(), await addInstaller()];
  await request.apply(rival);
  await call(household, 'acceptApplication', await request.apply(installer));
  await call(household, 'completeRequest', { requestId: request.id });
  const { reviewId } = await call(household, 'createReview', { requestId: request.id, stars: 5 });
  const { requestId } = (await read(stranger, `reviews/${reviewId}`)).data();
  const readers = () =>
    Promise.all([household, installer, rival, stranger].map((user) => mayRead(user, { id: requestId })));

  expect(await readers()).toEqual([true, true, true, false]);
  expect(await call(stranger, 'readJobStatus', { requestId })).toEqual({ status: 'completed' });
  await ageJob(request, 24 * 400);
  await eraseClosedRequests.run({});
  expect(await readers()).toEqual([true, false, false, false]);
});

test('fault: an installer who is rejected, or cancelled on, gets no photos', async () => {
  const request = await post();
  await request.apply(stranger);
  await call(household, 'acceptApplication', await request.apply(installer));
  expect([await request.showsPhotoTo(stranger), await request.showsPhotoTo(installer)]).toEqual([
    false,
    true,
  ]);
  await call(household, 'cancelRequest', { requestId: request.id });
  expect(await request.showsPhotoTo(installer)).toBe(false);
});

test('the reviews of a deleted installer are served only to their authors', async () => {
  const { id } = await addReview(installer, { householdId: household.id });
  await call(installer, 'deleteAccount');
  expect([
    await isAllowed(read(household, `reviews/${id}`)),
    await isAllowed(read(stranger, `reviews/${id}`)),
  ]).toEqual([true, false]);
});
