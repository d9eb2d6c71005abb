import { compact, range } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { object, string } from 'yup';
import { DAY_SHARDS, MARKET_PARTS } from '@/constants/market';
import { total } from '@/domain/figures/counts';
import { idField } from '@/domain/input/fields';
import { balanceOf, chartedWeeks, demandDays, weekOf } from '@/domain/market/totals';
import type { Counts } from '@/types/figures';
import type { Market } from '@/types/market';
import { dayRef, supplyRef } from '../figures/recount';
import { longCall } from '../platform/calls';
import type { Collections } from '../platform/collections';
import { Work } from '../platform/work';
import { newcomers, unanswered, unreached } from './lists';

type TotalsRef = DocumentReference<Collections['marketTotals']>;

function shardsOf(days: string[]): TotalsRef[] {
  return days.flatMap((day) => range(DAY_SHARDS).map((shard) => dayRef(day, shard)));
}

async function sumOf(work: Work, refs: TotalsRef[]): Promise<Counts> {
  return total(compact(await Promise.all(refs.map((ref) => work.read(ref)))).map(({ counts }) => counts));
}

/** Each reads a fixed set of totals or one page, however large the market. */
const PARTS: { [Part in keyof Market]: (work: Work, afterId?: string) => Promise<Market[Part]> } = {
  unanswered,
  unreached,
  newcomers,
  weeks: (work) =>
    Promise.all(
      chartedWeeks(work.now).map(async ({ monday, days }) =>
        weekOf(monday, await sumOf(work, shardsOf(days))),
      ),
    ),
  balance: async (work) => balanceOf(await sumOf(work, [supplyRef, ...shardsOf(demandDays(work.now))])),
};

export const readMarket = longCall(
  {
    name: 'readMarket',
    who: 'moderator',
    perHour: 600,
    schema: object({ part: string().oneOf(MARKET_PARTS).required(), afterId: idField().optional() }),
  },
  async (_, { part, afterId }) => ({
    [part]: await Work.look<unknown>((work) => PARTS[part](work, afterId)),
  }),
);
