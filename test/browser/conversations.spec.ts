import type { Page } from '@playwright/test';
import { daysFromNow } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { call } from '../support/calls';
import { conversationOf } from '../support/conversations';
import { addInstaller } from '../support/data';
import { addCast, jobIn } from '../support/jobStates';
import { storeAll, times } from '../support/longLists';
import { plainPicture } from '../support/pictures';
import { button, input, inView, openTab, radio, shows } from './support/controls';
import { chooseFromGallery, openNewRequest, photoFile } from './support/photos';
import { storedRequests } from './support/requests';
import { expect, restartOffline, savedFor, test } from './support/test';
import { PROBE } from './support/tour';
import { watchTraffic } from './support/traffic';

const field = (page: Page) => input(page, 'Write a message');
const bubble = (page: Page, text: string) => inView(page, 'message').filter({ hasText: text });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click();

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

test('a question, an answer with a photo, an application and its acceptance, with no reload', async ({
  openApp,
}) => {
  const cast = await addCast();
  const job = await jobIn('open', cast);
  const his = await openApp(cast.installer, { path: `/jobs/${job.id}` });
  const hers = await openApp(cast.household, { path: `/requests/${job.id}` });

  await button(his, 'Ask a question').click();
  await button(his, 'Which floor is it on?').click();
  await expect(bubble(his, 'Which floor')).toContainText('Sent');
  await button(hers, /Ioan Mureșan.*1 new message/).click();
  await expect(bubble(his, 'Which floor')).toContainText('Read');

  await chooseFromGallery(hers, [photoFile(await plainPicture(80, 60).jpeg().toBuffer())]);
  await write(hers, 'The eighth. Call 0722 000 111');
  await expect(bubble(his, 'The eighth. Call [•••]').locator('img[src^="blob:"]')).toBeVisible();

  await button(his, 'Apply').click();
  await input(his, 'Estimate in lei').fill('de la 450 lei');
  await tick(his, 'Without materials');
  await button(his, 'Send application').click();
  await expect(inView(hers, 'terms')).toContainText('from 450 lei · Without materials');
  await button(hers, 'Accept').click();
  await button(hers, 'Yes, accept').click();

  await expect(inView(his, 'messages')).toContainText('Installer chosen');
  await expect(bubble(his, 'Call 0722 000 111')).toBeVisible();
});

