import { subDays } from 'date-fns/subDays';
import { profilePage } from '@/functions/src';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { table } from '@/functions/src/platform/collections';
import { call } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { addModerator, decide } from '../support/moderation';
import { addCompletedJob, addReview } from '../support/profiles';
import { collectionsHolding } from '../support/storedText';
import { servePage } from './support/gatewayServers';
import { addPublicInstaller, openPage } from './support/publicPage';

servePage(profilePage);

async function review(household, installer, text: string) {
  const requestId = await addCompletedJob(household, installer);
  return { requestId, ...(await call(household, 'createReview', { requestId, stars: 5, text })) };
}

const signedTexts = async (installer) => (await openPage(installer)).texts('article h3, article .typed');

test('the page follows a review that is edited, hidden, restored, renamed and left behind', async () => {
  const [installer, maria, moderator] = await Promise.all([
    addPublicInstaller(),
    addUser({ displayName: 'Maria Popescu' }),
    addModerator(),
  ]);
  const { requestId, reviewId: id } = await review(maria, installer, 'Good.');
  expect(await signedTexts(installer)).toEqual(['M. P.', 'Good.']);

  await call(maria, 'editReview', { requestId, stars: 5, text: 'Very good.' });
  expect(await signedTexts(installer)).toEqual(['M. P.', 'Very good.']);
  await decide(moderator, 'hide', { kind: 'review', id });
  expect((await openPage(installer)).html).not.toContain('Very good.');
  await decide(moderator, 'restore', { kind: 'review', id });

  await table('users').doc(maria.id).update({ displayName: 'Ioana Stan' });
  await refreshCopies('users', maria.id);
  expect(await signedTexts(installer)).toEqual(['I. S.', 'Very good.']);
  await call(maria, 'deleteAccount', {});
  expect(await signedTexts(installer)).toEqual(['Former user', 'Very good.']);
});

test('repeated reviews are marked, a held one is not shown, and deleted ones leave no copy', async () => {
  const [installer, maria] = await Promise.all([addPublicInstaller(), addUser()]);
  for (const text of ['First job.', 'Second job.']) await review(maria, installer, text);
  const { newest } = (await table('pageReviews').doc(installer.id).get()).data();
  expect(newest).toMatchObject([{ isRepeat: true }, { isRepeat: true }]);
  await review(maria, installer, 'Third job.');
  expect((await openPage(installer)).texts('article .typed')).toEqual(['Second job.', 'First job.']);

  await call(maria, 'deleteAccount', { alsoReviews: true });
  expect(await collectionsHolding('First job.', 'Second job.')).toEqual([]);
});

test('reviews from before the page was on are shown, and an older one takes a hidden one’s place', async () => {
  const installer = await addInstaller();
  const reviews = [];
  for (let age = 0; age < 12; age += 1)
    reviews.push(await addReview(installer, { text: `Day ${age}`, createdAt: subDays(new Date(), age) }));
  const texts = reviews.map(({ text }) => text);
  await call(installer, 'saveProfile', { publicPage: true });
  expect((await openPage(installer)).texts('article .typed')).toEqual(texts.slice(0, 10));

  await decide(await addModerator(), 'hide', { kind: 'review', id: reviews[0].id });
  expect((await openPage(installer)).texts('article .typed')).toEqual(texts.slice(1, 11));
});

test('reviews that race each other and the switch all reach the page', async () => {
  const installer = await addInstaller();
  await Promise.all([
    addReview(installer, { text: 'One' }),
    call(installer, 'saveProfile', { publicPage: true }),
    addReview(installer, { text: 'Two' }),
  ]);
  expect((await openPage(installer)).texts('article .typed').sort()).toEqual(['One', 'Two']);
});

test.each([
  ['saveProfile', { publicPage: false }],
  ['deleteAccount', {}],
])('the copy goes with the page, on %s', async (name, input) => {
  const installer = await addPublicInstaller();
  await addReview(installer, { text: 'Copied.', reply: { text: 'Thanks.', createdAt: new Date() } });
  expect(await collectionsHolding('Copied.')).toEqual(['pageReviews', 'reviews']);
  await call(installer, name, input);
  expect(await collectionsHolding('Copied.')).toEqual(['reviews']);
});
