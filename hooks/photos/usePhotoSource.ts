import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { photoSource } from '@/lib/photos/sources';
import type { PhotoSize } from '@/types/photo';

type PhotoLoad = {
  /** Undefined while it is looked up, and after a failure. */
  source: ImageSource | undefined;
  hasFailed: boolean;
  /** For the image view, which on a phone does the download itself. */
  onError(): void;
  retry(): void;
};

export function usePhotoSource(key: string, size: PhotoSize): PhotoLoad {
  const { data, dataUpdatedAt, isError, refetch } = useQuery({
    queryKey: ['photo', key, size],
    queryFn: () => photoSource(key, size),
    // The photo may be on the device; if it is not, it is tried again when the signal returns.
    networkMode: 'always',
    refetchOnReconnect: 'always',
    // A source holds a token that expires, or names a copy that is dropped with its draft.
    staleTime: 0,
    gcTime: 0,
  });
  const [failedAt, setFailedAt] = useState<number>();
  const hasFailed = isError || failedAt === dataUpdatedAt;
  return {
    source: hasFailed ? undefined : data,
    hasFailed,
    onError: () => setFailedAt(dataUpdatedAt),
    retry: () => void refetch(),
  };
}
