import { object } from 'yup';
import type { Favourite, InstallerCopy } from '@/types/favourite';
import type { InstallerProfile } from '@/types/installer';
import { decodeRow, encodeRow } from '../directory/rows';
import { lineField } from '../input/fields';
import { withoutDiacritics } from '@/utils/text';

/** firestore.rules holds the same limits. */
export const LIST_NAME_LENGTH = { min: 1, max: 40 };

export const listNameSchema = object({ list: lineField(LIST_NAME_LENGTH) });

function comparable(name: string): string {
  return withoutDiacritics(name).toLowerCase();
}

/** A list exists for as long as a favourite names it. In alphabetical order. */
export function listNamesOf(favourites: Pick<Favourite, 'list'>[]): string[] {
  const names = new Set(favourites.flatMap(({ list }) => list ?? []));
  return [...names].sort((a, b) => (comparable(a) < comparable(b) ? -1 : 1));
}

/** Typing "acasa" means the list "Acasă", not a second one. */
export function matchListName(typed: string, names: string[]): string {
  return names.find((name) => comparable(name) === comparable(typed)) ?? typed;
}

/** What a row on Find shows, and the number. Of a hidden or deleted installer a favourite keeps nothing. */
export function installerCopyOf(profile: InstallerProfile | null | undefined): InstallerCopy | null {
  if (!profile || profile.hidden) return null;
  return { ...decodeRow(profile.userId, encodeRow(profile)), phone: profile.phone };
}
