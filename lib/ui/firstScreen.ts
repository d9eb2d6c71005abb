import { signedInUid, useSession } from '../accounts/session';

/** Its rows may never come: there may be no signal, or nothing may be drawn. */
const PATIENCE_MS = 5000;

const waiting = new Set<() => void>();
let isServed = false;
let holds = 0;

useSession.subscribe(({ account }, before) => {
  if (account?.id !== before.account?.id) isServed = false;
});

/** The next frame shows what has just been drawn, and the one after it is free again. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(work)));
}

/** The first screen is served once it is drawn with nothing in view still loading. */
export function screenDrawn(): void {
  if (isServed) return;
  const drawnFor = signedInUid();
  afterPaint(() => {
    if (holds > 0 || drawnFor !== signedInUid()) return;
    isServed = true;
    waiting.forEach((start) => start());
  });
}

/** For what is loading. Returns the way to say that it no longer is. */
export function holdFirstScreen(): () => void {
  holds += 1;
  return () => {
    holds -= 1;
    screenDrawn();
  };
}

/** For work that would take the processor or the signal from the first screen. Returns the way to stop it. */
export function afterFirstScreen(work: () => (() => void) | void): () => void {
  let stop: ReturnType<typeof work>;
  const cancel = (): void => {
    clearTimeout(timer);
    waiting.delete(start);
    stop?.();
  };
  const start = (): void => {
    cancel();
    stop = work();
  };
  const timer = setTimeout(start, isServed ? 0 : PATIENCE_MS);
  waiting.add(start);
  return cancel;
}
