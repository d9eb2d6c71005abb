import type { TimedEvent } from '@/types/visit';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { scheduled } from '../platform/schedule';
import { sendEvent, sendToEach } from './sendEvent';

function runTimers(events: TimedEvent[], now: Date): Promise<number> {
  const due = table('applications')
    .where('visit.timer.event', 'in', events)
    .where('visit.timer.at', '<=', now);
  return changeEach(due, async (work, application) => {
    const type = application.visit?.timer?.event;
    if (type) await sendToEach(work, [application], { type, by: 'clock' });
  });
}

export const expireRequests = scheduled('expireRequests', 'every 15 minutes', (now) =>
  changeEach(table('requests').where('status', '==', 'open').where('windowEnd', '<', now), (work, request) =>
    sendEvent(work, { request, application: null }, { type: 'expire', by: 'clock' }),
  ),
);

export const remindOfVisits = scheduled('remindOfVisits', 'every 5 minutes', (now) =>
  runTimers(['remind'], now),
);

/** What follows a visit can wait for daytime. */
export const remindToComplete = scheduled('remindToComplete', '0 10,15,20 * * *', (now) =>
  runTimers(['ask', 'warn', 'close'], now),
);
