import { isEqual } from 'es-toolkit';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { installerCopyOf } from '@/domain/favourites/lists';
import { table, type Collections } from '../platform/collections';
import { RUNTIME } from '../platform/runtime';
import { Work } from '../platform/work';
import { COPIED_FACTS, refreshCopies, updateIfStale, type SourceName } from './copiedFacts';

function refreshOnChange<Name extends SourceName>(name: Name): ReturnType<typeof onDocumentUpdated<string>> {
  return onDocumentUpdated<string>(
    { ...RUNTIME, document: `${name}/{id}`, retry: true },
    async ({ data }) => {
      if (!data) return;
      const [before, after] = [
        data.before.data() as Collections[Name],
        data.after.data() as Collections[Name],
      ];
      const changed = COPIED_FACTS[name].filter(({ facts }) => !isEqual(facts(before), facts(after)));
      await refreshCopies(name, data.after.id, changed);
    },
  );
}

export const refreshInstallerCopies = refreshOnChange('installers');
export const refreshHouseholdCopies = refreshOnChange('users');

/** The phone writes a favourite itself, and may not write its copy. */
export const copyToNewFavourite = onDocumentCreated(
  { ...RUNTIME, document: 'favourites/{id}', retry: true },
  ({ params }) =>
    Work.run(async (work) => {
      const ref = table('favourites').doc(params.id);
      const favourite = await work.read(ref);
      const profile = favourite && (await work.read(table('installers').doc(favourite.installerId)));
      updateIfStale(work, ref, favourite, { installer: installerCopyOf(profile) });
    }),
);
