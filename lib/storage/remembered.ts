import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';
import { fromJson, toJson } from '@/utils/storedDates';
import { showError } from '../ui/toast';
import { accountStorage } from './accountStorage';

/** Where a value is kept on this phone, until the account signs out. */
export type Slot = { name: string; secure?: boolean };

const keyOf = (name: string): QueryKey => ['remembered', name];

export function rememberedQuery<T>(uid: string, { name, secure }: Slot): FetchQueryOptions<T | null> {
  return {
    queryKey: keyOf(name),
    queryFn: async () => fromJson<T | null>((await accountStorage(uid, { secure }).getItem(name)) ?? 'null'),
    networkMode: 'always',
    staleTime: 'static',
  };
}

/** Undefined until it has been read. */
export function recall<T>(queryClient: QueryClient, { name }: Slot): T | null | undefined {
  return queryClient.getQueryData(keyOf(name));
}

/** Null forgets it. */
export function remember<T>(
  queryClient: QueryClient,
  uid: string,
  { name, secure }: Slot,
  value: T | null,
): void {
  const storage = accountStorage(uid, { secure });
  // A read still under way would bring the older value back.
  void queryClient.cancelQueries({ queryKey: keyOf(name) });
  queryClient.setQueryData(keyOf(name), () => value);
  (value === null ? storage.removeItem(name) : storage.setItem(name, toJson(value))).catch(showError);
}
