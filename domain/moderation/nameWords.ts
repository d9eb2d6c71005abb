import type { InstallerProfile } from '@/types/installer';
import { foldText } from '@/utils/text';

/** Distinct words without case or diacritics, the longest and so most telling first. */
export function wordsOf(text: string): string[] {
  return [...new Set(foldText(text).split(' '))].filter(Boolean).sort((a, b) => b.length - a.length);
}

/** Stored on a profile, so that a moderator can find it by any word of its names. */
export function nameWordsOf(
  names: Pick<InstallerProfile, 'displayName'> & { companyName?: string | null },
): string[] {
  return wordsOf(`${names.displayName} ${names.companyName ?? ''}`);
}
