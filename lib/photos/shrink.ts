import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE, TARGET_PHOTO_BYTES } from '@/constants/photos';
import type { PickedPhoto } from '@/types/photo';
import { Refusal } from '../server/errors';
import type { MediaFile } from '../gateways/MediaStore';
import { onDevice } from './onDevice';

type Sides = { width: number; height: number };
type Encoding = SaveOptions & { maxBytes: number };

/** Best first. Past the last, the small print on a boiler's plate would blur, so size gives way. */
const JPEG_ENCODINGS: Encoding[] = [
  { format: SaveFormat.JPEG, compress: 0.8, maxBytes: TARGET_PHOTO_BYTES },
  { format: SaveFormat.JPEG, compress: 0.65, maxBytes: TARGET_PHOTO_BYTES },
  { format: SaveFormat.JPEG, compress: 0.5, maxBytes: TARGET_PHOTO_BYTES },
  { format: SaveFormat.JPEG, compress: 0.35, maxBytes: MAX_PHOTO_BYTES },
];

/** Tried first for a PNG, because a JPEG would turn a logo's clear background black. */
const PNG_ENCODING: Encoding = { format: SaveFormat.PNG, maxBytes: 2 * TARGET_PHOTO_BYTES };

function isOversized({ width, height }: Sides): boolean {
  return Math.max(width, height) > PHOTO_LONG_EDGE;
}

/** Given both sides, the manipulator would stretch the photo. */
function longSide({ width, height }: Sides): Partial<Sides> {
  return width >= height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE };
}

async function decode(picked: PickedPhoto): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picked.uri);
  try {
    if (isOversized(picked)) context.resize(longSide(picked));
    const image = await context.renderAsync();
    if (!isOversized(image)) return image;
    // The picker did not know the sides, or gave them as they were before the photo was turned upright.
    context.resize(longSide(image));
    image.release();
    return await context.renderAsync();
  } catch {
    throw new Refusal('photo_unreadable');
  } finally {
    context.release();
    onDevice.dropScratch(picked.uri);
  }
}

/** Resolves to an upright scratch file of at most 1600 px, with none of the original's tags. */
export async function shrinkPhoto(picked: PickedPhoto): Promise<MediaFile> {
  const encodings = picked.mimeType === 'image/png' ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS;
  const image = await decode(picked);
  try {
    for (const { maxBytes, ...options } of encodings) {
      const { uri } = await image.saveAsync(options);
      if ((await onDevice.sizeOf(uri)) <= maxBytes) {
        return { uri, mimeType: options.format === SaveFormat.PNG ? 'image/png' : 'image/jpeg' };
      }
      onDevice.dropScratch(uri);
    }
    throw new Refusal('photo_too_large');
  } finally {
    image.release();
  }
}
