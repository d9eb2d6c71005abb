import { delay, noop } from 'es-toolkit';
import { afterPaint } from '../ui/firstScreen';

// Firebase is the heaviest code in the app, so a phone that has saved rows draws them before loading it.

/** What takes longer is waiting for the signal or the position, and leaves the processor free. */
const HEAD_START_MS = 1000;

let ahead: Promise<unknown> | undefined;
let isOpen = false;
let open: () => void;

export const serverAllowed = new Promise<void>((resolve) => (open = resolve));

export function isServerAllowed(): boolean {
  return isOpen;
}

export function allowServer(): void {
  isOpen = true;
  open();
}

/** For a search that the first screen waits for, which the rest of Firebase would slow down. */
export function goBeforeServer<T>(work: Promise<T>): Promise<T> {
  ahead = work.catch(noop);
  return work;
}

export function allowServerOnceDrawn(): void {
  void Promise.race([ahead, delay(HEAD_START_MS)]).then(() => setTimeout(() => afterPaint(allowServer)));
}

/** Starts something that needs Firebase, now or once that is allowed. Returns the way to stop it. */
export function onceServerAllowed(start: () => (() => void) | undefined): () => void {
  let stop: ReturnType<typeof start>;
  let isWanted = true;
  const run = (): void => void (isWanted && (stop = start()));
  if (isOpen) run();
  else void serverAllowed.then(run);
  return () => {
    isWanted = false;
    stop?.();
  };
}
