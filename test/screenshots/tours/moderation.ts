import { randomUUID } from 'node:crypto';
import { reasonForReader } from '@/domain/moderation/reasons';
import { table } from '@/functions/src/platform/collections';
import type { ModerationAction, ModerationTarget } from '@/types/moderation';
import { call } from '../../support/calls';
import { addModerator, report } from '../../support/moderation';
import { dialog, type Scene, type Tour } from '../scene';
import type { Words } from '../words';

async function decide(action: ModerationAction, target: ModerationTarget, { reason }: Words) {
  await call(await addModerator(), 'moderate', { id: randomUUID(), action, target, reason });
}

function list(view: 'profiles' | 'reviews' | 'suspended' | 'log', prepare?: Scene['act']): Scene {
  return {
    name: `moderation-${view}`,
    act: async (stage) => {
      await prepare?.(stage);
      await stage.press(stage.t(`moderation.views.${view}`), 'radio');
    },
    shows: ({ page }) => page.getByTestId('moderation-entry'),
  };
}

export const moderator: Tour = {
  name: 'moderator',
  user: ({ newcomer }) => newcomer,
  scenes: [
    {
      name: 'queue-empty',
      path: () => '/account',
      act: async ({ newcomer, press, t }) => {
        await table('users').doc(newcomer.id).update({ moderator: true });
        await press(t('account.links.moderation'));
      },
      shows: ({ page, t }) => page.getByText(t('moderation.queue.empty')),
    },
    {
      name: 'queue',
      alsoOffline: true,
      act: async ({ maria, company, rival, requests, words }) => {
        await report(maria, { kind: 'profile', id: company.id }, 'fraud', words.complaint);
        await report(rival, { kind: 'request', id: requests.open.id }, 'spam');
      },
      shows: ({ page }) => page.getByTestId('moderation-entry').nth(1),
    },
    dialog(
      'decision',
      async ({ press, t, words }) => {
        await press(words.company);
        await press(t('moderation.actions.hide.name'), 'radio');
      },
      ({ page }) => page.getByRole('dialog').getByRole('textbox'),
    ),
    list('profiles', ({ company, words }) => decide('hide', { kind: 'profile', id: company.id }, words)),
    list('reviews'),
    list('suspended', ({ rival, words }) => decide('suspend', { kind: 'profile', id: rival.id }, words)),
    list('log'),
  ],
};

export const moderated: Tour = {
  name: 'moderated',
  user: ({ rival }) => rival,
  scenes: [
    {
      name: 'profile-hidden',
      act: ({ rival, words }) => decide('hide', { kind: 'profile', id: rival.id }, words),
      shows: ({ page, words, t }) => page.getByText(reasonForReader(words.reason, t)),
    },
    {
      name: 'moderation-notice',
      alsoOffline: true,
      act: async ({ press, t }) => {
        await press(t('alerts.title'));
        await press(t('alerts.kinds.moderation_notice.title'));
      },
      shows: ({ page, t }) => page.getByText(t('moderation.notice.terms')),
    },
    {
      name: 'restricted',
      act: async ({ page, rival, words }) => {
        await decide('suspend', { kind: 'profile', id: rival.id }, words);
        // When a change ends the last of a page's listeners, the emulator never marks it as complete.
        await page.goto('/');
      },
      shows: ({ page, t }) => page.getByText(t('moderation.notice.outlives')),
    },
  ],
};
