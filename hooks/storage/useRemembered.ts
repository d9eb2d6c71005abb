import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { accountStorage } from '@/lib/storage/accountStorage';
import { showError } from '@/lib/ui/toast';
import { fromJson, toJson } from '@/utils/storedDates';
import { useAccount } from '../accounts/useAccount';

/** Undefined while it is being read, and null when nothing is stored. Remembering null forgets it. */
export type Remembered<T> = [value: T | null | undefined, remember: (value: T | null) => void];

/** A value kept on this phone until the account signs out. */
export function useRemembered<T>(name: string, { secure = false } = {}): Remembered<T> {
  const { id } = useAccount();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: ['remembered', name],
    queryFn: async () => fromJson<T | null>((await accountStorage(id, { secure }).getItem(name)) ?? 'null'),
    networkMode: 'always',
    staleTime: 'static',
  });

  const remember = useCallback(
    (value: T | null): void => {
      const storage = accountStorage(id, { secure });
      const queryKey = ['remembered', name];
      // A read still under way would bring the older value back.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, () => value);
      (value === null ? storage.removeItem(name) : storage.setItem(name, toJson(value))).catch(showError);
    },
    [id, name, secure, queryClient],
  );

  return [isError ? null : data, remember];
}
