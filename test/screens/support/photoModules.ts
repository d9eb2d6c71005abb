import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

export function scratchFile(bytes: Buffer) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function bytesAt(uri: string) {
  const file = new File(uri);
  return file.exists ? Buffer.from(file.bytesSync()) : null;
}

/** The images that the manipulator holds in memory now, and the most that it has held at once. */
export const decodedImages = { now: 0, most: 0 };

async function render(uri: string, size: { width?: number; height?: number } | undefined) {
  // Like the real one, it turns a photo upright, enlarges a small one and stretches when given both sides.
  const { data, info } = await sharp(bytesAt(uri), { autoOrient: true })
    .resize({ ...size, fit: size?.width && size.height ? 'fill' : 'cover' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  decodedImages.most = Math.max(decodedImages.most, ++decodedImages.now);
  return {
    width: info.width,
    height: info.height,
    release: () => void decodedImages.now--,
    saveAsync: async ({ format, compress }) => {
      const encoded = sharp(data, { raw: info }).toFormat(format, compress && { quality: compress * 100 });
      return { uri: scratchFile(await encoded.toBuffer()) };
    },
  };
}

/** Stands in for expo-image-manipulator, on jest-expo's in-memory file system. */
/** @public Loaded through `jest.requireActual`. */
export const manipulatorDouble = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => {
      let size;
      return {
        resize: (wanted) => void (size = wanted),
        renderAsync: () => render(uri, size),
        release: () => undefined,
      };
    },
  },
};
