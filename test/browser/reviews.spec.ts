import { subDays } from 'date-fns/subDays';
import { sampleReview } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { call } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { addCompletedJob, addReview } from '../support/profiles';
import { expect, test } from './support/test';

test('acceptance 10: four stars move the rating and a second review is refused; the author edits, the installer replies', async ({
  openApp,
}) => {
  const [household, installer] = [await addUser(), await addInstaller()];
  await addReview(installer, { stars: 5, authorName: 'Dan R.', createdAt: subDays(new Date(), 3) });
  const requestId = await addCompletedJob(household, installer);
  const path = `/requests/${requestId}`;
  const [phone, tablet] = [await openApp(household, { path }), await openApp(household, { path })];
  for (const device of [phone, tablet]) await device.getByRole('button', { name: 'Leave a review' }).click();

  await phone.getByRole('button', { name: 'Submit' }).click();
  await expect(phone.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await phone.getByRole('radio', { name: '4 stars' }).click();
  await phone.getByRole('textbox', { name: 'Your experience' }).fill('On time. Ask me on 0722 123 456');
  await expect(phone.getByText('in this text will be hidden')).toBeVisible();
  await phone.getByRole('button', { name: 'Submit' }).click();
  await expect(phone.getByTestId('own-review')).toContainText('On time. Ask me on [•••]');

  await tablet.getByRole('radio', { name: '1 star' }).click();
  await tablet.getByRole('button', { name: 'Submit' }).click();
  await expect(tablet.getByText('You have already reviewed this job.')).toBeVisible();
  await tablet.goto(`/installers/${installer.id}`);
  await expect(tablet.getByTestId('profile-header')).toContainText('4.5 · 2 reviews');

  await phone.getByRole('button', { name: 'Edit review' }).click();
  await phone.getByRole('radio', { name: '3 stars' }).click();
  await phone.getByRole('button', { name: 'Submit' }).click();
  await expect(phone.getByTestId('own-review').getByRole('img', { name: '3 stars' })).toBeVisible();

  const own = await openApp(installer, { path: '/profile/reviews' });
  await expect(own.getByText('4.0 · 2 reviews')).toBeVisible();
  await own.getByRole('button', { name: 'Reply to Maria P.' }).click();
  await own.getByRole('textbox', { name: 'Your reply' }).fill('Thank you!');
  await own.getByRole('button', { name: 'Submit' }).click();
  await expect(phone.getByTestId('review-reply')).toContainText('Thank you!');
  await expect(own.getByRole('button', { name: /^Reply to/ })).toHaveCount(1);
  await expect(own.getByRole('button', { name: /^Reply to/ })).toHaveAccessibleName('Reply to Dan R.');

  await expect(own.getByTestId('review-reply')).not.toContainText('edited after this reply');
  await call(household, 'editReview', { requestId, stars: 1, text: 'It leaks again.' });
  await expect(own.getByTestId('review-reply')).toContainText('edited after this reply');
});

test('nobody is invited to review an installer who has left', async ({ openApp }) => {
  const [household, installer] = [await addUser(), await addInstaller()];
  const page = await openApp(household, { path: `/requests/${await addCompletedJob(household, installer)}` });
  await expect(page.getByText('Leave a review')).toBeVisible();
  await call(installer, 'deleteAccount');
  await expect(page.getByText('Deleted account')).toBeVisible();
  await expect(page.getByText('Leave a review')).toBeHidden();
});

test('a profile pages through its visible reviews, newest first, and says why they are real', async ({
  openApp,
}) => {
  const installer = await addInstaller({ starCounts: [0, 0, 0, 0, 24] });
  const reviews = Array.from({ length: 25 }, (_, age) =>
    sampleReview(installer.id, {
      text: `Job ${age}.`,
      hidden: age === 0,
      createdAt: subDays(new Date(), age),
    }),
  );
  await Promise.all(reviews.map((review) => table('reviews').doc(review.id).set(review)));
  const page = await openApp(await addUser(), { path: `/installers/${installer.id}` });
  const cards = page.getByTestId('review-card');

  await expect(cards.first()).toContainText('Job 1.');
  await expect(page.getByText('Job 24.')).toHaveCount(0);
  await expect(page.getByRole('img', { name: '5 stars: 24 reviews' })).toBeVisible();
  await page.getByRole('button', { name: 'Why reviews are real' }).click();
  await expect(page.getByText('Only from customers')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(async () => {
    await cards.last().evaluate((card) => card.scrollIntoView());
    expect(await cards.last().textContent()).toContain('Job 24.');
  }).toPass();
});
