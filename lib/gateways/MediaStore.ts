export type MediaFile = { uri: string; mimeType: 'image/jpeg' | 'image/png' };

/** What an image view needs to show a stored photo. */
export type StoredMedia = { uri: string; thumbnailUri: string; headers?: Record<string, string> };

export interface MediaStore {
  /** Resolves to the file's URL. A repeat with the same key stores nothing twice. */
  upload(file: MediaFile, key: string): Promise<string>;
  get(key: string): Promise<StoredMedia>;
  remove(key: string): Promise<void>;
}
