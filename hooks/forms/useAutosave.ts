import { useEffect, useEffectEvent, useRef } from 'react';

const PAUSE_MS = 300;

/**
 * Saves each change once typing pauses, or as the screen closes. The function it returns saves at
 * once, in place of any change still waiting.
 */
export function useAutosave<T>(value: T, save: (value: T | null) => void): (value: T | null) => void {
  const first = useRef(value);
  const isWaiting = useRef(false);

  const saveNow = (next: T | null): void => {
    isWaiting.current = false;
    save(next);
  };
  const flush = useEffectEvent(() => {
    if (isWaiting.current) saveNow(value);
  });

  useEffect(() => {
    isWaiting.current = value !== first.current;
    const timer = setTimeout(() => flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  useEffect(() => () => flush(), []);

  return saveNow;
}
