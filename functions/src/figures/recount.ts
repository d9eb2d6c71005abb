import { sumBy } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { FIGURES_MONTHS } from '@/constants/figures';
import { DAY_SHARDS } from '@/constants/market';
import { figuresOf, monthOf, shiftMonth } from '@/domain/figures/months';
import { marksOfApplication, marksOfProfile, marksOfRequest } from '@/domain/market/totals';
import type { Alert } from '@/types/alert';
import type { Application } from '@/types/application';
import type { Figure } from '@/types/figures';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import { instantAt, wallClock } from '@/utils/romanianTime';
import { table, type Collections } from '../platform/collections';
import type { Work } from '../platform/work';
import { replaceShare, type Share } from './tally';

// Whoever writes a request, an application, an alert or a profile passes it here, as it was and as it is.

export const supplyRef = table('marketTotals').doc('supply');

export function dayRef(day: string, shard: number): DocumentReference<Collections['marketTotals']> {
  return table('marketTotals').doc(`${day}_${shard}`);
}

function onDayOf({ id, createdAt }: ServiceRequest, marks: string[]): Share {
  const shard = sumBy([...id], (character) => character.charCodeAt(0)) % DAY_SHARDS;
  return { ref: dayRef(wallClock(createdAt).day, shard), marks };
}

export function inMonthOf(installerId: string, instant: Date, marks: Figure[]): Share {
  const month = monthOf(instant);
  const expireAt = instantAt(`${shiftMonth(month, FIGURES_MONTHS)}-01`, '00:00');
  return {
    ref: table('figures').doc(`${installerId}_${month}`),
    fields: { installerId, month, expireAt },
    marks,
  };
}

export function recountRequest(work: Work, before: ServiceRequest | null, after: ServiceRequest): void {
  const shareOf = (request: ServiceRequest): Share => onDayOf(request, marksOfRequest(request));
  replaceShare(work, before && shareOf(before), shareOf(after));
}

type Applied = { request: ServiceRequest; application: Application };

export function recountApplication(work: Work, before: Applied | null, after: Applied): void {
  const inMarket = (job: Applied): Share => onDayOf(job.request, marksOfApplication(job));
  const inFigures = ({ application }: Applied): Share =>
    inMonthOf(application.installerId, application.createdAt, figuresOf(application));
  replaceShare(work, before && inMarket(before), inMarket(after));
  // The figures of an installer who has left must not come back.
  if (after.application.installer.name !== '')
    replaceShare(work, before && inFigures(before), inFigures(after));
}

export function recountAlert(work: Work, before: Alert | null, after: Alert | null): void {
  const shareOf = (alert: Alert | null): Share | null =>
    alert?.type === 'new_request' ? inMonthOf(alert.userId, alert.createdAt, ['told']) : null;
  replaceShare(work, shareOf(before), shareOf(after));
}

export function recountProfile(work: Work, before?: InstallerProfile, after?: InstallerProfile): void {
  const shareOf = (profile?: InstallerProfile): Share => ({
    ref: supplyRef,
    marks: profile ? marksOfProfile(profile) : [],
  });
  replaceShare(work, shareOf(before), shareOf(after));
}
