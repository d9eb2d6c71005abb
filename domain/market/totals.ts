import { range, sortBy, sumBy } from 'es-toolkit';
import { CATEGORIES } from '@/constants/categories';
import { DEMAND_DAYS, MARKET_WEEKS } from '@/constants/market';
import type { Counts } from '@/types/figures';
import type { InstallerProfile } from '@/types/installer';
import type { Balance, MarketWeek } from '@/types/market';
import type { ServiceRequest } from '@/types/request';
import { shiftDay, wallClock } from '@/utils/romanianTime';
import { median, waitInMinutes } from '../figures/counts';
import { isCompletedJob } from '../lifecycle/outcomes';
import type { Job } from '../lifecycle/state';
import { COUNTIES } from '../places/counties';

// A mark is a few words, such as `posted RO-CJ thermal`. The market's totals count how often each was earned.

/** What a request adds to the day on which it was posted. One that was agreed directly says nothing of the market. */
export function marksOfRequest({
  county,
  category,
  createdAt,
  answeredAt,
  agreed,
}: ServiceRequest): string[] {
  if (agreed) return [];
  const posted = `posted ${county} ${category}`;
  if (!answeredAt) return [posted];
  return [posted, `answered ${county} ${category}`, `waited ${waitInMinutes(createdAt, answeredAt)}`];
}

/** What an application adds to the day on which its request was posted. */
export function marksOfApplication({ request, application }: Job): string[] {
  return isCompletedJob(application) && !request.agreed ? ['completed'] : [];
}

/** What a profile adds to the supply. */
export function marksOfProfile({ hidden, county, categories }: InstallerProfile): string[] {
  return hidden ? [] : categories.map((category) => `listed ${county} ${category}`);
}

function daysUpTo(last: string, count: number): string[] {
  return range(count).map((index) => shiftDay(last, index + 1 - count));
}

export function demandDays(now: Date): string[] {
  return daysUpTo(wallClock(now).day, DEMAND_DAYS);
}

/** Oldest first. The last week ends today. */
export function chartedWeeks(now: Date): { monday: string; days: string[] }[] {
  const { day: today, weekday } = wallClock(now);
  return range(MARKET_WEEKS).map((index) => {
    const monday = shiftDay(today, 1 - weekday + 7 * (index + 1 - MARKET_WEEKS));
    return { monday, days: daysUpTo(shiftDay(monday, 6), 7).filter((day) => day <= today) };
  });
}

export function weekOf(monday: string, counts: Counts): MarketWeek {
  const marked = (kind: string): { rest: string; count: number }[] =>
    Object.entries(counts).flatMap(([mark, count = 0]) =>
      mark.startsWith(kind) ? { rest: mark.slice(kind.length), count } : [],
    );
  const sumOf = (kind: string): number => sumBy(marked(kind), ({ count }) => count);
  return {
    monday,
    posted: sumOf('posted'),
    answered: sumOf('answered'),
    completed: sumOf('completed'),
    waitMinutes: median(marked('waited').map(({ rest, count }) => ({ value: Number(rest), count }))),
  };
}

/** Every county and trade that has a request or an installer: those with no installer first, then the busiest. */
export function balanceOf(counts: Counts): Balance[] {
  const all = COUNTIES.flatMap(({ code: county }) =>
    CATEGORIES.map((category) => {
      const count = (kind: string): number => counts[`${kind} ${county} ${category}`] ?? 0;
      return {
        county,
        category,
        installers: count('listed'),
        posted: count('posted'),
        answered: count('answered'),
      };
    }),
  );
  return sortBy(
    all.filter(({ installers, posted }) => installers > 0 || posted > 0),
    [
      ({ installers }): number => Math.sign(installers),
      ({ installers, posted }): number => -posted / (installers || 1),
    ],
  );
}
