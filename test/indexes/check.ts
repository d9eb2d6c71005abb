// The emulator runs any query, while the real Firestore refuses one that has no index.
import { readdirSync, readFileSync } from 'node:fs';
import { indexes } from '@/firestore.indexes.json';
import { runScript } from '@/scripts/runScript';
import { saveIndexUsage, USAGE_FOLDER } from './usage';

function describe(collection: string, fields) {
  const named = fields.filter(({ fieldPath }) => fieldPath !== '__name__');
  return `${collection}: ${named.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ')}`;
}

runScript(async () => {
  await saveIndexUsage();
  const used = readdirSync(USAGE_FOLDER)
    .flatMap((file) => JSON.parse(readFileSync(`${USAGE_FOLDER}/${file}`, 'utf8')).reports ?? [])
    .map(({ index }) => describe(index.name.split('/').at(-3), index.fields));
  const needed = [...new Set(used)];
  if (needed.length === 0) throw new Error('No query was recorded. Run the server and browser suites first.');

  const declared = indexes.map(({ collectionGroup, fields }) => describe(collectionGroup, fields));
  const missing = needed.filter((index) => !declared.includes(index));
  console.log(`Indexes: ${needed.length - missing.length} passed, ${missing.length} failed`);
  if (missing.length > 0)
    throw new Error(`Missing from firestore.indexes.json:\n${missing.sort().join('\n')}`);
});
