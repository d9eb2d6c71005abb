import { identity } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { object } from 'yup';
import { longCall } from '../platform/calls';
import { forEachFound } from '../platform/forEachFound';
import { linksTo } from './personalData/record';

/** Leaves out a document of which there is nothing to say. */
async function collect(
  query: Query<unknown>,
  view: (document: unknown) => unknown = identity,
): Promise<unknown[]> {
  const rows: unknown[] = [];
  await forEachFound(query, async (found) => rows.push(await view(found.data())));
  return rows.filter(Boolean);
}

export const exportMyData = longCall(
  { name: 'exportMyData', who: 'account', perHour: 5, schema: object() },
  async ({ id, role }) => {
    const parts = await Promise.all(
      linksTo(id, role).map(async ({ link: { exported }, found }) => {
        if (!exported) return {};
        const rows = await collect(found, exported.view);
        return { [exported.as]: exported.single ? rows[0] : rows };
      }),
    );
    return { json: JSON.stringify(Object.assign({ exportedAt: new Date() }, ...parts), null, 2) };
  },
);