test('a message that is refused, cut off or half written keeps its text, and a retry never doubles it', async ({
  openApp,
}) => {
  const cast = await addCast();
  const job = await jobIn('applied', cast);
  const talk = conversationOf(job, cast.installer);
  const page = await openApp(cast.household, talk);

  await write(page, '  ');
  await shows(page, 'Write something or add a photo.');
  await write(page, 'a'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText(/\b(1|one) character/i);
  await expect(field(page)).toHaveValue('a'.repeat(2001));

  await page.route('**/sendMessage', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await write(page, 'Reply lost');
  await expect(bubble(page, 'Reply lost')).toContainText('Sent');
  await page.route('**/sendMessage', (route) => route.abort(), { times: 1 });
  await write(page, 'Never left');
  await expect(bubble(page, 'Never left')).toContainText('Not sent');
  await field(page).fill('Half writ');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Half writ');

  await page.reload();
  await expect(field(page)).toHaveValue('Half writ');
  expect(await talk.texts()).toEqual(['Reply lost']);
  await button(page, 'Try again').click();
  await expect.poll(talk.texts).toEqual(['Reply lost', 'Never left']);
  await job.withdraw();
  await shows(page, 'This conversation is closed.');
  await shows(page, 'Half writ');
});

test('2,000 messages open with the same reads as 30, page back by cursor, and the latest open offline', async ({
  openApp,
}) => {
  const cast = await addCast();
  const reads = [];
  let page: Page;
  for (const count of [30, 2000]) {
    const installer = await addInstaller();
    const talk = conversationOf(await jobIn('open', cast), installer);
    await talk.say(installer, 'Newest');
    await storeAll(
      times(count - 1, (index) => [
        `conversations/${talk.id}/messages/m${index}`,
        {
          id: `m${index}`,
          by: 'household',
          text: `Older ${index + 1}.`,
          photoKeys: [],
          createdAt: new Date(Date.now() - (index + 1) * 60_000),
        },
      ]),
    );
    page = await openApp(installer, { path: 'about:blank' });
    await page.addInitScript(PROBE);
    const traffic = await watchTraffic(page);
    await page.goto(`/jobs/${talk.id.split('_')[0]}`);
    await button(page, /^Send now/).click({ trial: true });
    await traffic.cost();
    await button(page, 'Ask a question').click();
    await expect(bubble(page, 'Newest')).toBeInViewport();
    reads.push((await traffic.cost()).reads);
  }
  expect(reads[1]).toBe(reads[0]);
  expect(reads[0]).toBeGreaterThanOrEqual(30);

  await expect(async () => {
    await inView(page, 'messages').evaluate((list) => (list.scrollTop += 600));
    await expect(bubble(page, 'Older 40.')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Newest');
  await restartOffline(page);
  await expect(bubble(page, 'Newest')).toBeInViewport();
});

test('unread marks lead from each list to the message, and a conversation stays in reach after "Find someone else"', async ({
  openApp,
}) => {
  const cast = await addCast();
  const job = await jobIn('scheduled', cast);
  const talk = conversationOf(job, cast.installer);
  await talk.say(cast.household, 'My neighbour is on 0733 000 444');
  const his = await openApp(cast.installer, { path: '/applications' });
  await inView(his, 'own-application-card').getByText('1 new message').click();
  await button(his, '1 new message').click();
  await expect(bubble(his, '0733 000 444')).toBeVisible();
  await expect.poll(() => savedFor(his, cast.installer)).toContain('My neighbour is on [•••]');
  await button(his, 'I will call you shortly').dblclick();
  await expect(bubble(his, 'shortly')).toContainText('Sent');

  await job.cannot_come();
  const hers = await openApp(cast.household, { path: '/requests' });
  await inView(hers, 'request-card').getByText('1 new message').click();
  await button(hers, 'Find someone else').click();
  await shows(hers, 'Conversations from other postings');
  await button(hers, /Ioan Mureșan.*1 new message/).click();
  await expect(bubble(hers, 'shortly')).toBeVisible();
  await hers.goto('/inbox');
  await button(hers, /New message/).click();
  await shows(hers, 'This conversation is closed.');
});

test('"Send now" reuses the saved greeting and conditions, and never an earlier message', async ({
  openApp,
}) => {
  const cast = await addCast();
  const [first, second] = [await jobIn('open', cast), await jobIn('open', cast)];
  const page = await openApp(cast.installer, { path: `/jobs/${first.id}` });
  await button(page, 'My greeting').click();
  await input(page, 'Greeting').fill('Hello!');
  await button(page, 'Save').click();
  await button(page, 'Apply').click();
  await expect(input(page, 'Message')).toHaveValue('Hello!');
  await input(page, 'Message').fill('Mrs Popescu, it is the pump.');
  await input(page, 'Call-out fee in lei').fill('50,5');
  await tick(page, '24 months');
  await button(page, 'Send application').click();
  await expect.poll(() => savedFor(page, cast.installer, 'priceConditions')).toContain('24');

  await page.goto(`/jobs/${second.id}`);
  await button(page, /^Send now/).click();
  await shows(page, 'Application sent');
  expect((await table('applications').doc(second.application.id).get()).data()).toMatchObject({
    message: 'Hello!',
    conditions: { callOutLei: 50.5, warrantyMonths: 24 },
  });
});

test('a service’s answers reach the job, four applications fit one screen, and a note reaches them all', async ({
  openApp,
}) => {
  const { household } = await addCast();
  const installers = await Promise.all(times(4, () => addInstaller({ categories: ['ventilation'] })));
  await table('usualPrices').doc('airConditionerFitting').set({ minLei: 450, maxLei: 700, jobs: 12 });
  const page = await openApp(household);
  await shows(page, /^Cluj-Napoca/);
  await openNewRequest(page);
  await button(page, 'All services').click();
  await input(page, 'Search services').fill('montaj aer');
  await radio(page, 'Air-conditioner fitting').click();
  await shows(page, 'Usually 450–700 lei');
  for (const answer of ['2', 'Concrete']) await tick(page, answer);
  await input(page, 'Street').fill('Str. Teilor');
  await button(page, 'Post the request').click();
  await shows(page, 'We alerted 4 installers');

  const [{ id: requestId }] = await storedRequests();
  for (const [index, estimate] of ['1.100', '100 lei/ora', 'de la 900', '1.250'].entries()) {
    const terms = {
      estimate,
      message: 'For both, with 3 m of pipe.',
      conditions: { withMaterials: true, warrantyMonths: 24 },
    };
    await call(installers[index], 'applyToRequest', {
      requestId,
      proposedAt: (await storedRequests())[0].windowEnd,
      ...terms,
    });
  }
  const rows = inView(page, 'application-card');
  await expect(rows.nth(3)).toBeInViewport({ ratio: 1 });

  const his = await openApp(installers[0], { path: `/jobs/${requestId}` });
  await expect(inView(his, 'job-summary')).toContainText(/How many: 2.*Wall: Concrete/);
  await button(page, 'Add a note or photos').click();
  await input(page, 'Note').fill('The lift is out of order.');
  await button(page, 'Send to everyone').click();
  await expect(inView(his, 'job-summary')).toContainText('The lift is out of order.');
});

test('a household corrects the address of a visit, and afterwards says what it paid', async ({ openApp }) => {
  const cast = await addCast();
  const job = await jobIn('scheduled', cast, { service: 'boiler', windowEnd: daysFromNow(1, '12:00') });
  const hers = await openApp(cast.household, { path: `/requests/${job.id}` });
  const his = await openApp(cast.installer, { path: `/jobs/${job.id}` });
  await button(hers, 'Correct the address').click();
  await input(hers, 'Number').fill('41');
  await button(hers, 'Save').click();
  await shows(his, /Teilor nr\. 41/);

  await job.complete();
  await button(hers, /^What did you pay/).click();
  await input(hers, 'Total in lei').fill('1.250,5');
  await button(hers, 'Save').click();
  await shows(hers, /You paid 1\s250\.50\slei/);
});

test('an installer lists a service, and Find finds it by its trade’s word', async ({ openApp }) => {
  const { household } = await addCast();
  const installer = await addInstaller({ displayName: 'Radu Frig', categories: ['ventilation'] });
  await addInstaller({ displayName: 'Dan Aer', categories: ['ventilation'] });
  const his = await openApp(installer);
  await openTab(his, 'Profile');
  await button(his, 'Edit profile').click();
  await tick(his, 'Cold room');
  await button(his, /^Save/).click();
  await expect
    .poll(async () => (await table('installers').doc(installer.id).get()).data().services)
    .toEqual(['coldRoom']);

  const hers = await openApp(household);
  await button(hers, 'Search by name or service').click();
  await input(hers, 'Name or service').fill('frigorific');
  await expect(inView(hers, 'installer-card')).toHaveCount(2);
  await button(hers, 'Cold room').click();
  await expect(inView(hers, 'installer-card')).toHaveText([/Radu Frig/]);
});
