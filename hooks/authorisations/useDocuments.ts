import { limit, query, where } from 'firebase/firestore';
import { PAGE_SIZE } from '@/constants/limits';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import type { AuthorisationDocument } from '@/types/installer';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';

/** What the signed-in installer has sent of their authorisations. */
export function useDocuments(): Loadable<AuthorisationDocument[]> {
  const own = where('installerId', '==', useAccount().id);
  return useLive({
    queryKey: ['authorisations'],
    watch: watchList(query(table('authorisations'), own, limit(PAGE_SIZE))),
  });
}
