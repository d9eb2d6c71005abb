import { deleteDoc, doc } from 'firebase/firestore/lite';
import { MAX_LIST_SIZE } from '@/constants/limits';
import { getting, listing, tokenOf, writing, type Attempt, type Check } from './check';
import { OPERATIONS, type Operation, type Row } from './paths';
import { MEMBERS, type Lapse, type World } from './world';

function attemptOf(operation: Operation, row: Row, world: World): Attempt {
  const { path, document = world.documents[path]!, created = { path: `${path}-new`, document } } = row;
  switch (operation) {
    case 'get':
      return getting(path);
    case 'list':
      return listing(row, row.maxListed ?? MAX_LIST_SIZE);
    case 'create':
      return writing(created.path, created.document);
    case 'update':
      return writing(path, row.change ?? { text: 'Changed' });
    case 'delete':
      return { path, writes: true, run: (client) => deleteDoc(doc(client, path)) };
  }
}

/** Every operation, by someone signed out and by every member. */
export function memberChecks(row: Row, world: World): Check[] {
  return OPERATIONS.flatMap((operation) => {
    const attempt = attemptOf(operation, row, world);
    return [
      { ...attempt, name: `${operation} signed out`, token: null, allowed: row.forAnyone === operation },
      ...MEMBERS.map((member) => ({
        ...attempt,
        name: `${operation} by ${member}`,
        // Only the user's document makes a moderator, whatever a token may say.
        token: {
          ...tokenOf(world.people[member])!,
          ...(member === 'formerModerator' && { moderator: true }),
        },
        allowed: row[operation]?.includes(member) ?? row.forAnyone === operation,
      })),
    ];
  });
}

/** Every operation, by each kind of member who was let in before the lapse, or else by the owner. */
export function lapseChecks(row: Row, world: World, lapse: Lapse): Check[] {
  return OPERATIONS.flatMap((operation) =>
    (row[operation] ?? (['owner'] as const)).map((member) => ({
      ...attemptOf(operation, row, world),
      name: `${operation} by ${member} (${lapse})`,
      token: lapse === 'noRole' ? { uid: world.people[member].id } : tokenOf(world.people[member]),
      allowed:
        row.forAnyone === operation ||
        (lapse === 'suspended' && (row.whileSuspended?.includes(operation) ?? false)),
    })),
  );
}
