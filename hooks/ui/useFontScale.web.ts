import { useSyncExternalStore } from 'react';

const USUAL_FONT_SIZE = 16;

function measure(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
}

let scale = measure();

function subscribe(notify: () => void): () => void {
  const update = (): void => {
    scale = measure();
    notify();
  };
  window.addEventListener('resize', update);
  return () => window.removeEventListener('resize', update);
}

/** React Native for Web always reports 1; a browser keeps the preference in the root's font size. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
