const TICK_MS = 15_000;

const listeners = new Set<() => void>();
let now = new Date();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for everything on screen that depends on the time. */
export const clock = {
  read(): Date {
    if (Math.abs(Date.now() - now.getTime()) >= TICK_MS / 2) now = new Date();
    return now;
  },
  subscribe(listener: () => void): () => void {
    if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tick) => tick()), TICK_MS);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  },
};
