// The fixtures are what version 1.0.0 stored. They are never rewritten: every later version must open them.
import { migrate } from '@/functions/src/migrations/migrate';
import { table } from '@/functions/src/platform/collections';
import phones from '../fixtures/format-1/phones.json';
import { addAlert } from '../support/alerts';
import { restoreFormat1 } from '../support/format1';
import { addCast, jobIn } from '../support/jobStates';
import { askForCode, button, enterCode, input, openTab, radio, shows } from './support/controls';
import { signedInStorage } from './support/signIn';
import { expect, restartOffline, savedFor, setServerTime, test, type OpenApp } from './support/test';

async function signIn(openApp: OpenApp, email: string, path: string) {
  const page = await openApp(null, { path: 'about:blank' });
  await setServerTime(page, phones.recordedAt);
  await page.goto(path);
  await askForCode(page, email);
  await enterCode(page, email);
  return page;
}

/** With no server behind it, so that all it shows comes from the phone. */
async function restorePhone(openApp: OpenApp, id: 'household' | 'installer') {
  const page = await openApp(null, { path: '/metadata.json' });
  await page.context().route(/Firestore|identitytoolkit|securetoken|readClock/, (route) => route.abort());
  await page.clock.setSystemTime(phones.recordedAt);
  const [signIn] = (await signedInStorage(id)).origins[0].localStorage;
  await page.evaluate((stored) => Object.assign(localStorage, stored), {
    ...phones[id],
    [signIn.name]: signIn.value,
  });
  await page.goto('/');
  return page;
}

test('format 1 on the server: both roles sign in and find all that they had', async ({ openApp }) => {
  await restoreFormat1();
  await migrate();
  const page = await signIn(openApp, 'maria@format-1.example', '/');

  await expect(page.getByTestId('installer-card')).toHaveText([
    /Termo Ardeal SRL.*4\.3 \(3\).*2\skm.*Emergencies/,
  ]);
  await button(page, /Termo Ardeal SRL.*km/).click();
  for (const text of ['18547290', '22:00–06:00', 'Boiler serviced: bine.', 'Vă mulțumesc!'])
    await shows(page, text);
  await button(page, 'Back').click();

  await openTab(page, 'Requests');
  await button(page, /Boiler will not start/).click();
  for (const text of ['Str. Teilor nr. 14', '150–250 lei']) await shows(page, text);
  await expect(button(page, /^Photo 1/).locator('img')).toHaveJSProperty('naturalWidth', 16);

  const installer = await signIn(openApp, 'ioan@format-1.example', '/applications');
  await shows(installer, 'Sink is leaking');
});

test('values from a later server break no screen', async ({ openApp }) => {
  const cast = await addCast();
  const job = await jobIn('scheduled', cast);
  const history = [{ event: 'later', by: null, at: new Date(), time: null }];
  await addAlert(cast.household, { type: 'later', about: { category: 'later', city: 'Iași' } });
  await addAlert(cast.household, { type: 'request_expired', kind: 'later' });
  await table('installers')
    .doc(cast.installer.id)
    .update({ categories: ['later', 'thermal'], authorisations: ['later'] });
  await table('requests').doc(job.id).update({ category: 'later', cancelReason: 'later', history });
  await table('applications')
    .doc(job.application.id)
    .update({
      status: 'later',
      'visit.stage': 'later',
      'request.category': 'later',
      estimate: { kind: 'later' },
      history,
    });
  await table('notices').doc('one').set({
    userId: cast.household.id,
    action: 'later',
    kind: 'later',
    reason: 'Why.',
    createdAt: new Date(),
  });

  const [household, installer] = [await openApp(cast.household), await openApp(cast.installer)];
  for (const [page, path, ...texts] of [
    [household, '/inbox', 'You have news', 'Other trade, Iași', 'Request expired'],
    [household, `/requests/${job.id}`, 'Update the app to see this'],
    [household, `/installers/${cast.installer.id}`, 'Ioan Mureșan'],
    [household, '/notices/one', 'A moderator made a decision'],
    [installer, '/applications', 'Update the app to see this'],
    [installer, `/jobs/${job.id}`, 'Update the app to see this'],
  ] as const) {
    await page.goto(path);
    for (const text of texts) await shows(page, text);
    await expect(page.getByText(/\.later/)).toHaveCount(0);
  }
});

test('an app that is too old asks for an update, and keeps the safety card and its saved numbers', async ({
  openApp,
}) => {
  const cast = await addCast();
  await jobIn('scheduled', cast);
  const [household, installer] = [await openApp(cast.household), await openApp(cast.installer)];
  await expect.poll(() => savedFor(household, cast.household)).toContain('openVisits');
  await expect.poll(() => savedFor(installer, cast.installer, 'jobContacts')).toContain('Teilor');

  await table('service').doc('release').set({ oldestAppVersion: '10.0.0' });
  await shows(installer, 'Saved numbers');
  await shows(installer, '+40 722 000 111');
  await shows(household, 'Update the app');
  await restartOffline(household);
  await shows(household, 'Update the app');
  await shows(household, '+40 744 000 222');
  await expect(household.getByRole('tab')).toHaveCount(0);
  await button(household, /gas/i).click();
  await expect(button(household, /112/)).toBeVisible();
});

test('format 1 on the phone: saved lists, a draft and the agenda open with no server', async ({
  openApp,
}) => {
  const household = await restorePhone(openApp, 'household');
  await shows(household, 'Termo Ardeal SRL');
  await openTab(household, 'Favourites');
  await button(household, 'Call Termo Ardeal SRL').click();
  await shows(household, '+40 744 000 222');
  await button(household, 'Close').click();
  await openTab(household, 'Requests');
  await shows(household, 'Boiler will not start');
  await button(household, 'New Request').click();
  await expect(input(household, 'Title')).toHaveValue('An unsent draft');
  await shows(household, 'Str. Morii');

  const installer = await restorePhone(openApp, 'installer');
  await shows(installer, 'Boiler will not start');
  await openTab(installer, 'My Applications');
  await radio(installer, 'Agenda').click();
  await shows(installer, 'Str. Teilor nr. 14');
  await button(installer, /^Notifications/).click();
  await shows(installer, 'New request');
});
