import type { Page } from '@playwright/test';
import { daysFromNow } from '@/dev/sampleDocuments';
import { wallClock } from '@/utils/romanianTime';
import { agendaOf, COMPANY } from '../support/agenda';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser } from '../support/data';
import { button, input, inView, openTab, radio, shows } from './support/controls';
import { expect, restartOffline, savedFor, test } from './support/test';

const cards = (page: Page) => inView(page, 'agenda-card');

test('four visits fit on one screen, each with Call and its step, and a company says who goes', async ({
  openApp,
}) => {
  const [household, company] = await Promise.all([addUser(), addInstaller(COMPANY)]);
  const agenda = agendaOf(company);
  const address = 'Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52';
  const jobs = [];
  for (const time of ['09:00', '10:00', '14:00', '17:00'])
    jobs.push(await agenda.book(household, time, { title: `Boiler at ${time}`, address }));
  await call(household, 'changeVisit', {
    requestId: jobs[2].id,
    action: 'propose',
    at: daysFromNow(1, '13:00'),
  });
  await agenda.hire('Dan');

  const page = await openApp(company, { path: '/applications' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await radio(page, 'Agenda').click();
  await expect(button(page, 'Call Maria P.')).toHaveCount(4);
  await expect(button(page, /^(Choose who goes|Answer): Boiler/)).toHaveCount(4);
  await expect(cards(page).last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /4 jobs/ })).toBeChecked();
  await expect(page.getByText('Overlaps')).toHaveCount(2);

  await button(page, 'Technicians').click();
  await input(page, 'New technician').fill(' Sorin ');
  await button(page, 'Add the technician').click();
  await expect(button(page, 'Rename Sorin')).toBeVisible();
  await expect(input(page, 'New technician')).toHaveValue('');
  await button(page, 'Close').click();
  await expect(page.getByText('Overlaps')).toHaveCount(0);

  await agenda.assign(jobs[1], 'Dan');
  await button(page, 'Choose who goes: Boiler at 09:00').click();
  await expect(page.getByRole('radio', { name: /^Dan/ })).toContainText('Has a job at 10:00');
  await page.getByRole('radio', { name: /^Sorin/ }).click();
  await expect(page.getByRole('radio', { name: /^Sorin/ })).toBeChecked();
  await button(page, 'Share the job’s details').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^Boiler at 09:00\n.*\d{4}, 09:00\n.*ap\. 52, Cluj-Napoca\nOn the map: 46\..*\+40\s722\s000\s111.*Sorin$/s,
    );
  await button(page, 'Close').click();

  await button(page, 'Answer: Boiler at 14:00').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cards(page)).toHaveText([/^09:00.*Sorin/, /^10:00.*Dan/, /^13:00/, /^17:00/]);
  await button(page, 'Next week').click();
  await shows(page, 'Nothing planned');

  await shows(await openApp(household, { path: `/requests/${jobs[0].id}` }), 'Sorin is coming');
});

test('an appointment and time off move the suggested time, and open offline', async ({ openApp }) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const dayIn = (days: number) => wallClock(daysFromNow(days, '12:00')).day;
  await addRequest(household, { windowStart: daysFromNow(1, '09:00'), windowEnd: daysFromNow(2, '18:00') });
  const page = await openApp(installer, { path: '/applications' });
  await radio(page, 'Agenda').click();

  await button(page, 'Add time off').click();
  await page.getByLabel('First day').fill(dayIn(1));
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText(['Time offTomorrow, all day']);

  await button(page, 'Add an appointment').click();
  await input(page, 'Job').fill('Kitchen tap');
  await page.getByLabel('From: day').fill(dayIn(2));
  await page.getByLabel('From: time').selectOption('09:30');
  await input(page, 'Customer’s phone').fill('0722');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert').first()).toBeVisible();
  await input(page, 'Customer’s phone').fill('0722 000 333');
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/^09:30Kitchen tapOwn appointment/]);
  await expect(button(page, 'Technicians')).toHaveCount(0);

  // What another device adds to an open entry is not saved over.
  await cards(page).getByText('Kitchen tap').click();
  const agenda = agendaOf(installer);
  await agenda.save({ ...(await agenda.stored()).entries.at(-1), address: 'Str. Morii 7' });
  await expect(input(page, 'Address')).toHaveValue('Str. Morii 7');
  await button(page, 'Close').click();

  await openTab(page, 'Jobs');
  await page.getByTestId('job-card').click();
  await expect(button(page, /^Send now: (?!Tomorrow).*11:30$/)).toBeVisible();
  await button(page, 'Back').click();

  await expect.poll(() => savedFor(page, installer, 'agenda')).toContain('722000333');
  await expect.poll(() => savedFor(page, installer)).toContain('openVisits');
  expect(await savedFor(page, installer)).not.toContain('722000333');
  await restartOffline(page);
  await openTab(page, 'My Applications');
  await radio(page, 'Agenda').click();
  await expect(page.getByRole('radio', { name: /one job/ })).toBeChecked();
  await button(page, 'Call Kitchen tap').click();
  await shows(page, '+40 722 000 333');
});
