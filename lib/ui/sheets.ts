import { useEffect, useEffectEvent, useId } from 'react';
import { changeOverlays, useOverlays, type OpenSheet } from './overlays';
/** Counts a sheet as open for as long as it is rendered, and returns its id. */
export function useOpenSheet(close: OpenSheet['close']): string {
  const id = useId();
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    const others = (): OpenSheet[] => useOverlays.getState().sheets.filter((sheet) => sheet.id !== id);
    changeOverlays({ sheets: [...others(), { id, close: () => closeNow() }] });
    return () => changeOverlays({ sheets: others() });
  }, [id]);
  return id;
}

/** Before following an alert or a link: a sheet would cover the new screen, or vanish with what was typed. */
export async function closeSheets(): Promise<boolean> {
  const { question, sheets } = useOverlays.getState();
  question?.answer(false);
  useOverlays.setState({ undialled: null });
  for (const { close } of [...sheets].reverse()) if ((await close()) === false) return false;
  return true;
}
