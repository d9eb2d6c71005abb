import { limit, query, startAfter, type Query } from 'firebase/firestore';
import { MAX_LIST_SIZE } from '@/constants/limits';
import { watchSnapshots, type Watch } from './documents';

export type Pages<T> = { rows: T[]; hasMore: boolean };

/** One query may ask for only so many rows, so a longer list is a chain, each link starting where the last ends. */
function watchFirst<T>(rows: Query<T>, count: number): Watch<T[]> {
  return (onData, onError) => {
    let stopRest: (() => void) | undefined;
    const stopFirst = watchSnapshots(query(rows, limit(Math.min(count, MAX_LIST_SIZE))))((found) => {
      const first = found.map((row) => row.data());
      const stopOldRest = stopRest;
      stopRest = undefined;
      if (found.length < MAX_LIST_SIZE || count === MAX_LIST_SIZE) onData(first);
      else
        stopRest = watchFirst(query(rows, startAfter(found.at(-1))), count - MAX_LIST_SIZE)(
          (rest) => onData([...first, ...rest]),
          onError,
        );
      // Stopped last, so that Firestore carries an unchanged query over without reading it again.
      stopOldRest?.();
    }, onError);
    return () => {
      stopFirst();
      stopRest?.();
    };
  };
}

export function watchAll<T>(rows: Query<T>): Watch<T[]> {
  return watchFirst(rows, Infinity);
}

/** The first `count` rows of a query. More may follow a full page; reading on to be sure would cost each time. */
export function watchPages<T>(rows: Query<T>, count: number): Watch<Pages<T>> {
  return (onData, onError) =>
    watchFirst(rows, count)((found) => onData({ rows: found, hasMore: found.length === count }), onError);
}
