import { isEqual, pick } from 'es-toolkit';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { installerName, shortName } from '@/domain/accounts/names';
import { naming } from '@/domain/alerts/facts';
import { applicantCopyOf, applicantIdentityOf } from '@/domain/applications/copies';
import { installerCopyOf } from '@/domain/favourites/lists';
import { doorContact, openerOf } from '@/domain/homes/door';
import { originalWords } from '@/domain/input/originalWords';
import { nameWordsOf } from '@/domain/moderation/nameWords';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { User } from '@/types/user';
import { stillLive } from '../lifecycle/liveJobs';
import { changeEach } from '../platform/changeEach';
import { contactRef, table, type Collections } from '../platform/collections';
import type { Work } from '../platform/work';
import { storeReview } from '../reviews/storeReview';

type Copy<Source, Holder> = {
  /** What is copied. A change to anything else refreshes nothing. */
  facts(source: Source): unknown;
  heldBy(sourceId: string): Query<Holder>[];
  write(work: Work, source: Source, holder: Holder, ref: DocumentReference<Holder>): unknown;
};

export type SourceName = 'installers' | 'users';

function copy<Source, Holder>(row: Copy<Source, Holder>): Copy<Source, unknown> {
  return row;
}

export function updateIfStale<T extends object>(
  work: Work,
  ref: DocumentReference<T>,
  stored: T | undefined,
  fields: NoInfer<Partial<T>>,
): void {
  if (stored && !isEqual(stored, { ...stored, ...fields })) work.update(ref, fields);
}

function applicationsBy(installerId: string): Query<Application> {
  return table('applications').where('installerId', '==', installerId);
}

const writeApplicant: Copy<InstallerProfile, Application>['write'] = (work, profile, application, ref) =>
  updateIfStale(work, ref, application, { installer: applicantCopyOf(profile, application.request) });

function nameOnBlocks<Source>(nameOf: (source: Source) => string | null): Copy<Source, unknown> {
  return copy({
    facts: nameOf,
    heldBy: (id) => [table('blocks').where('blockedId', '==', id)],
    write: (work, source, block, ref) =>
      updateIfStale(work, ref, block, { blockedName: nameOf(source) ?? block.blockedName }),
  });
}

function householdName({ displayName }: User): string {
  return shortName(displayName);
}

/**
 * Each fact that is copied so that a list needs no read for each row, by its source. Four more copies change
 * in the commit that changes their source: a profile's directory row, a request's summary on its applications and alerts,
 * a visit's `sharedUntil` on the contact document, and the reviews on a public page.
 */
export const COPIED_FACTS: { [Name in SourceName]: Copy<Collections[Name], unknown>[] } = {
  installers: [
    copy({
      facts: (profile: InstallerProfile) => installerCopyOf(profile),
      heldBy: (id) => [table('favourites').where('installerId', '==', id)],
      write: (work, profile, favourite, ref) =>
        updateIfStale(work, ref, favourite, { installer: installerCopyOf(profile) }),
    }),
    copy({
      facts: (profile) => applicantIdentityOf(profile),
      heldBy: (id) => [applicationsBy(id)],
      write: writeApplicant,
    }),
    // A rating changes often and closed applications pile up, so these do not show it.
    copy({
      facts: (profile) =>
        pick(profile, ['ratingAvg', 'ratingCount', 'inactiveFrom', 'inactiveUntil', 'lat', 'lng']),
      heldBy: (id) => stillLive(applicationsBy(id)),
      write: writeApplicant,
    }),
    copy({
      facts: (profile: InstallerProfile) => pick(applicantIdentityOf(profile), ['name', 'phone']),
      heldBy: (id) => [table('notifications').where('about.installerIds', 'array-contains', id)],
      write: (work, profile, alert, ref) => {
        if (!alert.about?.installers) return;
        const { name, phone } = applicantIdentityOf(profile);
        const installers = alert.about.installers.map((named) =>
          named.id === profile.userId ? { ...named, name, phone: named.phone && phone } : named,
        );
        updateIfStale(work, ref, alert, { about: { ...alert.about, ...naming(installers) } });
      },
    }),
    copy({
      facts: (profile: InstallerProfile) => installerName(profile),
      heldBy: (id) => [table('bookEntries').where('installerId', '==', id)],
      write: (work, profile, entry, ref) =>
        updateIfStale(work, ref, entry, { installerName: installerName(profile) }),
    }),
    nameOnBlocks<InstallerProfile>(installerName),
  ],
  users: [
    copy({
      facts: (user: User) => [user.displayName, user.phone],
      heldBy: (id) => [table('requests').where('householdId', '==', id)],
      write: async (work, user, request, ref) => {
        updateIfStale(work, ref, request, { householdName: householdName(user) });
        const contact = await work.read(contactRef(request.id));
        updateIfStale(work, contactRef(request.id), contact && { original: null, ...contact }, {
          // One who moves abroad leaves their requests the last Romanian number.
          ...(contact && doorContact(openerOf(contact), user.phone)),
          original: originalWords(contact?.original ?? request, user.displayName),
        });
      },
    }),
    copy({
      facts: householdName,
      heldBy: (id) => [table('applications').where('householdId', '==', id)],
      write: (work, user, application, ref) =>
        updateIfStale(work, ref, application, {
          request: { ...application.request, householdName: householdName(user) },
        }),
    }),
    copy({
      facts: householdName,
      heldBy: (id) => [table('reviews').where('householdId', '==', id)],
      write: (work, user, before) =>
        before.householdId === user.id &&
        before.authorName !== householdName(user) &&
        storeReview(work, { before, after: { ...before, authorName: householdName(user) } }),
    }),
    copy({
      facts: (user: User) => user.displayName,
      heldBy: (id) => [table('accountNames').where('userId', '==', id)],
      write: (work, user, name, ref) => updateIfStale(work, ref, name, { words: nameWordsOf(user) }),
    }),
    nameOnBlocks((user: User) => (user.role === 'household' ? householdName(user) : null)),
  ],
};

/** Copies the source as it is now, since events can come twice and in any order. A deleted one is left to erasure. */
export async function refreshCopies<Name extends SourceName>(
  name: Name,
  id: string,
  copies: Copy<Collections[Name], unknown>[] = COPIED_FACTS[name],
): Promise<void> {
  for (const { heldBy, write } of copies) {
    for (const holders of heldBy(id)) {
      await changeEach(holders, async (work, holder, ref) => {
        const source = await work.read(table(name).doc(id));
        if (source) await write(work, source, holder, ref);
      });
    }
  }
}
