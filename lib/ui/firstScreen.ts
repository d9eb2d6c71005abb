import { onAccountLeft } from '../accounts/session';

/** Its rows may never come: there may be no position, or no signal. */
const PATIENCE_MS = 5000;

const waiting = new Set<() => void>();
let isServed = false;

onAccountLeft(() => (isServed = false));

function release(): void {
  isServed = true;
  waiting.forEach((start) => start());
}

/** The next frame shows what has just been drawn, and the one after it is free again. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(work)));
}

/** The first screen has its rows, or the person has gone to another. */
export function firstScreenServed(): void {
  if (!isServed) afterPaint(release);
}

/** For work that would take the processor or the signal from the first screen. Returns the way to call it off. */
export function afterFirstScreen(work: () => void): () => void {
  const cancel = (): void => {
    clearTimeout(timer);
    waiting.delete(start);
  };
  const start = (): void => {
    cancel();
    work();
  };
  const timer = setTimeout(start, isServed ? 0 : PATIENCE_MS);
  waiting.add(start);
  return cancel;
}
