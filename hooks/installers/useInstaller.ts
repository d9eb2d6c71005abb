import type { InstallerProfile } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import type { InstallerRow } from '@/types/search';
import { useAccount } from '../accounts/useAccount';
import { useRecord } from '../storage/useList';

/** A profile, live. Null for one that is hidden, deleted or not yet saved. `row` is known from any list. */
export function useInstaller(
  installerId: string,
): Loadable<InstallerProfile | null> & { row?: InstallerRow | null } {
  const known = useRecord('installers', installerId, installerId === useAccount().id ? 'pinned' : 'saved');
  return { ...known, data: known.data?.profile, row: known.data?.row };
}

export function useOwnProfile(): Loadable<InstallerProfile | null> {
  return useInstaller(useAccount().id);
}
