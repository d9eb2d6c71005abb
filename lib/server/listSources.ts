import {
  doc,
  limit,
  query,
  startAfter,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { MAX_LIST_SIZE, PAGE_SIZE } from '@/constants/limits';
import type { Documents } from '@/types/documents';
import type { ListSource, Page } from '../storage/followList';
import type { Found, Kind } from '../storage/records';
import { table } from './collections';
import { readDocument, readSnapshots, watchDocument, watchSnapshots, type Watch } from './documents';
import { isDenied } from './errors';

type Rows<Name extends Kind> = Query<Documents[Name]>;
type Snapshots<Name extends Kind> = QueryDocumentSnapshot<Documents[Name]>[];

// A query is built only when its list is followed: building one loads Firestore, and saved rows must not wait for that.

function foundIn<Name extends Kind>(snapshots: Snapshots<Name>): Found<Name>[] {
  return snapshots.map((snapshot) => ({ id: snapshot.id, document: snapshot.data() }));
}

/** The rules deny a document that is gone and one that is not ours alike. */
function sourceOf<Name extends Kind>(
  kind: Name,
  watchHead: Watch<Page<Name>>,
  parentPath?: string,
): ListSource<Name> {
  const readOne = (id: string): Promise<Documents[Name] | null> =>
    readDocument(doc(table(kind, parentPath), id)).catch((error: unknown) =>
      isDenied(error) ? null : Promise.reject(error),
    );
  return { kind, watchHead, readOne };
}

/** A live first page, and later ones fetched by cursor. More may follow a full page; reading on to be sure would cost. */
export function inPages<Name extends Kind>(
  kind: Name,
  wanted: () => QueryConstraint[] | Rows<Name>,
  size = PAGE_SIZE,
  parentPath?: string,
): ListSource<Name> {
  const rows = (...from: QueryConstraint[]): Rows<Name> => {
    const all = wanted();
    return query(Array.isArray(all) ? query(table(kind, parentPath), ...all) : all, ...from, limit(size));
  };
  const pageOf = (snapshots: Snapshots<Name>): Page<Name> => {
    const last = snapshots[size - 1];
    return {
      found: foundIn(snapshots),
      readNext: last ? () => readSnapshots(rows(startAfter(last))).then(pageOf) : null,
    };
  };
  return sourceOf(
    kind,
    (onData, onError) => watchSnapshots(rows())((found) => onData(pageOf(found)), onError),
    parentPath,
  );
}

/** One query may ask for only so many rows, so a longer list is a chain, each link starting where the last ends. */
function watchChain<Name extends Kind>(rows: Rows<Name>): Watch<Snapshots<Name>> {
  return (onData, onError) => {
    let stopRest: (() => void) | undefined;
    const stopFirst = watchSnapshots(query(rows, limit(MAX_LIST_SIZE)))((first) => {
      const stopOldRest = stopRest;
      stopRest = undefined;
      if (first.length < MAX_LIST_SIZE) onData(first);
      else
        stopRest = watchChain<Name>(query(rows, startAfter(first.at(-1))))(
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

/** A list that is all head: for one that is sorted, counted or grouped on the phone. */
export function whole<Name extends Kind>(kind: Name, wanted: () => QueryConstraint[]): ListSource<Name> {
  return sourceOf(kind, (onData, onError) =>
    watchChain<Name>(query(table(kind), ...wanted()))(
      (all) => onData({ found: foundIn(all), readNext: null }),
      onError,
    ),
  );
}

function orIfDenied<T>(watch: Watch<T>, absence: T): Watch<T> {
  return (onData, onError) => watch(onData, (error) => (isDenied(error) ? onData(absence) : onError(error)));
}

/** For rows that go with something else, whose absence the screen explains. */
export function emptyIfDenied<Name extends Kind>(source: ListSource<Name>): ListSource<Name> {
  return { ...source, watchHead: orIfDenied(source.watchHead, { found: [], readNext: null }) };
}

export function oneDocument<Name extends Kind>(kind: Name, id: string): ListSource<Name> {
  return sourceOf(kind, (onData, onError) => {
    const watch = orIfDenied(watchDocument(doc(table(kind), id)), null);
    return watch((document) => onData({ found: [{ id, document }], readNext: null }), onError);
  });
}
