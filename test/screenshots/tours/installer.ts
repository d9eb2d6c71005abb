import { shiftDay, wallClock } from '@/utils/romanianTime';
import { table } from '@/functions/src/platform/collections';
import { dialog, type Tour } from '../scene';

export const installer: Tour = {
  name: 'installer',
  user: ({ ioan }) => ioan,
  scenes: [
    { name: 'jobs', alsoOffline: true, shows: ({ page }) => page.getByTestId('job-card') },
    dialog('job-distance', ({ press }) => press('25 km')),
    {
      name: 'jobs-map',
      act: ({ press, t }) => press(t('common.map'), 'radio'),
      shows: ({ page }) => page.getByTestId('map'),
      leave: ({ press, t }) => press(t('common.list'), 'radio'),
    },
    {
      name: 'job',
      alsoOffline: true,
      act: ({ press, requests }) => press(requests.unanswered.description),
      shows: ({ page, t }) => page.getByText(t('jobs.apply.title')),
    },
    dialog('apply', ({ press, t }) => press(t('jobs.apply.action'))),
    {
      name: 'applications',
      alsoOffline: true,
      act: async ({ press, t }) => {
        await press(t('common.back'));
        await press(t('tabs.MyApplications'), 'tab');
      },
      shows: ({ page, words }) => page.getByText(words.address),
    },

    {
      name: 'agenda',
      alsoOffline: true,
      act: ({ press, t }) => press(t('jobs.mine.agenda'), 'radio'),
      shows: ({ page, words }) => page.getByText(words.address),
    },
    {
      name: 'job-accepted',
      alsoOffline: true,
      act: ({ press, requests }) => press(requests.assigned.title),
      shows: ({ page, t }) => page.getByText(t('jobs.detail.contact')),
      leave: ({ press, t }) => press(t('common.back')),
    },
    {
      name: 'own-profile',
      alsoOffline: true,
      act: ({ press, t }) => press(t('tabs.Profile'), 'tab'),
      shows: ({ page }) => page.getByTestId('profile-header'),
    },
    dialog('time-away', ({ press, t }) => press(t('profile.inactivity.start'))),
    {
      name: 'profile-editor',
      alsoOffline: true,
      act: ({ press, t }) => press(t('profile.editor.title')),
      shows: ({ page }) => page.getByRole('textbox'),
      leave: ({ press, t }) => press(t('common.back')),
    },
    {
      name: 'own-profile-away',
      // As when the company's other phone starts the pause.
      act: ({ ioan }) => {
        const { day } = wallClock(new Date());
        return table('installers')
          .doc(ioan.id)
          .update({ inactiveFrom: day, inactiveUntil: shiftDay(day, 7) });
      },
      shows: ({ page, t }) => page.getByText(t('profile.inactivity.endNow')),
    },
    {
      name: 'my-reviews',
      alsoOffline: true,
      act: ({ press, t }) => press(t('reviews.mine')),
      shows: ({ page }) => page.getByTestId('review-card'),
    },
    dialog('reply', ({ press, t }) => press(t('reviews.reply.action'))),
  ],
};
