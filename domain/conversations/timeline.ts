import { sortBy } from 'es-toolkit';
import type { Message } from '@/types/conversation';
import type { HistoryEntry } from '@/types/history';
import { wallClock } from '@/utils/romanianTime';

export type Line = { key: string } & ({ day: string } | { entry: HistoryEntry } | { message: Message });

/** Messages, the job's events and the days that part them, newest first. */
export function timelineOf(messages: Message[], history: HistoryEntry[], hasEarlier: boolean): Line[] {
  // An event waits for its page, so that it never sits beside messages of another time.
  const since = (hasEarlier && messages.at(-1)?.createdAt) || new Date(0);
  const timed = sortBy(
    [
      ...history.flatMap((entry, index) =>
        entry.at >= since ? { at: entry.at, line: { key: `event ${index}`, entry } } : [],
      ),
      ...messages.map((message) => ({ at: message.createdAt, line: { key: message.id, message } })),
    ],
    ['at'],
  ).map(({ at, line }) => ({ day: wallClock(at).day, line }));
  return timed
    .flatMap(({ day, line }, index): Line[] =>
      day === timed[index - 1]?.day ? [line] : [{ key: day, day }, line],
    )
    .reverse();
}
