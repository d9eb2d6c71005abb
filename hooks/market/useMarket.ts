import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { callServer } from '@/lib/server/callServer';
import type { Loadable, Paged } from '@/types/loadable';
import type { Market, MarketPage, MarketRows } from '@/types/market';

// Nothing that only moderators may read is saved on the phone, where it would outlast the flag.

async function readPart<Part extends keyof Market>(part: Part, afterId?: string): Promise<Market[Part]> {
  return ((await callServer('readMarket', { part, ...(afterId && { afterId }) })) as Market)[part];
}

export function useMarketTotals<Part extends 'weeks' | 'balance'>(part: Part): Loadable<Market[Part]> {
  return useQuery({ queryKey: ['market', part], queryFn: () => readPart(part) });
}

export function useMarketList<Part extends keyof MarketRows>(part: Part): Paged<MarketRows[Part]> {
  return useInfiniteQuery({
    queryKey: ['market', part],
    queryFn: ({ pageParam }) => readPart(part, pageParam) as Promise<MarketPage<MarketRows[Part]>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextAfterId }) => nextAfterId,
    // An edit between two pages can bring a request round again.
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap(({ rows }) => rows),
        ({ id }) => id,
      ),
  });
}
