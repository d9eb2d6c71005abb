import { MAX_PHOTOS } from '@/constants/limits';
import { drawPicture } from '@/dev/seed/pictures';
import { photoFile } from '../../browser/support/photos';
import { dialog, type Scene, type Stage, type Tour } from '../scene';

export const finding: Tour = {
  name: 'finding',
  user: ({ maria }) => maria,
  scenes: [
    { name: 'find', alsoOffline: true, shows: ({ page }) => page.getByTestId('installer-card') },
    dialog('filters', ({ press, t }) => press(t('find.filters.title'))),
    dialog('origin', ({ press, t }) => press(t('find.origin.label'))),
    dialog('ranking', ({ press, t }) => press(t('find.ranking.title'))),
    dialog('number', ({ press, t, words }) => press(t('call.named', { name: words.company }))),
    {
      name: 'find-map',
      act: ({ press, t }) => press(t('common.map')),
      shows: ({ page }) => page.getByTestId('map'),
      leave: ({ press, t }) => press(t('common.list')),
    },
    {
      name: 'favourites',
      alsoOffline: true,
      act: ({ press, t }) => press(t('tabs.Favourites'), 'tab'),
      shows: ({ page, t }) => page.getByText(t('favourites.lists.none')),
    },
    dialog('lists', ({ press, t, words }) => press(t('favourites.lists.chooseFor', { name: words.company }))),
    {
      name: 'profile',
      alsoOffline: true,
      act: ({ press, t, words }) => press(t('favourites.profileOf', { name: words.company })),
      shows: ({ page }) => page.getByTestId('review-card'),
    },
    dialog('real-reviews', ({ press, t }) => press(t('reviews.whyReal.title'))),
    dialog('report', ({ press, t }) => press(t('moderation.report.open.profile'))),
    {
      name: 'new-request-for-one',
      act: ({ press, t }) => press(t('profile.request')),
      shows: ({ page, t, words }) => page.getByText(t('requests.form.target', { name: words.company })),
    },
  ],
};

/** Opens the list's row that holds these words, from whichever request was open before. */
function requestDetail(name: string, wordsOf: (stage: Stage) => string, shows: Scene['shows']): Scene {
  const act = async (stage: Stage) => {
    await stage.press(stage.t('common.back'));
    await stage.page
      .getByTestId('request-card')
      .filter({ hasText: wordsOf(stage) })
      .click();
  };
  return { name, act, shows };
}

async function fillRequest({ page, press, t }: Stage) {
  await press(t('services.names.boiler.label'), 'radio');
  await press(t('photos.add.several.label', { number: 0, total: MAX_PHOTOS }));
  const chooser = page.waitForEvent('filechooser');
  await press(t('photos.gallery'));
  const pictures = await Promise.all([drawPicture('boiler'), drawPicture('gauge')]);
  await (await chooser).setFiles(pictures.map((picture) => photoFile(picture)));
}

export const asking: Tour = {
  name: 'asking',
  user: ({ maria }) => maria,
  scenes: [
    {
      name: 'new-request',
      alsoOffline: true,
      act: async ({ page, press, t }) => {
        // The form starts from Find's position, once there is one.
        await page.getByTestId('installer-card').first().waitFor();
        await press(t('find.newRequest'));
      },
      shows: ({ page }) => page.getByRole('textbox'),
    },
    dialog('categories', ({ press, t }) => press(t('requests.form.chooseCategory'))),
    dialog('photo-source', ({ press, t }) =>
      press(t('photos.add.several.label', { number: 0, total: MAX_PHOTOS })),
    ),
    {
      name: 'pin',
      act: ({ press, t }) => press(`${t('requests.form.locality')}:`),
      shows: ({ page }) => page.getByTestId('map'),
      leave: ({ press, t }) => press(t('common.done')),
    },
    {
      name: 'new-request-filled',
      act: fillRequest,
      shows: ({ page, t }) => page.getByLabel(t('photos.tile.stored', { number: 2 })),
    },
    dialog('photo-viewer', ({ press, t }) => press(t('photos.tile.stored', { number: 1 }))),
    {
      name: 'new-request-errors',
      act: async ({ press, type, t }) => {
        await type(t('requests.form.description'), 'Eroare E10');
        await press(t('requests.form.windows.custom'), 'radio');
        await press(t('requests.form.post'));
      },
      shows: ({ page }) => page.getByRole('alert'),
    },
    {
      name: 'edit-request',
      path: ({ requests }) => `/new-request?editId=${requests.unanswered.id}`,
      shows: ({ page }) => page.getByRole('textbox'),
    },
    {
      name: 'requests',
      alsoOffline: true,
      path: () => '/requests',
      shows: ({ page }) => page.getByTestId('request-card'),
    },
    {
      name: 'offers',
      alsoOffline: true,
      act: ({ press, t }) => press(t('requests.applications.count', { count: 3 })),
      shows: ({ page }) => page.getByTestId('application-card'),
    },
    dialog('accept', ({ press, t, words }) =>
      press(t('requests.applications.acceptNamed', { name: words.company })),
    ),
    requestDetail(
      'request-waiting',
      ({ requests }) => requests.unanswered.title,
      ({ page, t }) => page.getByText(t('find.callMeanwhile')),
    ),
    dialog('cancel-request', ({ press, t }) => press(t('requests.cancel.action'))),
    requestDetail(
      'request-assigned',
      ({ requests }) => requests.assigned.title,
      ({ page }) => page.getByTestId('visit'),
    ),
    requestDetail(
      'request-completed',
      ({ requests }) => requests.completed.title,
      ({ page, t }) => page.getByText(t('reviews.invitation.title')),
    ),
    dialog('review', ({ press, t }) => press(t('reviews.invitation.action'))),
    requestDetail(
      'request-cancelled',
      ({ requests }) => requests.cancelled.title,
      ({ page, t }) => page.getByRole('button', { name: t('requests.detail.postAgain') }),
    ),
  ],
};
