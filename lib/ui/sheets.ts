import { useEffect, useEffectEvent } from 'react';
import { useQuestion } from './confirm';

/** Resolves to false if the person chooses to keep editing. */
type Close = () => Promise<boolean> | void;

const openSheets = new Set<Close>();

export function useOpenSheet(close: Close): void {
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    const sheet: Close = () => closeNow();
    openSheets.add(sheet);
    return () => void openSheets.delete(sheet);
  }, []);
}

/** Before following an alert or a link: a sheet would cover the new screen, or vanish with what was typed. */
export async function closeSheets(): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  for (const close of [...openSheets].reverse()) if ((await close()) === false) return false;
  return true;
}
