import { sortBy } from 'es-toolkit';
import { translatorFor } from '@/locales';
import type { Reminder } from '@/types/alert';
import type { Application } from '@/types/application';
import type { Language } from '@/types/user';
import { bookedTime } from '../lifecycle/state';
import { reminderTimes } from '../lifecycle/timers';
import { formatterFor } from '../wording/format';

/** iOS keeps only 64 scheduled notifications. */
const MAX_REMINDERS = 60;

/** The reminders still ahead for these visits, soonest first, each worded for the moment that it shows. */
export function remindersFor(visits: Application[], language: Language, now: Date): Reminder[] {
  const t = translatorFor(language);
  const reminders = visits.flatMap((visit) => {
    const time = bookedTime(visit);
    if (!time) return [];
    return reminderTimes(time).map((at, index): Reminder => ({
      id: `${visit.id}-${index}`,
      type: 'visit_reminder',
      targetId: visit.requestId,
      title: t('alerts.kinds.visit_reminder.title'),
      body: t('alerts.reminder', {
        time: formatterFor(language, at).moment(time),
        title: visit.request.title,
      }),
      at,
    }));
  });
  return sortBy(
    reminders.filter(({ at }) => at > now),
    ['at'],
  ).slice(0, MAX_REMINDERS);
}
