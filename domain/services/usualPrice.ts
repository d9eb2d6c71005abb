import { groupBy } from 'es-toolkit';
import { USUAL_PRICE } from '@/constants/services';
import type { UsualPrice } from '@/types/service';

/** From jobs, newest first. Both ends are amounts that someone paid, and no one installer can set them. */
export function usualPriceOf(jobs: { lei: number; installerId: string }[]): UsualPrice | null {
  const byInstaller = Object.values(groupBy(jobs, ({ installerId }) => installerId));
  if (jobs.length < USUAL_PRICE.jobs || byInstaller.length < USUAL_PRICE.installers) return null;
  const amounts = byInstaller
    .flatMap((own) => own.slice(0, USUAL_PRICE.jobsOfOneInstaller))
    .map(({ lei }) => lei);
  const quarter = Math.max(USUAL_PRICE.jobsOfOneInstaller, Math.floor(amounts.length / 4));
  const middle = amounts.sort((a, b) => a - b).slice(quarter, -quarter);
  return { minLei: Math.min(...middle), maxLei: Math.max(...middle), jobs: amounts.length };
}
