import type { Locator, Page } from '@playwright/test';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addRequest, addUser } from '../support/data';
import { addModerator, report } from '../support/moderation';
import { addReview } from '../support/profiles';
import { violationsOn } from './support/axe';
import { expect, test } from './support/test';

const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const entries = (page: Page) => page.getByTestId('moderation-entry');

async function decide(page: Page, action: string, reason: string) {
  await choose(page, action);
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await press(page, 'Apply decision');
}

async function expectAccessible(page: Page) {
  expect(await violationsOn(page)).toEqual([]);
}

test('a household reports and blocks an installer, a moderator hides the profile, and the installer reads why', async ({
  openApp,
}) => {
  test.slow();
  const installer = await addInstaller({ description: 'Pay me first, in cash.' });
  const household = await openApp(await addUser(), { path: `/installers/${installer.id}` });
  const moderator = await openApp(await addModerator(), { path: '/moderation' });
  await expect(moderator.getByText('No reports are waiting')).toBeVisible();

  await press(household, 'Report this profile');
  await press(household, 'Send report');
  await expect(household.getByText('Choose a reason.')).toBeVisible();
  await choose(household, 'Something else');
  await expect(household.getByText('Tell us what is wrong.')).toBeVisible();
  await household.getByRole('textbox', { name: 'Details' }).fill('He took a deposit and never came.');
  await expectAccessible(household);
  await press(household, 'Send report');
  await expect(household.getByText('Thank you. Your report has been sent.')).toBeVisible();

  await press(household, 'Report this profile');
  await press(household, 'Block Ioan Mureșan');
  await press(household, 'Block');
  await expect(household.getByText('You blocked Ioan Mureșan').first()).toBeVisible();
  await household.goto('/find');
  await expect(household.getByText('No installers match; widen the radius.')).toBeVisible();
  await household.goto('/blocked');
  await press(household, 'Unblock Ioan Mureșan');
  await expect(household.getByText('You have not blocked anyone')).toBeVisible();

  await table('installers').doc(installer.id).update({ description: 'Honest work.' });
  await expect(moderator.getByTestId('count-waiting')).toHaveText('1Waiting');
  await entries(moderator).click();
  await expect(moderator.getByTestId('as-reported')).toContainText(/Pay me first.*He took a deposit/);
  await expect(moderator.getByTestId('as-now')).toContainText('Honest work.');
  await decide(moderator, 'Hide', '');
  await expect(moderator.getByText('Fill in this field.')).toBeVisible();
  await moderator.getByRole('checkbox', { name: 'Misleading' }).click();
  await choose(moderator, 'Dismiss the reports');
  await expect(moderator.getByRole('textbox')).toHaveValue('We checked, and no rule was broken.');
  await choose(moderator, 'Hide');
  await expect(moderator.getByRole('textbox')).toHaveValue('');
  await moderator.getByRole('checkbox', { name: 'Misleading' }).click();
  await expectAccessible(moderator);
  await press(moderator, 'Apply decision');
  await expect(moderator.getByText('No reports are waiting')).toBeVisible();
  await expect(moderator.getByTestId('count-hiddenProfiles')).toHaveText('1Hidden profile');

  const affected = await openApp(installer);
  const reason = affected
    .getByText('False or misleading information is not allowed.')
    .filter({ visible: true });
  await expect(reason).toBeVisible();
  await affected.goto('/inbox');
  await affected.getByRole('button', { name: /Moderation decision/ }).click();
  await expect(affected.getByRole('heading', { name: 'Your profile is hidden' })).toBeVisible();
  await expect(reason).toBeVisible();
  await expect(affected.getByText(process.env.SUPPORT_EMAIL!).filter({ visible: true })).toBeVisible();
});

test('a moderator works from the oldest report, suspends and lifts, finds an unreported review, and reads the log', async ({
  openApp,
}) => {
  const [author, installer, account] = await Promise.all([addUser(), addInstaller(), addModerator()]);
  const request = await addRequest(author, { title: 'Cheap loans here' });
  await addReview(installer, { stars: 1, text: 'He lives at number 14.' });
  await report(installer, { kind: 'request', id: request.id }, 'spam');
  await report(author, { kind: 'profile', id: installer.id });
  await report(
    await addInstaller({ displayName: 'Vasile Pop' }),
    { kind: 'request', id: request.id },
    'fraud',
  );
  const household = await openApp(author, { path: '/moderation' });
  await expect(household.getByRole('tab', { name: 'Find' })).toBeVisible();
  const moderator = await openApp(account, { path: '/account' });
  await press(moderator, 'Moderation');

  await expect(entries(moderator)).toHaveText([/Cheap loans here.*2 reports/, /Ioan Mureșan.*One report/]);
  await entries(moderator).first().click();
  await decide(moderator, 'Suspend the account', 'Repeated advertising.');
  await press(moderator, 'Suspend the account');
  await expect(household.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(household.getByText('Repeated advertising.')).toBeVisible();
  await expect(household.getByRole('button', { name: 'Sign out', exact: true })).toBeVisible();

  await choose(moderator, 'Suspended');
  await entries(moderator).filter({ hasText: 'Repeated advertising.' }).click();
  await decide(moderator, 'Lift the suspension', 'The account had been stolen.');
  await expect(household.getByRole('tab', { name: 'Find' })).toBeVisible();

  await choose(moderator, 'Profiles');
  await moderator
    .getByRole('textbox', { name: 'Name, company or phone number' })
    .pressSequentially('muresan');
  await entries(moderator).click();
  await press(moderator, 'See their reviews');
  await entries(moderator).filter({ hasText: 'He lives at number 14.' }).click();
  await decide(moderator, 'Hide', 'It gives a home address.');
  await expect(entries(moderator)).toContainText('Hidden');

  await choose(moderator, 'Log');
  await expect(entries(moderator)).toHaveText([
    /Content hidden.*Dana I\./,
    /Suspension lifted.*Maria P\./,
    /Account suspended/,
  ]);
  await table('users').doc(account.id).update({ moderator: false });
  await expect(moderator.getByRole('heading', { name: 'Moderation' })).toBeHidden();
});
