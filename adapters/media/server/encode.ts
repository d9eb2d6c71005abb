import type { Sharp } from 'sharp';
import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '@/constants/photos';
import { refusal } from '@/functions/src/platform/refusal';
import type { PhotoSize } from '@/types/photo';

const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;
const THUMBNAIL_EDGE = 320;
const QUALITIES = [75, 50, 25];

/** A small file can unpack into more pixels than the function has memory for. */
const MAX_PIXELS = 25_000_000;

/** A Firestore document holds at most 1 MiB. */
const MAX_STORED_BYTES = 1_000_000;

function refuseAsUnreadable(): never {
  throw refusal('invalid-argument', 'photo_unreadable');
}

async function storableJpeg(image: Sharp): Promise<Buffer> {
  for (const quality of QUALITIES) {
    const jpeg = await image.jpeg({ quality }).toBuffer().catch(refuseAsUnreadable);
    if (jpeg.length <= MAX_STORED_BYTES) return jpeg;
  }
  throw refusal('invalid-argument', 'photo_too_large');
}

/** Only the pixels are carried over, so no location or other tag survives, whatever the sender did. */
export async function encodePhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (file.length > MAX_PHOTO_BYTES) throw refusal('invalid-argument', 'photo_too_large');
  if (!JPEG_OR_PNG.test(file.toString('hex', 0, 8))) refuseAsUnreadable();

  // Loaded here, so that no other function's cold start pays for it.
  const { default: sharp } = await import('sharp');
  // Nothing is cropped here: only the place where a picture is drawn knows whether it is a logo.
  const within = (edge: number): Promise<Buffer> =>
    storableJpeg(
      sharp(file, { autoOrient: true, limitInputPixels: MAX_PIXELS })
        .flatten({ background: 'white' })
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true }),
    );
  return { full: await within(PHOTO_LONG_EDGE), thumbnail: await within(THUMBNAIL_EDGE) };
}
