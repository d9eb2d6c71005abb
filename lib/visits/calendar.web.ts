import { millisecondsInMinute } from 'date-fns/constants';
import ical from 'ical-generator';
import { APP_SCHEME } from '@/constants/app';
import type { CalendarEntry } from '@/types/visit';
import { saveFile } from '../device/saveFile';

export function addToCalendar({ title, ...entry }: CalendarEntry): Promise<void> {
  // With the same id and a later sequence, a moved visit replaces its entry.
  const event = { ...entry, summary: title, sequence: Math.floor(Date.now() / millisecondsInMinute) };
  return saveFile(`${APP_SCHEME}.ics`, ical({ events: [event] }).toString(), 'text/calendar');
}
