import { object } from 'yup';
import type { Favourite, FormerInstaller } from '@/types/favourite';
import type { InstallerProfile } from '@/types/installer';
import type { InstallerRow } from '@/types/search';
import { withoutDiacritics } from '@/utils/text';
import { rowOf } from '../directory/rows';
import { lineField } from '../input/fields';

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

function formerInstaller(
  { categories, city }: Pick<InstallerRow, 'categories' | 'city'>,
  revision: number,
): FormerInstaller {
  return { hasLeft: true, categories, city, revision };
}

export function copyAfterLeaving(copy: Favourite['installer']): FormerInstaller | null {
  if (!copy) return null;
  return 'hasLeft' in copy ? copy : formerInstaller(copy, copy.revision + 1);
}

/** Of a hidden installer, a favourite keeps only what helps to find another. */
export function installerCopyOf(
  profile: InstallerProfile | undefined,
): InstallerRow | FormerInstaller | null {
  if (!profile) return null;
  return profile.hidden ? formerInstaller(profile, profile.revision ?? 0) : rowOf(profile);
}
