import { firestore } from '@/functions/src/platform/firebase';

/** Every document with its id, as text. It finds new collections by itself. */
export async function storedText() {
  const collections = [...(await firestore.listCollections()), firestore.collectionGroup('private')];
  const found = await Promise.all(collections.map((collection) => collection.get()));
  return found
    .flatMap(({ docs }) => docs)
    .map((row) => ({ collection: row.ref.parent.id, text: row.id + JSON.stringify(row.data()) }));
}

export async function collectionsHolding(...traces: string[]) {
  const holders = (await storedText()).filter(({ text }) => traces.some((trace) => text.includes(trace)));
  return [...new Set(holders.map(({ collection }) => collection))].sort();
}
