import { readFileSync } from 'node:fs';
import { firestore } from '@/functions/src/platform/firebase';
import { fromJson } from '@/utils/storedDates';

export const format1Documents = () =>
  fromJson<Record<string, any>>(readFileSync('test/fixtures/format-1/server.json', 'utf8'));

/** Stores what version 1.0.0 left on the server, or a variation of it. */
export async function restoreFormat1(documents = format1Documents()) {
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(documents))
    batch.set(
      firestore.doc(path),
      fields.jpeg ? { jpeg: Buffer.from(fields.jpeg.$bytes, 'base64') } : fields,
    );
  await batch.commit();
}
