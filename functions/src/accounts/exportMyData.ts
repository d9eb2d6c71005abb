import { compact, identity, memoize, uniq } from 'es-toolkit';
import { object } from 'yup';
import { installerName } from '@/domain/accounts/names';
import type { CallResult } from '@/types/calls';
import type { User } from '@/types/user';
import { longCall } from '../platform/calls';
import { table } from '../platform/collections';
import { Work } from '../platform/work';
import { linksTo } from './personalData/record';

/** An id means nothing to a person, so each field that names an installer gains a twin with the name. */
function namer(work: Work): (row: object) => Promise<object> {
  const nameOf = memoize(async (id: string) => {
    const profile = await work.read(table('installers').doc(id));
    return profile ? installerName(profile) : null;
  });
  return async (row) => {
    const ids = Object.entries(row).filter(([field, id]) => /installerId$/i.test(field) && id);
    const names = await Promise.all(
      ids.map(async ([field, id]) => [field.replace(/Id$/, 'Name'), await nameOf(String(id))] as const),
    );
    return { ...row, ...Object.fromEntries(names) };
  };
}

async function gather(work: Work, { id, role }: User): Promise<CallResult<'exportMyData'>> {
  const withNames = namer(work);
  const photoKeys: string[] = [];
  const parts = await Promise.all(
    linksTo(id, role).map(async ({ link: { exported }, found }) => {
      if (!exported) return {};
      const { as, single, view = identity, photos } = exported;
      const documents = await work.list(found);
      if (photos) photoKeys.push(...(await Promise.all(documents.map((one) => photos(one, work)))).flat());
      // A view leaves out a document of which there is nothing to say.
      const viewed = compact(await Promise.all(documents.map((one) => view(one, work))));
      const rows = await Promise.all((viewed as object[]).map(withNames));
      return { [as]: single ? rows[0] : rows };
    }),
  );
  return {
    json: JSON.stringify(Object.assign({ exportedAt: work.now }, ...parts), null, 2),
    photoKeys: uniq(photoKeys),
  };
}

/** The photos would not fit in one answer, so the app fetches them and makes the archive. */
export const exportMyData = longCall(
  { name: 'exportMyData', who: 'account', perHour: 5, schema: object() },
  (caller) => Work.look((work) => gather(work, caller)),
);
