import { isDeepStrictEqual } from 'node:util';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { installerCopyOf } from '@/domain/favourites/lists';
import type { Favourite, InstallerCopy } from '@/types/favourite';
import type { InstallerProfile } from '@/types/installer';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { RUNTIME } from '../platform/runtime';
import { Work } from '../platform/work';

// Nobody may list profiles, so each favourite holds a copy of its installer and the list takes one query.

const PROFILES = { ...RUNTIME, document: 'installers/{uid}', retry: true } as const;

/** Copies the profile as it is now, since events can come twice and in any order. */
function copyInto(ref: DocumentReference<Favourite>): Promise<void> {
  return Work.run(async (work) => {
    const favourite = await work.read(ref);
    if (!favourite) return;
    const installer = installerCopyOf(await work.read(table('installers').doc(favourite.installerId)));
    if (!isDeepStrictEqual(installer, favourite.installer)) work.update(ref, { installer });
  });
}

function copyIntoAll(installerId: string): Promise<number> {
  return forEachFound(table('favourites').where('installerId', '==', installerId), ({ ref }) =>
    copyInto(ref),
  );
}

function copyOf(profile: DocumentSnapshot | undefined): InstallerCopy | null {
  return installerCopyOf(profile?.data() as InstallerProfile | undefined);
}

export const copyToNewFavourite = onDocumentCreated(
  { ...RUNTIME, document: 'favourites/{id}', retry: true },
  ({ params }) => copyInto(table('favourites').doc(params.id)),
);

export const refreshFavouriteCopies = onDocumentUpdated(PROFILES, async ({ data, params }) => {
  if (!isDeepStrictEqual(copyOf(data?.before), copyOf(data?.after))) await copyIntoAll(params.uid);
});

export const emptyFavouriteCopies = onDocumentDeleted(PROFILES, ({ params }) => copyIntoAll(params.uid));
