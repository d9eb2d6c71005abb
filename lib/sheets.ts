import { useQuestion } from './confirm';

/** Resolves to false if the person chooses to keep editing. */
type Close = () => Promise<boolean>;

const openSheets = new Set<Close>();

export function noteOpenSheet(close: Close): () => void {
  openSheets.add(close);
  return () => void openSheets.delete(close);
}

/** Before following an alert or a link: a sheet would cover the new screen, or vanish with what was typed. */
export async function closeSheets(): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  for (const close of [...openSheets].reverse()) if (!(await close())) return false;
  return true;
}
