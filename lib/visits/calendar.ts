import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { TIME_ZONE } from '@/constants/app';
import type { CalendarEntry } from '@/types/visit';
import { Refusal } from '../server/errors';

/** Opens the system's own form, filled in. The newer API would need access to the whole calendar for that. */
export async function addToCalendar({ title, location, start, end }: CalendarEntry): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
    throw new Refusal('calendar_denied');
  await createEventInCalendarAsync({ title, location, startDate: start, endDate: end, timeZone: TIME_ZONE });
}
