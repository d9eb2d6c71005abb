import { SHARED_FUNCTION } from '@/constants/calls';
import * as functions from '@/functions/src';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import * as sharedCalls from '@/functions/src/shared';
import type { User } from '@/types/user';
import { call, refusalOf } from '../support/calls';
import { clearData } from '../support/data';
import { CALLABLES } from './support/callables';
import { afterLapse, LAPSES, MEMBERS, store, worldOf } from './support/world';

const LET_IN = 'not refused';

function callablesIn(group: object): string[] {
  return Object.entries(group).flatMap(([name, value]) => {
    if (typeof value !== 'function') return callablesIn(value).map((inner) => `${name}-${inner}`);
    return value.__endpoint.callableTrigger ? [name] : [];
  });
}

test('every exported callable is in the matrix', () => {
  const alone = callablesIn(functions).filter((name) => name !== SHARED_FUNCTION);
  expect(Object.keys(CALLABLES).sort()).toEqual([...alone, ...callablesIn(sharedCalls)].sort());
});

test.each(Object.entries(CALLABLES))(
  '%s answers exactly the right people',
  async (name, { by, also, input }) => {
    const world = worldOf('member');
    await clearData();
    await store(world.documents);
    await rebuildDirectory();
    const answerTo = async (user: User, caller: Parameters<typeof call>[0] = user) =>
      refusalOf(call(caller, name, await input(world, user)));
    const entitled = world.people[by[0]];
    const outsider = also === 'anyone' ? LET_IN : 'signed_out';

    expect(await answerTo(entitled, null)).toBe(outsider);
    for (const member of MEMBERS.filter((other) => !by.includes(other))) {
      const answer = await answerTo(world.people[member]);
      expect(`${member}: ${answer}`).not.toMatch(/not refused|invalid_input|server_failed/);
    }
    for (const lapse of LAPSES) {
      await store({ [`users/${entitled.id}`]: afterLapse(entitled, lapse) });
      const answer = await answerTo(entitled, lapse === 'noRole' ? { id: entitled.id } : entitled);
      const suspended = also ? LET_IN : 'account_suspended';
      expect({ [lapse]: answer }).toEqual({ [lapse]: lapse === 'suspended' ? suspended : outsider });
    }
    await store({ [`users/${entitled.id}`]: entitled });
    for (const member of by)
      expect({ [member]: await answerTo(world.people[member]) }).toEqual({ [member]: LET_IN });
  },
);

test.each(Object.keys(CALLABLES))('%s refuses input that is too wide or too deep', async (name) => {
  for (const input of [{ values: Array(301).fill(0) }, { a: { b: { c: { d: { e: 1 } } } } }])
    expect(await refusalOf(call(null, name, input))).toBe('input_too_large');
});
