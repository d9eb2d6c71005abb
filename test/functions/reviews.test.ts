import { subHours } from 'date-fns/subHours';
import { searchDirectory } from '@/domain/directory/search';
import { findSearch, NO_FILTERS } from '@/domain/find/search';
import { MASK } from '@/domain/input/masking';
import { directoryReader } from '@/functions/src/directory/reader';
import { blockRef } from '@/functions/src/blocks/lookUp';
import { table } from '@/functions/src/platform/collections';
import { settings } from '@/functions/src/platform/settings';
import { Work } from '@/functions/src/platform/work';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import { storeReview } from '@/functions/src/reviews/storeReview';
import type { Review } from '@/types/review';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addRequest, addUser, inboxOf } from '../support/data';
import { addCompletedJob, addReview, changeProfile, directoryRowsOf, profileOf } from '../support/profiles';

const reviewById = async (id: string) => (await table('reviews').doc(id).get()).data();

function changeReview(id: string, change: Partial<Review>) {
  return Work.run(async (work) => {
    const before = await work.read(table('reviews').doc(id));
    await storeReview(work, { before, after: { ...before, ...change } });
  });
}

async function completedJob(starCounts = [0, 0, 0, 0, 0]) {
  const [household, installer] = await Promise.all([addUser(), addInstaller({ starCounts })]);
  const requestId = await addCompletedJob(household, installer);
  const send = (name: string, stars: unknown, text?: string) =>
    call(household, name, { requestId, stars, text });
  return { household, installer, requestId, send };
}

test('a review moves the rating and alerts the installer once; a different second one is refused', async () => {
  const { installer, requestId, send } = await completedJob([0, 0, 0, 0, 2]);
  const { reviewId } = await send('createReview', 4, 'Good. Ring me on 0722 123 456');

  expect(await send('createReview', 4, 'Good. Ring me on 0722 123 456')).toEqual({ reviewId });
  expect(await refusalOf(send('createReview', 1, 'Bad after all'))).toBe('already_reviewed');
  expect(await reviewById(reviewId)).toMatchObject({
    stars: 4,
    text: `Good. Ring me on ${MASK}`,
    authorName: 'Maria P.',
  });
  expect((await table('requests').doc(requestId).get()).data()).toMatchObject({ reviewId });
  expect(await profileOf(installer)).toMatchObject({ ratingCount: 3, ratingAvg: 4.7 });
  expect(await directoryRowsOf(installer)).toMatchObject([{ ratingCount: 3, ratingAvg: 4.7 }]);
  expect(await inboxOf(installer)).toMatchObject([{ type: 'review_received', targetId: reviewId }]);
});

test('a review’s id cannot be traced to its request without the server’s key', async () => {
  const { requestId, send } = await completedJob();
  const { reviewId } = await send('createReview', 4);
  expect(reviewIdOf(requestId)).toBe(reviewId);

  const key = jest.replaceProperty(settings(), 'CODE_HASH_KEY', 'a guess');
  const guessed = reviewIdOf(requestId);
  key.restore();
  expect(guessed).not.toBe(reviewId);
});

test('only its household reviews a request, once completed, with whole stars', async () => {
  const { household, installer, requestId, send } = await completedJob();
  expect(await refusalOf(call(await addUser(), 'createReview', { requestId, stars: 1 }))).toBe('not_found');
  expect(await refusalOf(call(installer, 'createReview', { requestId, stars: 5 }))).toBe('wrong_role');
  for (const status of ['open', 'assigned', 'cancelled', 'expired'] as const) {
    const { id } = await addRequest(household, { status, acceptedInstallerId: installer.id });
    expect(await refusalOf(call(household, 'createReview', { requestId: id, stars: 5 }))).toBe(
      'review_before_completion',
    );
  }
  for (const stars of [0, 6, 4.5, 'many', null])
    expect(await refusalOf(send('createReview', stars))).toBe('invalid_input');
  expect(await refusalOf(send('createReview', 5, 'a'.repeat(1001)))).toBe('invalid_input');
  expect(await refusalOf(send('editReview', 5))).toBe('not_found');
  expect(await profileOf(installer)).toMatchObject({ ratingCount: 0 });
});

test('a block silences the alert and not the review', async () => {
  const { household, installer, send } = await completedJob();
  const block = {
    blockerId: installer.id,
    blockedId: household.id,
    blockedName: 'Maria P.',
    createdAt: new Date(),
  };
  await blockRef(installer.id, household.id).set(block);
  await send('createReview', 1);
  expect(await profileOf(installer)).toMatchObject({ ratingCount: 1 });
  expect(await inboxOf(installer)).toEqual([]);
});

test('an installer who has left cannot be reviewed', async () => {
  const { installer, send } = await completedJob();
  await Promise.all([changeProfile(installer, null), table('users').doc(installer.id).delete()]);
  expect(await refusalOf(send('createReview', 5))).toBe('reviewed_installer_gone');
});

