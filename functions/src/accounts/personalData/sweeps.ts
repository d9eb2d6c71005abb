import { changeEach } from '../../platform/changeEach';
import type { Collections } from '../../platform/collections';
import { scheduled } from '../../platform/schedule';
import { PERSONAL_DATA } from './record';
import type { PersonalData } from './row';

async function sweep(name: keyof Collections, now: Date): Promise<number> {
  const { kept }: PersonalData<unknown> = PERSONAL_DATA[name];
  if (typeof kept === 'string') throw new Error(`Nothing sweeps ${name}.`);
  return changeEach(kept.due(now), kept.erase);
}

export const eraseOldReports = scheduled('eraseOldReports', 'every day 04:10', (now) =>
  sweep('reports', now),
);
export const eraseClosedRequests = scheduled(
  'eraseClosedRequests',
  'every day 04:30',
  async (now) => (await sweep('requests', now)) + (await sweep('conversations', now)),
);
