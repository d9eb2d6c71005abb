import type { Job } from '@/domain/lifecycle/state';
import { sendEvent } from '../lifecycle/sendEvent';
import type { Work } from '../platform/work';

// What posting needs only for a request that is sent twice, or replaces another. It brings in the whole life cycle.

export { compileMasks } from './compileMasks';
export { reviseRequest } from './editRequest';

export async function markReplaced(work: Work, replaced: Job, byId: string): Promise<void> {
  await sendEvent(work, replaced, { type: 'replace', by: 'household', byId });
}
