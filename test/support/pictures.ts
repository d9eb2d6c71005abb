import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { media } from '@/adapters/media/server/documents';
import { storePhoto } from '@/adapters/media/server/uploads';

const GPS_TAGS = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '46/1 46/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '23/1 36/1 0/1',
  },
};

/** Red on its left half and blue on its right, so that a turn can be told. */
export function plainPicture(width = 800, height = 600) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

/** The hardest picture to compress. */
export function noisePicture(side: number) {
  return sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
}

/** As a phone held upright stores it: on its side, with a tag that says so. Upright, its top is red. */
export function sidewaysPhoto() {
  return plainPicture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

export function locatedPhoto() {
  return plainPicture().withExif(GPS_TAGS).jpeg().toBuffer();
}

export async function factsOf(file: Buffer) {
  const { format, width, height, exif } = await sharp(file).metadata();
  const corner = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red, , blue] = await sharp(file).extract(corner).raw().toBuffer();
  return { format, width, height, hasTags: exif !== undefined, topRight: red > blue ? 'red' : 'blue' };
}

/** Stores an upload of this user's, and resolves to its key. */
export async function addUpload({ id }: { id: string }, picture?: Buffer) {
  const key = randomUUID();
  await storePhoto(id, key, picture ?? (await plainPicture(80, 60).jpeg().toBuffer()));
  return key;
}

export async function storedKeysOf({ id }: { id: string }) {
  return (await media.where('ownerId', '==', id).get()).docs.map((row) => row.id);
}
