// Firebase is the heaviest code in the app, so a phone that has saved rows draws them before loading it.

let isOpen = false;
let open: () => void;

export const serverAllowed = new Promise<void>((resolve) => (open = resolve));

export function allowServer(): void {
  isOpen = true;
  open();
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
