import { setTimeout } from 'node:timers/promises';
import { indexes } from '@/firestore.indexes.json';
import type { FirebaseCli } from './firebaseCli';

const POLL_MS = 5000;

/** With the TTL policies. Resolves once every index is built: until then, a query that needs one fails. */
export async function deployIndexes(firebase: FirebaseCli): Promise<void> {
  firebase.run(['deploy', '--only', 'firestore:indexes']);
  console.log('Waiting until the indexes are built, which can take some minutes…');
  for (;;) {
    // Only the pretty form gives each index's state.
    const lines = firebase.read(['firestore:indexes', '--pretty']).split('\n');
    const inState = (state: string): string[] => lines.filter((line) => line.includes(`[${state}]`));
    if (inState('NEEDS_REPAIR').length > 0) {
      throw new Error(
        `Delete these indexes in the Firebase console, then deploy again:\n${inState('NEEDS_REPAIR').join('\n')}`,
      );
    }
    if (inState('CREATING').length === 0) {
      if (inState('READY').length >= indexes.length) return;
      throw new Error(`Firestore lists ${inState('READY').length} of our ${indexes.length} indexes.`);
    }
    await setTimeout(POLL_MS);
  }
}
