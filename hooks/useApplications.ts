import { doc, orderBy, query, where } from 'firebase/firestore';
import { sortApplications, type ApplicationOrder } from '@/domain/applications/order';
import { applicationAt } from '@/domain/lifecycle/state';
import { table } from '@/lib/collections';
import { watchDocument } from '@/lib/documents';
import type { Application } from '@/types/application';
import type { Paged } from '@/types/loadable';
import type { ServiceRequest } from '@/types/request';
import { useAccount } from './useAccount';
import { useBlockedIds } from './useBlocks';
import { useLive } from './useLive';
import { useLivePages } from './useLivePages';
import { useNow } from './useNow';

/** The applications to a household's request, live. The accepted one is there whatever its page. */
export function useApplications(
  { id, acceptedApplicationId }: ServiceRequest,
  order: ApplicationOrder,
): Paged<Application> {
  const now = useNow();
  const blocked = useBlockedIds();
  const pages = useLivePages({
    queryKey: ['offers', id],
    rows: query(
      table('applications'),
      where('householdId', '==', useAccount().id),
      where('requestId', '==', id),
      orderBy('createdAt'),
    ),
    saved: true,
  });
  const { data: accepted } = useLive({
    queryKey: ['acceptedOffer', id],
    watch: acceptedApplicationId ? watchDocument(doc(table('applications'), acceptedApplicationId)) : null,
    saved: true,
  });
  if (!pages.data) return pages;

  const others = pages.data.filter((offer) => offer.id !== accepted?.id && !blocked.has(offer.installerId));
  const offers = (accepted ? [accepted, ...others] : others).map((offer) => applicationAt(offer, now));
  return { ...pages, data: sortApplications(offers, order, now) };
}
