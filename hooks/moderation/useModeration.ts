import { useInfiniteQuery, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { doc, orderBy, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { create } from 'zustand';
import { PAGE_SIZE } from '@/constants/limits';
import { parsePhone } from '@/domain/input/phones';
import { nameWordsOf, wordsOf } from '@/domain/moderation/nameWords';
import { callServer } from '@/lib/server/callServer';
import { table } from '@/lib/server/collections';
import { readDocument } from '@/lib/server/documents';
import { inPages } from '@/lib/server/listSources';
import type { ListSource } from '@/lib/storage/followList';
import type { Kind, RecordOf } from '@/lib/storage/records';
import { SAVED } from '@/lib/storage/savedLists';
import type { CallResult } from '@/types/calls';
import type { InstallerProfile } from '@/types/installer';
import type { Loadable, Paged } from '@/types/loadable';
import type {
  Case,
  Decision,
  DecisionInput,
  FoundAccount,
  Inspection,
  ModerationNotice,
  ModerationTarget,
  ModerationTotals,
  NoShowRecord,
  SuspendedAccount,
} from '@/types/moderation';
import type { Review } from '@/types/review';
import { useList } from '../storage/useList';

// Nothing that only moderators may read is saved on the phone, where it would outlast the flag.

/** Heads the key of whatever has no listener, and so is fetched again after a decision. */
const FETCHED = 'moderationOverview';

const useDecisionsMade = create(() => 0);

/** A decision can change a row on any page, and only the first is live. */
function useModeratedList<Name extends Kind>(key: QueryKey, source: ListSource<Name>): Paged<RecordOf<Name>> {
  const list = useList({ key, source });
  const { refetch } = list;
  useEffect(() => useDecisionsMade.subscribe(() => refetch()), [refetch]);
  return list;
}

/** An empty `kind` or `reason` lets all through. */
export function useQueue({ kind, reason }: Record<'kind' | 'reason', string>): Paged<Case> {
  const source = inPages('cases', () =>
    compact([
      kind && where('target.kind', '==', kind),
      reason && where('reasons', 'array-contains', reason),
      orderBy('openedAt'),
    ]),
  );
  return useModeratedList(['cases', kind, reason], source);
}

export function useFoundAccounts(text: string): Loadable<FoundAccount[]> {
  return useQuery({
    queryKey: [FETCHED, 'accounts', text],
    queryFn: () => (text ? callServer('findAccounts', { text }) : []),
  });
}

export function useDecisionLog(): Paged<Decision> {
  return useList({ key: ['decisions'], source: inPages('decisions', () => [orderBy('createdAt', 'desc')]) });
}

/** By phone number or by words of a name. With neither, the hidden profiles. */
export function useFoundProfiles(text: string): Paged<InstallerProfile> {
  const phone = parsePhone(text).e164;
  const [word, ...otherWords] = phone ? [] : wordsOf(text);
  const byName = word ? where('nameWords', 'array-contains', word) : where('hidden', '==', true);
  const found = useModeratedList(
    ['foundProfiles', phone, word],
    inPages('installers', () => [phone ? where('phone', '==', phone) : byName]),
  );
  // A query can ask an array for only one word.
  const hasOtherWords = (profile: InstallerProfile): boolean =>
    otherWords.every((other) => nameWordsOf(profile).includes(other));
  return { ...found, data: found.data?.flatMap(({ profile }) => profile ?? []).filter(hasOtherWords) };
}

export function useFoundReviews(installerId: string | undefined, hiddenOnly: boolean): Paged<Review> {
  const source = inPages('reviews', () =>
    compact([
      installerId && where('installerId', '==', installerId),
      hiddenOnly && where('hidden', '==', true),
      orderBy('createdAt', 'desc'),
    ]),
  );
  return useModeratedList(['foundReviews', installerId, hiddenOnly], source);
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

/** Never refreshed unasked, or a decision could rest on a version that nobody read. */
export function useInspection(target: ModerationTarget, decisionId?: string): Loadable<Inspection> {
  return useQuery({
    queryKey: ['inspection', target, decisionId],
    queryFn: () => callServer('inspectContent', { target, decisionId }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useDecide(): (decision: DecisionInput) => Promise<CallResult<'moderate'>> {
  const queryClient = useQueryClient();
  return async (decision) => {
    const outcome = await callServer('moderate', decision);
    useDecisionsMade.setState((count) => count + 1);
    void queryClient.invalidateQueries({ queryKey: [FETCHED] });
    return outcome;
  };
}

export function useModerationNotice(noticeId: string): Loadable<ModerationNotice | null> {
  return useQuery({
    ...SAVED,
    queryKey: ['moderationNotice', noticeId],
    queryFn: () => readDocument(doc(table('notices'), noticeId)),
  });
}
