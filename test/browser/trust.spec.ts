import { strFromU8, unzipSync } from 'fflate';
import { photoUrl } from '@/adapters/media/protocol';
import { media } from '@/adapters/media/server/documents';
import { readFile } from 'node:fs/promises';
import { formatPhone } from '@/domain/input/phones';
import { table } from '@/functions/src/platform/collections';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser, requestInput } from '../support/data';
import { addModerator, report } from '../support/moderation';
import { addUpload, factsOf, locatedPhoto } from '../support/pictures';
import { addCompletedJob, addReview, dayFromToday } from '../support/profiles';
import { addAccount, newMobile, proofOf } from '../support/signIn';
import { askForCode, button, enterCode, input, inView, radio, shows } from './support/controls';
import { photoFile } from './support/photos';
import { expect, test } from './support/test';

/** Handlers that run in this process have no media store. */
async function addPhotoTo({ id }: { id: string }, owner: { id: string }) {
  const key = await addUpload(owner);
  await media.doc(key).update({ usedBy: [`requests/${id}`] });
  await table('requests')
    .doc(id)
    .update({ photoKeys: [key] });
  return key;
}

test('fault: a block takes a household’s jobs off an installer’s screen unannounced, and the others keep coming', async ({
  openApp,
}) => {
  const [household, other, installer] = await Promise.all([addUser(), addUser(), addInstaller()]);
  const request = await addRequest(household, { title: 'Behind a block' });
  const page = await openApp(installer);
  await shows(page, 'Behind a block');

  await call(household, 'blockPerson', { userId: installer.id });
  await call(household, 'postRequest', requestInput({ title: 'Posted after the block' }));

  await shows(page, 'No jobs in your area right now');
  await call(other, 'postRequest', requestInput({ title: 'From someone else' }));
  await expect(page.getByTestId('job-card')).toHaveText([/From someone else/]);
  await expect(page.getByText('You do not have access')).toHaveCount(0);

  await page.goto(`/jobs/${request.id}`);
  await shows(page, 'This request is not available.');
  await expect(page.getByText('Behind a block')).toHaveCount(0);
});

test('fault: masked words open to the accepted installer, and the photos leave with a rejection or a cancellation', async ({
  openApp,
}) => {
  const [household, installer, rival] = await Promise.all([addUser(), addInstaller(), addInstaller()]);
  const description = 'Str. Plopilor nr. 9, ap. 52. The tenant is on 0744 123 456.';
  const posted = requestInput({ description });
  const offer = { requestId: posted.id, message: '', proposedAt: posted.windowStart };
  await call(household, 'postRequest', posted);
  await addPhotoTo(posted, household);
  await call(rival, 'applyToRequest', offer);
  const application = await call(installer, 'applyToRequest', offer);
  const path = `/jobs/${posted.id}`;
  const [chosen, rejected] = [await openApp(installer, { path }), await openApp(rival, { path })];
  for (const page of [chosen, rejected]) {
    await shows(page, '[•••]. The tenant is on [•••].');
    await expect(button(page, /Photo 1/)).toBeVisible();
  }

  await call(household, 'acceptApplication', application);
  await expect(chosen.getByTestId('original-words')).toContainText(description);
  await expect(button(rejected, /Photo 1/)).toHaveCount(0);
  await shows(rejected, '[•••]. The tenant is on [•••].');

  await call(household, 'cancelRequest', { requestId: posted.id });
  await expect(button(chosen, /Photo 1/)).toHaveCount(0);
  await expect(chosen.getByText('Plopilor')).toHaveCount(0);
});

test('fault: someone who lost a phone signs it out, moves to a new number, and downloads an archive with their photos', async ({
  openApp,
}) => {
  const provedPhone = newMobile();
  const user = await addAccount({
    provedPhone,
    added: { identifier: provedPhone, at: new Date(), stopHash: '' },
  });
  const [key, next] = [await addPhotoTo(await addRequest(user), user), newMobile()];
  const [lost, page] = [await openApp(user, { path: '/account' }), await openApp(user, { path: '/account' })];
  await shows(lost, user.email);
  const [token] = (await lost.evaluate(() => JSON.stringify(localStorage))).match(
    /(?<=accessToken\W+)[\w.-]+/,
  );
  const photoStatus = async () =>
    (await fetch(photoUrl(process.env.FUNCTIONS_URL, key), { headers: { authorization: `Bearer ${token}` } }))
      .status;
  expect(await photoStatus()).toBe(200);

  await button(page, /^Sign out everywhere else/).click();
  await button(page, 'Sign them out').click();
  await button(page, 'It is mine').click();
  await shows(page, 'You are now signed in only here.');
  await expect(button(lost, 'Send the code')).toBeVisible();
  expect(await photoStatus()).toBe(401);

  await button(page, /^Change \+40/).click();
  await askForCode(page, next, 'Mobile number');
  await enterCode(page, next);
  await button(page, 'I have no access: wait 3 days').click();
  await shows(page, 'It takes effect automatically');
  await button(page, 'Confirm now').click();
  await button(page, `Code to ${user.email}`).click();
  await enterCode(page, user.email);
  await shows(page, 'Done. You now sign in with');

  const download = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(files['data.json'])).account).toMatchObject({ provedPhone: next, phone: next });
  expect(await factsOf(Buffer.from(files[`photos/${key}.jpg`]))).toMatchObject({ width: 80 });
});

