import { addMinutes } from 'date-fns/addMinutes';
import { shiftMonths } from '@/utils/romanianTime';
import { button } from '../../browser/support/controls';
import { setServerTime } from '../../browser/support/test';
import { call } from '../../support/calls';
import { addInstaller, requestInput } from '../../support/data';
import { addHomeDueForCheck, finishJob, today } from '../../support/homes';
import { dialog, type Stage, type Tour } from '../scene';

const homeOf = ({ words }: Stage) => ({
  label: words.list,
  opener: { name: words.household, phone: '0744111333' },
});

async function askAlone({ maria, rival, words: { title } }: Stage, fields = {}) {
  const request = requestInput({ title, targetInstallerId: rival.id, onlyTarget: true, ...fields });
  await call(maria, 'postRequest', request);
  return request.id;
}

export const homes: Tour = {
  name: 'homes',
  user: ({ maria }) => maria,
  prepare: async (stage) => {
    const { maria, rival, words } = stage;
    const home = await addHomeDueForCheck(maria, rival, homeOf(stage));
    await home.addAppliance({ id: home.job.id, make: 'Ariston', model: 'Clas One 24', year: 2021 });
    const id = await home.addAppliance({ kind: 'gasInstallation' });
    await home.change('date_check', { id, check: 'gasCheck', doneOn: shiftMonths(today(), -7) });
    await finishJob(
      maria,
      rival,
      { homeId: home.id, title: words.title },
      { estimate: '320', conditions: { warrantyMonths: 12 } },
    );
  },
  scenes: [
    { name: 'homes', path: () => '/homes', shows: ({ page }) => page.getByTestId('home-card') },
    {
      name: 'home',
      alsoOffline: true,
      act: ({ page }) => page.getByTestId('home-card').click(),
      shows: ({ page }) => page.getByTestId('book-entry'),
    },
    dialog('appliance', ({ press, t }) => press(t('homes.appliance.add'))),
    dialog('check-dates', ({ press, t }) => press(t('homes.checks.boilerCheck.name'))),
    dialog('book-entry', ({ press, t }) => press(t('homes.book.edit'))),
    {
      name: 'home-editor',
      act: ({ press, t }) => press(t('homes.edit')),
      shows: ({ page, t }) => page.getByText(t('homes.remove')),
      leave: ({ page }) => page.goBack(),
    },
    {
      name: 'hire-again',
      act: ({ page }) => page.getByTestId('check').first().getByRole('button').last().click(),
      shows: ({ page, t }) => page.getByText(t('homes.only.help')),
    },
    {
      name: 'declined',
      act: async (stage) => {
        const requestId = await askAlone(stage);
        await call(stage.rival, 'answerRequest', { requestId, answer: 'decline' });
        await stage.page.goto(`/requests/${requestId}`);
      },
      shows: ({ page, t }) => page.getByText(t('homes.only.askOthers')),
    },
    {
      name: 'after-call',
      act: async ({ page, words }) => {
        const { id } = await addInstaller({ displayName: words.installer });
        await page.goto(`/installers/${id}`);
        await page.getByRole('button', { name: /(Call|Sună)$/ }).click();
        await setServerTime(page, addMinutes(new Date(), 7));
        await page.goto('/');
      },
      shows: ({ page, t }) => page.getByText(t('homes.afterCall.why')),
    },
    {
      name: 'agreed-visit',
      act: ({ page, t }) => button(page, t('homes.afterCall.yes')).click(),
      shows: ({ page, t }) => page.getByText(t('homes.agreed.help')),
    },
  ],
};

export const confirming: Tour = {
  name: 'confirming',
  user: ({ rival }) => rival,
  scenes: [
    {
      name: 'confirm-visit',
      act: async (stage) => stage.page.goto(`/jobs/${await askAlone(stage, { agreed: 'call' })}`),
      shows: ({ page, t }) => page.getByText(t('homes.only.decline')),
    },
  ],
};
