import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { Work } from '../platform/work';

type Written = { requests: Map<string, ServiceRequest>; applications: Map<string, Application> };

// One event can lead to others, and a transaction's reads never see its own writes.
const writtenByWork = new WeakMap<Work, Written>();

export function writtenIn(work: Work): Written {
  const written = writtenByWork.get(work) ?? { requests: new Map(), applications: new Map() };
  writtenByWork.set(work, written);
  return written;
}
