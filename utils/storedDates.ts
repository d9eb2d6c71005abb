import { identity } from 'es-toolkit';

type Timestamp = { toDate(): Date };

function isTimestamp(value: object): value is Timestamp {
  return 'toDate' in value && typeof value.toDate === 'function';
}

function withDates(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (isTimestamp(value)) return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withDates(field)]));
}

type Converter<T> = {
  toFirestore(document: unknown): Record<string, unknown>;
  fromFirestore(snapshot: { data(): unknown }): T;
};

/** Reads Timestamps as Dates. It fits both the app's Firestore package and the server's. */
export function dateConverter<T>(decode: (stored: T) => T = identity): Converter<T> {
  return {
    toFirestore: (document) => document as Record<string, unknown>,
    fromFirestore: (snapshot) => decode(withDates(snapshot.data()) as T),
  };
}

/** JSON in which Dates survive. */
export function toJson(value: unknown): string {
  return JSON.stringify(value, function (this: Record<string, unknown>, key: string, plain: unknown) {
    return this[key] instanceof Date ? { $date: plain } : plain;
  });
}

export function fromJson<T>(json: string): T {
  return JSON.parse(json, (_, value: { $date?: string } | null) =>
    value?.$date ? new Date(value.$date) : value,
  ) as T;
}
