import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { AgendaChange } from '@/types/agenda';

/** Sends one change, and says that it went. */
export async function changeAgenda(change: AgendaChange, doneMessage: string): Promise<void> {
  await callServer('changeAgenda', change);
  haptics.success();
  showToast(doneMessage);
}
