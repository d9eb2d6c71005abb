import { compact, uniqBy } from 'es-toolkit';
import { object } from 'yup';
import { PAGE_SIZE } from '@/constants/limits';
import { MAX_COUNTED } from '@/constants/moderation';
import { identifierField } from '@/domain/accounts/identifiers';
import { lineField } from '@/domain/input/fields';
import { parsePhone } from '@/domain/input/phones';
import { wordsOf } from '@/domain/moderation/nameWords';
import type { User } from '@/types/user';
import { accountName } from '../moderation/publicName';
import { longCall } from '../platform/calls';
import { table } from '../platform/collections';
import { Work } from '../platform/work';
import { ownerOf } from './identifiers';

async function byIdentifier(work: Work, text: string): Promise<User[]> {
  const phone = parsePhone(text).e164;
  const [owner, withContact] = await Promise.all([
    ownerOf(work, identifierField().cast(text)),
    phone ? work.list(table('users').where('phone', '==', phone).limit(PAGE_SIZE)) : [],
  ]);
  return compact([owner, ...withContact]);
}

/** A query can ask for only one word. The others may be just begun, as in "Maria P." */
async function byName(work: Work, text: string): Promise<User[]> {
  const [word, ...others] = wordsOf(text);
  if (!word) return [];
  const names = await work.list(
    table('accountNames').where('words', 'array-contains', word).limit(MAX_COUNTED),
  );
  const matching = names.filter(({ words }) =>
    others.every((other) => words.some((own) => own.startsWith(other))),
  );
  return compact(
    await Promise.all(
      matching.slice(0, PAGE_SIZE).map(({ userId }) => work.read(table('users').doc(userId))),
    ),
  );
}

/** It answers with no number, address or surname, whichever of them was asked by. */
export const findAccounts = longCall(
  {
    name: 'findAccounts',
    schema: object({ text: lineField({ min: 0, max: 254 }) }),
    who: 'moderator',
    perHour: 300,
  },
  async (_, { text }) => {
    const found = await Work.look((work) => Promise.all([byIdentifier(work, text), byName(work, text)]));
    return uniqBy(found.flat(), ({ id }) => id).map((user) => ({
      id: user.id,
      name: accountName(user),
      role: user.role,
      isSuspended: user.suspension !== null,
      joinedAt: user.createdAt.toISOString(),
    }));
  },
);
