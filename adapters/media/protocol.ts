import type { PhotoSize } from '@/types/photo';

export type UploadInput = { key: string; base64: string };

/** Answers only a request that carries the viewer's ID token. */
export function photoUrl(functionsUrl: string, key: string, size: PhotoSize = 'full'): string {
  return `${functionsUrl}/media-photo?key=${key}&size=${size}`;
}
