import type { PhotoSize } from '@/types/photo';

export type UploadInput = { key: string; base64: string };

/** Answers only a request that carries the viewer's ID token. */
export function photoUrl(functionsUrl: string, key: string, size: PhotoSize = 'full'): string {
  // Phones keep a photo by its address for a year, and the plain address once gave a cropped thumbnail.
  return `${functionsUrl}/media-photo?key=${key}&size=${size}${size === 'thumbnail' ? '&v=2' : ''}`;
}
