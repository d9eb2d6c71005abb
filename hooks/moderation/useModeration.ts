import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { PAGE_SIZE } from '@/constants/limits';
import { parsePhone } from '@/domain/input/phones';
import { nameWordsOf, wordsOf } from '@/domain/moderation/nameWords';
import { callServer } from '@/lib/server/callServer';
import { table } from '@/lib/server/collections';
import { readDocument } from '@/lib/server/documents';
import { SAVED } from '@/lib/storage/savedLists';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable, Paged } from '@/types/loadable';
import type {
  Case,
  Decision,
  DecisionInput,
  Inspection,
  ModerationNotice,
  ModerationTarget,
  ModerationTotals,
  NoShowRecord,
  SuspendedAccount,
} from '@/types/moderation';
import type { Review } from '@/types/review';
import { useLivePages } from '../storage/useLivePages';

// Nothing that only moderators may read is saved on the phone, where it would outlast the flag.

/** Heads the key of whatever has no listener, and so is fetched again after a decision. */
const FETCHED = 'moderationOverview';

export function useQueue(): Paged<Case> {
  return useLivePages({ queryKey: ['cases'], rows: query(table('cases'), orderBy('openedAt')) });
}

export function useDecisionLog(): Paged<Decision> {
  const rows = query(table('decisions'), orderBy('createdAt', 'desc'));
  return useLivePages({ queryKey: ['decisions'], rows });
}

/** By phone number or by words of a name. With neither, the hidden profiles. */
export function useFoundProfiles(text: string): Paged<InstallerProfile> {
  const phone = parsePhone(text).e164;
  const [word, ...otherWords] = phone ? [] : wordsOf(text);
  const byName = word ? where('nameWords', 'array-contains', word) : where('hidden', '==', true);
  const found = useLivePages({
    queryKey: ['foundProfiles', phone, word],
    rows: query(table('installers'), phone ? where('phone', '==', phone) : byName),
  });
  // A query can ask an array for only one word.
  const hasOtherWords = (profile: InstallerProfile): boolean =>
    otherWords.every((other) => nameWordsOf(profile).includes(other));
  return { ...found, data: found.data?.filter(hasOtherWords) };
}

export function useFoundReviews(installerId: string | undefined, hiddenOnly: boolean): Paged<Review> {
  const filters: QueryConstraint[] = [];
  if (installerId) filters.push(where('installerId', '==', installerId));
  if (hiddenOnly) filters.push(where('hidden', '==', true));
  return useLivePages({
    queryKey: ['foundReviews', installerId, hiddenOnly],
    rows: query(table('reviews'), ...filters, orderBy('createdAt', 'desc')),
  });
}

export function useSuspendedAccounts(): Paged<SuspendedAccount> {
  return useInfiniteQuery({
    queryKey: [FETCHED, 'suspended'],
    queryFn: ({ pageParam }) => callServer('listSuspended', { afterId: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
  });
}

export function useNoShows(): Loadable<NoShowRecord[]> {
  return useQuery({ queryKey: [FETCHED, 'noShows'], queryFn: () => callServer('listNoShows', {}) });
}

export function useModerationTotals(): Loadable<ModerationTotals> {
  return useQuery({
    queryKey: [FETCHED, 'counts'],
    queryFn: () => callServer('countModeration', {}),
    refetchOnMount: 'always',
  });
}

export function useInspection(target: ModerationTarget): Loadable<Inspection> {
  return useQuery({
    queryKey: ['inspection', target],
    queryFn: () => callServer('inspectContent', { target }),
    gcTime: 0,
  });
}

export function useDecide(): (decision: DecisionInput) => Promise<void> {
  const queryClient = useQueryClient();
  return async (decision) => {
    await callServer('moderate', decision);
    void queryClient.invalidateQueries({ queryKey: [FETCHED] });
  };
}

export function useModerationNotice(noticeId: string): Loadable<ModerationNotice | null> {
  return useQuery({
    ...SAVED,
    queryKey: ['moderationNotice', noticeId],
    queryFn: () => readDocument(doc(table('notices'), noticeId)),
  });
}
