import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { remember, rememberedQuery, type Slot } from '@/lib/storage/remembered';
import { useAccount } from '../accounts/useAccount';

/** Undefined while it is being read, and null when nothing is stored. Remembering null forgets it. */
export type Remembered<T> = [value: T | null | undefined, remember: (value: T | null) => void];

export function useRemembered<T>({ name, secure }: Slot): Remembered<T> {
  const { id } = useAccount();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery(rememberedQuery<T>(id, { name, secure }));
  const change = useCallback(
    (value: T | null): void => remember(queryClient, id, { name, secure }, value),
    [id, name, secure, queryClient],
  );
  return [isError ? null : data, change];
}
