import { AGENDA_TEXT } from '@/constants/agenda';
import { daysFromNow } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import type { Role } from '@/types/user';
import { agendaOf } from '../../support/agenda';
import { call } from '../../support/calls';
import { jobIn } from '../../support/jobStates';
import { dialog, type Scene, type Tour } from '../scene';

const STATES = [
  'unscheduled',
  'scheduled-proposed',
  'scheduled-on-the-way',
  'due',
  'done',
  'called_off',
  'no_show',
  'completed-by-itself',
  'completed-no-show-replaced',
  'cancelled',
  'scheduled',
] as const;

function visitScenes(side: Role): Scene[] {
  return STATES.map((state) => ({
    name: `visit-${side}-${state}`,
    act: async ({ page, maria, ioan, rival, words: { title, description, address } }) => {
      // The emulator would run each query of the last scene again after every write.
      await page.goto('about:blank');
      const { id } = await jobIn(
        state,
        { household: maria, installer: ioan, rival },
        { title, description, address },
      );
      await page.goto(`/${side === 'household' ? 'requests' : 'jobs'}/${id}`);
    },
    shows: ({ page, t }) => page.getByText(t('visits.history.posted')),
  }));
}

export const householdVisits: Tour = {
  name: 'household visits',
  user: ({ maria }) => maria,
  scenes: [
    ...visitScenes('household'),
    dialog('propose-time', ({ press, t }) => press(t('visits.steps.propose'))),
    {
      name: 'requests-with-visits',
      path: () => '/requests',
      shows: ({ page }) => page.getByTestId('request-card'),
    },
    {
      name: 'outdated-app',
      act: () => table('service').doc('release').set({ oldestAppVersion: '99.0.0' }),
      shows: ({ page, t }) => page.getByText(t('update.savedNumbers')),
    },
  ],
};

export const companyAgenda: Tour = {
  name: 'agenda',
  user: ({ company }) => company,
  prepare: async ({ company, newcomer, words: { title, address, installer: longName } }) => {
    const agenda = agendaOf(company);
    await agenda.hire('Sorin', 'Dan');
    await agenda.change('save_technician', {
      id: 'third',
      name: longName.slice(0, AGENDA_TEXT.technicianName.max),
    });
    const book = (time: string) => agenda.book(newcomer, time, { title, address });
    const [first, second] = [await book('09:00'), await book('12:30'), await book('17:00')];
    await agenda.assign(first, 'Sorin');
    await agenda.assign(second, 'Dan');
    await call(newcomer, 'changeVisit', {
      requestId: second.id,
      action: 'propose',
      at: daysFromNow(1, '14:00'),
    });
    const afternoon = { start: daysFromNow(1, '16:00'), end: daysFromNow(1, '18:00') };
    await agenda.save({ ...afternoon, title, phone: '0722000333', technicianId: 'Sorin' });
  },
  scenes: [
    {
      name: 'agenda-day',
      path: () => '/applications',
      act: ({ press, t }) => press(t('jobs.mine.agenda'), 'radio'),
      shows: ({ page, t }) => page.getByRole('button', { name: t('common.map') }),
    },
    dialog('agenda-who-goes', ({ press, t }) => press(t('agenda.steps.assign'))),
    dialog('agenda-appointment', ({ press, t }) => press(t('agenda.appointment.name'))),
    dialog('agenda-time-off', ({ press, t }) => press(t('agenda.time_off.add'))),
    dialog('agenda-technicians', ({ press, t }) => press(t('agenda.team.title'))),
  ],
};

export const installerVisits: Tour = {
  name: 'installer visits',
  user: ({ ioan }) => ioan,
  scenes: [
    ...visitScenes('installer'),
    dialog('on-my-way', ({ press, t }) => press(t('visits.steps.on_my_way'))),
    dialog('cannot-come', ({ press, t }) => press(t('visits.steps.cannot_come'))),
    {
      name: 'applications-with-visits',
      path: () => '/applications',
      shows: ({ page }) => page.getByTestId('own-application-card'),
    },
  ],
};
