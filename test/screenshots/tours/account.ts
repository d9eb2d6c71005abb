import { table } from '@/functions/src/platform/collections';
import { call } from '../../support/calls';
import { dialog, type Tour } from '../scene';

export const account: Tour = {
  name: 'account',
  user: ({ maria }) => maria,
  scenes: [
    {
      name: 'account',
      alsoOffline: true,
      path: () => '/account',
      shows: ({ page, t }) => page.getByText(t('account.details.edit')),
    },
    dialog('details', ({ press, t }) => press(t('account.details.edit'))),
    dialog('add-phone', ({ press, t }) => press(t('account.methods.add.provedPhone'))),
    dialog('sign-out', ({ press, t }) => press(t('account.signOut.action'))),
    dialog('sign-out-elsewhere', ({ press, t }) => press(t('account.elsewhere.action'))),
    dialog('delete-account', ({ press, t }) => press(t('account.deletion.action'))),
    {
      name: 'help',
      act: ({ press, t }) => press(t('legal.help.link')),
      shows: ({ page, t }) => page.getByText(t('legal.contact.write')),
      leave: ({ press, t }) => press(t('common.back')),
    },
    {
      name: 'blocked-empty',
      act: ({ press, t }) => press(t('account.links.blocked')),
      shows: ({ page, t }) => page.getByText(t('moderation.blocks.empty')),
    },
    {
      name: 'blocked',
      alsoOffline: true,
      act: ({ maria, company }) => call(maria, 'blockPerson', { userId: company.id }),
      shows: ({ page, t }) => page.getByText(t('moderation.blocks.intro')),
    },
    {
      name: 'inbox',
      alsoOffline: true,
      act: ({ press, t }) => press(t('alerts.bell.unread', { count: 2 })),
      shows: ({ page }) => page.getByTestId('alert'),
    },
    {
      name: 'crashed',
      act: async ({ page, requests: { open } }) => {
        // React cannot draw this title, and rightly complains to the console.
        page.removeAllListeners('console');
        await table('requests').doc(open.id).update('title', { broken: true });
        await page.goto(`/requests/${open.id}`);
      },
      shows: ({ page, t }) => page.getByText(t('crash.title')),
    },
  ],
};
