import { drawPicture } from '@/dev/seed/pictures';
import { daysFromNow } from '@/dev/sampleDocuments';
import { mediaKeeper } from '@/adapters/media/server';
import { messagesOf, table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import { call } from '../../support/calls';
import { conversationOf } from '../../support/conversations';
import { addInstaller } from '../../support/data';
import { jobIn } from '../../support/jobStates';
import { addUpload } from '../../support/pictures';
import { dialog, type Stage, type Tour } from '../scene';

const FITTING = { service: 'boilerFitting', answers: { replaces: 'yes', home: 'flat' } };

async function addTalk({ maria, ioan, rival, words: { title, description } }: Stage) {
  const job = await jobIn(
    'open',
    { household: maria, installer: ioan, rival },
    { ...FITTING, title, description },
  );
  const apply = (installer, time: string, estimate: string, conditions: object) =>
    call(installer, 'applyToRequest', {
      requestId: job.id,
      proposedAt: daysFromNow(1, time),
      message: 'Prețul include demontarea.',
      estimate,
      conditions,
    });
  const talk = conversationOf(job, ioan);
  await talk.say(ioan, 'Bună ziua! La ce etaj este și din ce e peretele?');
  const [answerId, photoKeys] = [
    await talk.say(maria, 'Etajul 8, beton.'),
    [await addUpload(maria, await drawPicture('boiler'))],
  ];
  await Work.run(async (work) => {
    const ref = messagesOf(talk.id).doc(answerId);
    await mediaKeeper.changePhotos(work, {
      ownerId: maria.id,
      usedBy: ref.path,
      before: [],
      after: photoKeys,
    });
    work.update(ref, { photoKeys });
  });
  await talk.read(ioan, answerId);
  await apply(ioan, '11:30', '1.250', { withMaterials: true });
  await talk.say(ioan, 'Se poate monta într-o zi.');
  await conversationOf(job, rival).say(rival, 'Ce model este?');
  await apply(await addInstaller({ displayName: 'Clima Expert' }), '09:00', '1.100', {
    withMaterials: true,
    warrantyMonths: 24,
  });
  await apply(await addInstaller({ displayName: 'Mihai Ursu' }), '10:00', 'de la 900', {
    withMaterials: false,
    callOutLei: 50,
  });
  await apply(await addInstaller({ displayName: 'Dan Oprea' }), '12:00', 'după constatare', {
    callOutLei: 0,
  });
  return { job, talk };
}

export const householdTalk: Tour = {
  name: 'household conversations',
  user: ({ maria }) => maria,
  scenes: [
    {
      name: 'four-applications',
      act: async (stage) => stage.page.goto(`/requests/${(await addTalk(stage)).job.id}`),
      shows: ({ page, t }) => page.getByText(t('conversations.questions')),
    },
    dialog('sort-applications', ({ press, t }) => press(`${t('requests.applications.sort')}:`)),
    dialog('add-note', ({ press, t }) => press(t('requests.add.title'))),
    dialog('correct-address', ({ press, t }) => press(t('requests.add.address'))),
    {
      name: 'conversation-household',
      alsoOffline: true,
      act: async ({ page, press, t }) => {
        await page
          .getByTestId('application-card')
          .getByText(t('conversations.unread', { count: 2 }))
          .click();
        await press(`${t('conversations.open')}:`);
      },
      shows: ({ page }) => page.getByTestId('message'),
    },
    {
      name: 'visit-paid',
      act: async ({ page, maria, ioan, rival }) =>
        page.goto(
          `/requests/${(await jobIn('completed', { household: maria, installer: rival, rival: ioan }, FITTING)).id}`,
        ),
      shows: ({ page, t }) => page.getByText(t('prices.paid.title')),
    },
    dialog('payment', ({ press, t }) => press(t('prices.paid.title'))),
    {
      ...dialog('services', async ({ page, press, t }) => {
        await table('usualPrices').doc('airConditionerFitting').set({ minLei: 450, maxLei: 700, jobs: 12 });
        await page.goto('/new-request');
        await press(t('services.all'));
      }),
      leave: ({ press, t }) => press(t('services.names.airConditionerFitting.label'), 'radio'),
    },
    {
      name: 'service-questions',
      shows: ({ page, t }) => page.getByText(t('prices.usual.source', { count: 12 })),
    },
  ],
};

export const installerTalk: Tour = {
  name: 'installer conversations',
  user: ({ ioan }) => ioan,
  scenes: [
    {
      name: 'conversation-installer',
      act: async (stage) => stage.page.goto((await addTalk(stage)).talk.path),
      shows: ({ page }) => page.getByTestId('message'),
    },
    dialog('greeting', async ({ page, press, t, maria, ioan, rival }) => {
      await page.goto(
        `/jobs/${(await jobIn('open', { household: maria, installer: ioan, rival }, FITTING)).id}`,
      );
      await press(t('prices.greeting.title'));
    }),
    {
      name: 'conversation-empty',
      act: ({ press, t }) => press(t('conversations.ask')),
      shows: ({ page, t }) => page.getByText(t('conversations.none')),
    },
    {
      name: 'message-not-sent',
      act: async ({ page, press, t }) => {
        await page.route('**/sendMessage', (route) => route.abort());
        await press(t('conversations.phrases.installer.before.photo'));
      },
      shows: ({ page, t }) => page.getByText(t('conversations.stages.failed')),
    },
  ],
};
