import type { ImageSource } from 'expo-image';
import type { MediaFile, StoredMedia } from '../gateways/MediaStore';

/** The photos that this device holds: the picker's scratch files, drafts' copies, and the image cache. */
export interface DevicePhotos {
  sizeOf(uri: string): Promise<number>;
  dropScratch(uri: string): void;
  /** Takes over a scratch file, and keeps it through an app kill. */
  keepCopy(key: string, file: MediaFile): Promise<void>;
  copyOf(key: string): Promise<MediaFile | null>;
  dropCopy(key: string): Promise<void>;
  /** A source that is downloaded once, and then shown offline too. */
  cached(uri: string, headers: StoredMedia['headers']): Promise<ImageSource>;
  /** Empties the image cache, and leaves drafts' copies. */
  forgetSeen(): Promise<void>;
  wipe(): Promise<void>;
}
