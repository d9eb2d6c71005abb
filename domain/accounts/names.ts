import type { InstallerProfile } from '@/types/installer';
import { MASK, maskContacts } from '../input/masking';

export function installerName(
  profile: Pick<InstallerProfile, 'displayName' | 'isCompany' | 'companyName'>,
): string {
  return (profile.isCompany && profile.companyName) || profile.displayName;
}

function initial([first = '']: string): string {
  return first.toUpperCase();
}

/** How a household is named to others: "Maria P." */
export function shortName(displayName: string): string {
  const [first = '', ...rest] = maskContacts(displayName).trim().split(/\s+/);
  const last = rest.findLast((word) => !word.startsWith(MASK));
  return last ? `${first} ${initial(last)}.` : first;
}

const LINKING_WORD = /^([sșş]i|de)$/i;

export function initials(name: string): string {
  return name
    .split(/[\s&-]+/)
    .filter((word) => !LINKING_WORD.test(word))
    .slice(0, 2)
    .map(initial)
    .join('');
}
