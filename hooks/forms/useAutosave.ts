import { useEffect, useEffectEvent, useRef } from 'react';

const PAUSE_MS = 300;

/**
 * Saves each change once typing pauses, or as the screen closes. The function it returns drops a change that still waits.
 */
export function useAutosave<T>(value: T, save: (value: T) => void): () => void {
  const first = useRef(value);
  const isWaiting = useRef(false);

  const drop = (): void => {
    isWaiting.current = false;
  };
  const flush = useEffectEvent(() => {
    if (isWaiting.current) save(value);
    drop();
  });

  useEffect(() => {
    isWaiting.current = value !== first.current;
    const timer = setTimeout(() => flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  useEffect(() => () => flush(), []);

  return drop;
}
