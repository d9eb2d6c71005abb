import { isEqual } from 'es-toolkit';
import type { Reminder } from '@/types/alert';
import { oneAtATime } from '@/utils/oneAtATime';
import { onAccountLeft } from '../accounts/session';
import { tray } from './tray';

const inTurn = oneAtATime();

/** Undefined while it is not known what the phone holds. */
let held: Reminder[] | undefined;

/** Leaves the phone with exactly these. */
export function setReminders(reminders: Reminder[]): void {
  if (isEqual(reminders, held)) return;
  held = reminders;
  inTurn(async () => tray.schedule?.(reminders)).catch(() => (held = undefined));
}

onAccountLeft(() => setReminders([]));