test('fault: typing a contact phone at Welcome shows the number, and leads back to the e-mail, even with its codes used up', async ({
  openApp,
}) => {
  const { email, phone } = await addAccount({ phone: newMobile() });
  for (let sent = 0; sent < 5; sent++) await proofOf(email);
  const page = await openApp(null);
  await askForCode(page, phone);
  await enterCode(page, phone);
  await shows(page, `There is no account for ${formatPhone(phone)} yet`);

  await button(page, 'Sign in with my e-mail').click();
  await askForCode(page, email);
  await shows(page, 'The last one that we sent works until then.');
  await enterCode(page, email);
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  expect((await table('users').get()).size).toBe(1);
});

test('fault: a moderator filters the queue, publishes a held review, is stopped by an edit, and reads an appeal', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addAccount(), addInstaller()]);
  const reviews = [];
  for (const text of ['First.', 'Second.', 'Third.']) {
    const requestId = await addCompletedJob(household, installer);
    reviews.push({ requestId, ...(await call(household, 'createReview', { requestId, stars: 5, text })) });
  }
  await report(installer, { kind: 'review', id: reviews[0].reviewId }, 'fraud', 'Never met her.');
  const author = await openApp(household, { path: `/requests/${reviews[2].requestId}` });
  await shows(author, 'Your review is waiting for a moderator');
  const page = await openApp(await addModerator(), { path: '/moderation' });
  const entries = inView(page, 'moderation-entry');
  await expect(entries).toHaveCount(2);

  await page.getByRole('combobox', { name: 'Reason' }).selectOption('Repeated reviews');
  await expect(entries).toHaveText([/Third\./]);
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Review');
  await entries.click();
  await expect(page.getByTestId('review-pattern').getByText('5 stars')).toHaveCount(3);
  await radio(page, 'Publish').click();
  await page.getByRole('checkbox', { name: 'Within the rules' }).click();
  await button(page, 'Apply decision').click();
  await shows(page, 'No case matches these filters');
  await expect(author.getByText('Your review is waiting for a moderator')).toHaveCount(0);

  await page.getByRole('combobox', { name: 'Reason' }).selectOption('All');
  await entries.click();
  await radio(page, 'Dismiss the reports').click();
  await call(household, 'editReview', { ...reviews[0], stars: 1, text: 'An insult.' });
  await button(page, 'Apply decision').click();
  await expect(page.getByTestId('what-changed')).toContainText(/First\..*An insult\./);
  await radio(page, 'Hide').click();
  await page.getByRole('checkbox', { name: 'Abuse' }).click();
  await button(page, 'Apply decision').click();
  await shows(page, 'Content hidden');

  await radio(page, 'Log').click();
  await entries.filter({ hasText: 'Content hidden' }).click();
  await expect(page.getByTestId('as-reported')).toContainText('Never met her.');
  await expect(page.getByTestId('as-decided')).toContainText('An insult.');
  await button(page, 'Close').click();
  await radio(page, 'Accounts').click();
  await input(page, 'Name, phone number or e-mail').fill('popescu');
  await button(page, 'Search').click();
  await expect(entries).toHaveText([/Household.*Maria P\./]);

  const reporter = await openApp(installer, { path: '/inbox' });
  await button(reporter, /Moderation decision/).click();
  await shows(reporter, 'We acted on your report');
});

test('fault: a reply written while the review is edited is held back once, beside both texts', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  await addReview(installer, { householdId: household.id, requestId: 'one', text: 'Fine.', isRepeat: true });
  const page = await openApp(installer, { path: '/profile/reviews' });
  await shows(page, 'Repeat customer');
  await button(page, 'Reply to Maria P.').click();
  await input(page, 'Your reply').fill('Quite right!');
  await call(household, 'editReview', { requestId: 'one', stars: 1, text: 'It leaks.' });
  await expect(page.locator('[aria-modal]')).toContainText(/Fine\..*It leaks\./);

  await button(page, 'Submit').click();
  await shows(page, 'The review has just been edited.');
  await input(page, 'Your reply').fill('I will come back.');
  await button(page, 'Submit').click();
  await expect(page.getByTestId('review-reply')).toContainText('I will come back.');
});

test('an installer says which ANRE they hold and sends its photo; once seen, the profile says so', async ({
  openApp,
}) => {
  const installer = await addInstaller({ authorisations: ['anre', 'iscir'] });
  const own = await openApp(installer, { path: '/profile/edit' });
  await shows(own, 'ANRE issues separate authorisations');
  await own.getByRole('checkbox', { name: 'ANRE gas' }).click();
  await expect(own.getByRole('checkbox', { name: 'ANRE, type not stated' })).toHaveCount(0);
  await button(own, /^ANRE gas: document/).click();
  const chooser = own.waitForEvent('filechooser');
  await own.getByRole('group', { name: 'Photo of the document' }).getByRole('button').click();
  await button(own, /Choose from the gallery/).click();
  await (await chooser).setFiles([photoFile(await locatedPhoto())]);
  await own.getByLabel('Valid until').fill(dayFromToday(200));
  await button(own, 'Send the document').click();
  await shows(own, 'Waiting for a moderator');
  await button(own, 'Save').click();
  await shows(own, 'Profile saved.');

  const page = await openApp(await addModerator(), { path: '/moderation' });
  await page.getByTestId('moderation-entry').click();
  await expect(button(page, /Photo 1/)).toBeVisible();
  await radio(page, 'Mark as seen').click();
  await button(page, 'Apply decision').click();
  await shows(page, 'No reports are waiting');
  await page.goto(`/installers/${installer.id}`);
  await shows(page, 'ANRE gas: document seen');
  await shows(page, 'ISCIR (declared)');
});
