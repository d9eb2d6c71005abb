import { subMonths } from 'date-fns/subMonths';
import { clearData } from '@/dev/stack/clearData';
import { mailboxOf } from '@/domain/accounts/identifiers';
import { wordingOf } from '@/domain/reviews/schema';
import { blockRef } from '@/functions/src/blocks/lookUp';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { table } from '@/functions/src/platform/collections';
import { addAcceptedJob, alertKindsOf, contactReader } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser, requestInput } from '../support/data';
import { addModerator, decide } from '../support/moderation';
import { profileOf } from '../support/profiles';
import { addAccount, newEmail, proofOf, signUpAs } from '../support/signIn';
import { collectionsHolding } from '../support/storedText';

let household, installer, moderator;

const reviewOf = async (id: string) => (await table('reviews').doc(id).get()).data();

async function hireAndReview(author, stars: number, rated = installer) {
  const { id: requestId, ...input } = requestInput();
  await call(author, 'postRequest', { id: requestId, ...input });
  const offer = { requestId, message: '', proposedAt: input.windowStart };
  await call(author, 'acceptApplication', await call(rated, 'applyToRequest', offer));
  await call(author, 'completeRequest', { requestId });
  return (await call(author, 'createReview', { requestId, stars })).reviewId;
}

async function rejoin(user) {
  await call(user, 'deleteAccount');
  return signUpAs(user.role, user.email);
}

beforeEach(async () => {
  await clearData();
  [household, installer, moderator] = await Promise.all([addAccount(), addInstaller(), addModerator()]);
});

test('fault: one household repeats five stars under new names; two count, and a moderator sees the pattern in the rest', async () => {
  const ids = [];
  for (const displayName of ['Ana Rus', 'Dan Pop', 'Ion Sava', 'Eva Marc']) {
    await call(household, 'updateAccount', { displayName, phone: household.phone });
    ids.push(await hireAndReview(household, 5));
  }
  await refreshCopies('users', household.id);

  expect(await profileOf(installer)).toMatchObject({ ratingCount: 2, completedJobs: 2 });
  expect(await Promise.all(ids.map(reviewOf))).toMatchObject(
    [false, false, true, true].map((hidden) => ({
      hidden,
      isHeld: hidden,
      isRepeat: true,
      authorName: 'Eva M.',
    })),
  );
  const announced = async () =>
    (await alertKindsOf(installer)).filter((kind) => kind === 'review_received').length;
  expect(await announced()).toBe(2);

  const [third, fourth] = ids.slice(2).map((id) => ({ kind: 'review', id }) as const);
  expect(await call(moderator, 'countModeration')).toMatchObject({ waiting: 2 });
  expect(await call(moderator, 'inspectContent', { target: third })).toMatchObject({
    state: 'waiting',
    actions: ['hide', 'restore', 'suspend'],
    pattern: { reviews: { length: 4 } },
  });
  await decide(moderator, 'restore', third);
  await decide(moderator, 'hide', fourth);
  expect(await call(moderator, 'countModeration')).toMatchObject({ waiting: 0, hiddenReviews: 1 });
  expect([(await profileOf(installer)).ratingCount, await announced()]).toEqual([3, 3]);
});

test('another household’s review, one of another installer, and one a year later count at once', async () => {
  const first = await hireAndReview(household, 5);
  await hireAndReview(household, 5);
  const others = [
    await hireAndReview(await addUser(), 4),
    await hireAndReview(household, 4, await addInstaller()),
  ];
  expect(await Promise.all(others.map(reviewOf))).toMatchObject(
    Array(2).fill({ hidden: false, isRepeat: false }),
  );

  await table('reviews')
    .doc(first)
    .update({ createdAt: subMonths(new Date(), 13) });
  expect(await reviewOf(await hireAndReview(household, 5))).toMatchObject({ hidden: false, isRepeat: true });
});

test('fault: whoever gives one star, is blocked, leaves and rejoins is still blocked, and still the same household', async () => {
  const first = await hireAndReview(household, 1);
  await call(installer, 'blockPerson', { userId: household.id });
  await call(household, 'deleteAccount');
  expect(await collectionsHolding(household.id, household.email)).toEqual([]);
  expect(await collectionsHolding(first)).not.toContain('keptRecords');

  const second = await signUpAs('household', household.email);
  expect(await refusalOf(hireAndReview(second, 1))).toBe('job_unavailable');
  await call(installer, 'unblockPerson', { userId: second.id });
  expect(await reviewOf(await hireAndReview(second, 1))).toMatchObject({ isRepeat: true, hidden: false });

  const third = await rejoin(await rejoin(second));
  const target = { kind: 'review', id: await hireAndReview(third, 1) };
  expect(await profileOf(installer)).toMatchObject({ ratingCount: 2, completedJobs: 2 });
  expect(await call(moderator, 'inspectContent', { target })).toMatchObject({
    pattern: { ofEarlierAccounts: 2 },
  });

  await call(third, 'deleteAccount');
  expect(await collectionsHolding(third.id, 'Alt N')).toEqual([]);
  expect(await call(moderator, 'countModeration')).toMatchObject({ waiting: 1 });
});

test('a blocked installer who rejoins, or adds the old address to a new account, is shut out again', async () => {
  const first = await signUpAs('installer', newEmail());
  await call(household, 'blockPerson', { userId: first.id });
  const second = await rejoin(first);
  expect(second.isShutOut).toBe(true);

  await call(second, 'deleteAccount');
  const third = await addInstaller();
  const { request } = await addAcceptedJob(household, third);
  await call(third, 'addIdentifier', await proofOf(first.email));
  expect((await blockRef(household.id, third.id).get()).exists).toBe(true);
  expect(await contactReader(request)).toBeNull();
});

test('fault: a reply that names its reviewer goes with their account, and cannot be written again', async () => {
  const reviewId = await hireAndReview(household, 1);
  const reply = () =>
    refusalOf(call(installer, 'replyToReview', { reviewId, text: 'Mrs Popescu never paid.' }));
  await reply();
  await call(household, 'deleteAccount');

  expect(await reply()).toBe('reply_unavailable');
  expect(await collectionsHolding('Popescu')).toEqual([]);
});

test('fault: a reply to a review that has just been edited is refused', async () => {
  const reviewId = await hireAndReview(household, 5);
  const seen = await reviewOf(reviewId);
  const reply = (review) =>
    refusalOf(
      call(installer, 'replyToReview', { reviewId, text: 'Quite right!', reviewSeen: wordingOf(review) }),
    );
  await call(household, 'editReview', { requestId: seen.requestId, stars: 1, text: 'He is a thief.' });

  expect([await reply(seen), await reply(await reviewOf(reviewId))]).toEqual([
    'review_changed',
    'not refused',
  ]);
});

test('another spelling of the same mailbox escapes neither a block nor a suspension', async () => {
  const first = await signUpAs('household', newEmail());
  await call(installer, 'blockPerson', { userId: first.id });
  await decide(moderator, 'suspend', { kind: 'account', id: first.id });
  await call(first, 'deleteAccount');

  const second = await signUpAs('household', first.email.replace('@', '+1@'));
  expect([Boolean(second.suspension), (await blockRef(installer.id, second.id).get()).exists]).toEqual([
    true,
    true,
  ]);
  expect(['a.na+x@googlemail.com', 'a.na@yahoo.com', '+40722000111'].map(mailboxOf)).toEqual([
    'ana@gmail.com',
    'a.na@yahoo.com',
    '+40722000111',
  ]);
});
