import { subHours } from 'date-fns/subHours';
import { cloneDeepWith } from 'es-toolkit';
import { recountApplication, recountRequest } from '@/functions/src/figures/recount';
import { contactRef, table } from '@/functions/src/platform/collections';
import type { Work } from '@/functions/src/platform/work';
import type { ServiceRequest } from '@/types/request';

function earlierBy<T>(hours: number, document: T): T {
  return cloneDeepWith(document, (value) => (value instanceof Date ? subHours(value, hours) : undefined));
}

/** Moves every time in a job back, as if that many hours had passed. The totals move with it. */
export async function backdateJob(work: Work, request: ServiceRequest, hours: number): Promise<void> {
  const { id } = request;
  const applications = await work.list(table('applications').where('requestId', '==', id));
  const contact = await work.read(contactRef(id));
  work.set(table('requests').doc(id), earlierBy(hours, request));
  if (contact) work.set(contactRef(id), earlierBy(hours, contact));
  recountRequest(work, request, earlierBy(hours, request));
  for (const application of applications) {
    work.set(table('applications').doc(application.id), earlierBy(hours, application));
    recountApplication(work, { request, application }, earlierBy(hours, { request, application }));
  }
}