test('its author edits a review for 14 days from its creation', async () => {
  const { installer, requestId, send } = await completedJob();
  const { reviewId } = await send('createReview', 2);
  const createdAt = subHours(new Date(), 14 * 24 - 1);
  await changeReview(reviewId, { createdAt });

  expect(await refusalOf(call(await addUser(), 'editReview', { requestId, stars: 1 }))).toBe('not_found');
  await send('editReview', 5, 'He came back: ion@example.com');
  expect(await reviewById(reviewId)).toMatchObject({ stars: 5, text: `He came back: ${MASK}`, createdAt });

  await changeReview(reviewId, { createdAt: subHours(createdAt, 2) });
  expect(await send('editReview', 5, 'He came back: ion@example.com')).toEqual({ reviewId });
  expect(await refusalOf(send('editReview', 1))).toBe('review_locked');
  expect(await profileOf(installer)).toMatchObject({ ratingAvg: 5, starCounts: [0, 0, 0, 0, 1] });
  expect(await inboxOf(installer)).toHaveLength(1);
});

test('editing never unhides', async () => {
  const { installer, send } = await completedJob();
  const { reviewId } = await send('createReview', 1);
  await changeReview(reviewId, { hidden: true });
  await send('editReview', 3);
  expect(await reviewById(reviewId)).toMatchObject({ stars: 3, hidden: true });
  expect(await profileOf(installer)).toMatchObject({ ratingCount: 0 });
});

test('the reviewed installer replies once, even if the reply is then hidden', async () => {
  const installer = await addInstaller();
  const { id: reviewId } = await addReview(installer);
  const reply = (text: string, author = installer) =>
    refusalOf(call(author, 'replyToReview', { reviewId, text }));

  expect(await reply('Not my review', await addInstaller())).toBe('not_found');
  expect(await reply('  ')).toBe('invalid_input');
  expect(await reply('Thanks! 0744 000 222')).toBe('not refused');
  const answered = await reviewById(reviewId);
  expect(answered.reply.text).toBe(`Thanks! ${MASK}`);
  expect(await reply('Thanks! 0744 000 222')).toBe('not refused');
  expect(await reply('And another thing')).toBe('already_replied');
  expect(await reviewById(reviewId)).toEqual(answered);

  await changeReview(reviewId, { reply: null, replyHidden: true });
  expect(await reply('Once more')).toBe('already_replied');
});

test('many reviews at once, some sent twice, each count once', async () => {
  const installer = await addInstaller();
  const jobs = await Promise.all(
    [5, 5, 5, 4, 4, 3, 2, 1].map(async (stars) => {
      const household = await addUser();
      return { household, input: { requestId: await addCompletedJob(household, installer), stars } };
    }),
  );
  const send = ({ household, input }) => refusalOf(call(household, 'createReview', input));
  const attempts = [...jobs, ...jobs.slice(0, 2)];
  const outcomes = await Promise.all(attempts.map(send));

  // A call that kept losing the lock tells its household to try again.
  for (const [index, outcome] of outcomes.entries())
    expect(outcome === 'server_failed' ? await send(attempts[index]) : outcome).toBe('not refused');
  expect(await profileOf(installer)).toMatchObject({ starCounts: [1, 1, 1, 2, 3] });
  expect(await directoryRowsOf(installer)).toMatchObject([{ ratingCount: 8, ratingAvg: 3.6 }]);
  expect(await inboxOf(installer)).toHaveLength(8);
}, 120_000);

test('fault: with stars 5, 5 and 2, hiding the 2 leaves 5.0 from two reviews, out of Top rated', async () => {
  const installer = await addInstaller({ starCounts: [0, 0, 0, 0, 2], categories: ['water'] });
  const topRated = findSearch({ ...NO_FILTERS, order: 'topRated', categories: ['water'], radiusKm: 10 }, 20, {
    origin: installer.profile,
    blocked: new Set(),
    now: new Date(),
  });
  const { id } = await addReview(installer, { stars: 2 });
  expect(await searchDirectory(directoryReader, topRated)).toMatchObject([{ ratingAvg: 4, ratingCount: 3 }]);

  await changeReview(id, { hidden: true });
  expect(await directoryRowsOf(installer)).toMatchObject([{ ratingAvg: 5, ratingCount: 2 }]);
  expect(await searchDirectory(directoryReader, topRated)).toEqual([]);
});

test('fault: hiding the only review twice leaves no reviews, and nothing negative', async () => {
  const installer = await addInstaller();
  const { id } = await addReview(installer, { stars: 2 });
  await changeReview(id, { hidden: true });
  await changeReview(id, { hidden: true });
  expect(await profileOf(installer)).toMatchObject({
    ratingAvg: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
  });
  await changeReview(id, { hidden: false });
  expect(await profileOf(installer)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});
