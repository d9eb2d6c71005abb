import { sampleProfile } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { lastCodeSentTo } from '../../support/mailbox';
import type { Tour } from '../scene';

const EMAIL = 'elena.rusu@example.com';

export const visitor: Tour = {
  name: 'visitor',
  user: () => null,
  scenes: [
    { name: 'welcome', shows: ({ page }) => page.getByRole('textbox') },
    {
      name: 'safety',
      alsoOffline: true,
      act: ({ press, t }) => press(t('safety.link.title')),
      shows: ({ page, t }) => page.getByText(t('safety.call')),
      leave: ({ press, t }) => press(t('common.back')),
    },
    {
      name: 'welcome-filled',
      act: ({ page }) => page.getByRole('textbox').fill(EMAIL),
      shows: ({ page, t }) => page.getByText(t('account.identifier.haveCode')),
    },
    {
      name: 'code',
      act: ({ press, t }) => press(t('account.identifier.send')),
      shows: ({ page, t }) => page.getByText(t('account.code.title')),
    },
    {
      name: 'sign-up',
      act: async ({ page }) => page.getByRole('textbox').fill((await lastCodeSentTo(EMAIL))!),
      shows: ({ page }) => page.getByRole('radio'),
    },
    {
      name: 'sign-up-errors',
      act: ({ press, t }) => press(t('account.signUp.submit')),
      shows: ({ page }) => page.getByRole('alert'),
    },
    {
      name: 'terms',
      act: ({ press, t }) => press(t('legal.terms.title')),
      shows: ({ page, t }) => page.getByRole('heading', { name: t('legal.terms.title') }),
    },
    ...['privacy', 'credits'].map((name) => ({
      name,
      path: () => `/legal/${name}`,
      shows: ({ page, t }) => page.getByText(t(`legal.${name}.summary`)),
    })),
  ],
};

export const village: Tour = {
  name: 'village',
  user: ({ newcomer }) => newcomer,
  deniesLocation: true,
  scenes: [
    { name: 'location-denied', shows: ({ page, t }) => page.getByText(t('places.denied')) },
    {
      name: 'place-search',
      act: ({ type, t }) => type(t('places.search'), 'Mociu'),
      shows: ({ page }) => page.getByRole('button', { name: 'Mociu' }),
    },
    {
      name: 'find-empty',
      act: ({ press }) => press('Mociu'),
      shows: ({ page, t }) => page.getByText(t('find.empty.widen', { distance: '50 km' })),
    },
    {
      name: 'requests-empty',
      act: ({ press, t }) => press(t('tabs.Requests'), 'tab'),
      shows: ({ page, t }) => page.getByText(t('requests.list.emptyTitle')),
    },
    {
      name: 'favourites-empty',
      act: ({ press, t }) => press(t('tabs.Favourites'), 'tab'),
      shows: ({ page, t }) => page.getByText(t('favourites.none')),
    },
    {
      name: 'inbox-empty',
      act: ({ press, t }) => press(t('alerts.title')),
      shows: ({ page, t }) => page.getByText(t('alerts.inbox.empty')),
    },
    {
      name: 'profile-gone',
      path: () => '/installers/nobody',
      shows: ({ page, t }) => page.getByText(t('profile.gone.title')),
    },
  ],
};

export const newInstaller: Tour = {
  name: 'new-installer',
  user: ({ apprentice }) => apprentice,
  scenes: [
    { name: 'profile-set-up', shows: ({ page, t }) => page.getByText(t('profile.setUp.welcome')) },
    {
      name: 'jobs-without-profile',
      act: ({ press, t }) => press(t('common.back')),
      shows: ({ page, t }) => page.getByText(t('profile.setUp.prompt')),
    },
    {
      name: 'applications-empty',
      act: ({ press, t }) => press(t('tabs.MyApplications'), 'tab'),
      shows: ({ page, t }) => page.getByText(t('jobs.mine.empty.all.title')),
    },
    {
      name: 'jobs-empty',
      act: async ({ apprentice, press, t }) => {
        const profile = sampleProfile(apprentice, { categories: ['water'] });
        await table('installers').doc(apprentice.id).set(profile);
        await press(t('tabs.Jobs'), 'tab');
      },
      shows: ({ page, t }) => page.getByText(t('jobs.empty.title')),
    },
  ],
};
