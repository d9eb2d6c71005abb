import { changeOverlays, useOverlays, type Question } from './overlays';

/** Asks in the app's own dialog, and resolves to the answer. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      changeOverlays({ question: null });
      resolve(yes);
    };
    changeOverlays({ question: { ...question, answer } });
  });
}
