import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { clamp, debounce } from 'es-toolkit';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { TIMEOUT_MS } from '@/constants/limits';
import { callServer } from './callServer';

const TICK_MS = 15_000;

/** A phone that is this close is taken to be right. */
const TOLERANCE_MS = 10_000;

/** How far the server's clock is ahead of the phone's. It is kept for a start with no signal. */
const useOffset = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), { name: 'clock', storage: createJSONStorage(() => AsyncStorage) }),
);

/** The time by the server's clock. The phone's own may be hours or days out. */
export function serverNow(): Date {
  return new Date(Date.now() + useOffset.getState().offsetMs);
}

async function compareClocks(): Promise<void> {
  const askedAt = Date.now();
  const { now } = await callServer('readClock', {});
  // The server read its clock at some moment between the question and the answer, however slow that was.
  const offsetMs = clamp(useOffset.getState().offsetMs, now - Date.now(), now - askedAt);
  useOffset.setState({ offsetMs: Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0 });
}

/** Compares the clocks now, and whenever the app or the signal comes back. */
export function syncClock(): () => void {
  const retrySoon = debounce(() => compare(onlineManager.isOnline()), TIMEOUT_MS);
  const compare = (isBack: boolean): void => void (isBack && compareClocks().catch(() => retrySoon()));
  const stops = [focusManager.subscribe(compare), onlineManager.subscribe(compare), retrySoon.cancel];
  compare(true);
  return () => stops.forEach((stop) => stop());
}

const listeners = new Set<() => void>();
const tick = (): void => listeners.forEach((listener) => listener());
let now = serverNow();
let timer: ReturnType<typeof setInterval> | undefined;

useOffset.subscribe(tick);

/** One timer for everything on screen that depends on the time. */
export const clock = {
  read(): Date {
    const time = serverNow();
    if (Math.abs(time.getTime() - now.getTime()) >= TICK_MS / 2) now = time;
    return now;
  },
  subscribe(listener: () => void): () => void {
    if (listeners.size === 0) timer = setInterval(tick, TICK_MS);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  },
};
