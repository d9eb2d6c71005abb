import type { Category } from './category';
import type { InstallerProfile } from './installer';
import type { RequestContact, ServiceRequest } from './request';

export type WorkArea = Pick<InstallerProfile, 'userId' | 'lat' | 'lng' | 'radiusKm' | 'categories'>;

/** Narrows a work area. Null leaves that side of it whole. */
export type JobFilters = { category: Category | null; radiusKm: number | null };

/** An open request as one installer's list holds it. */
export type ListedJob = ServiceRequest & { hasApplied: boolean };

export type JobContact = Pick<
  RequestContact,
  'address' | 'phone' | 'openerName' | 'lat' | 'lng' | 'original' | 'originalNotes'
>;

export type JobCalls = {
  /** A page of Jobs, for an installer who may not list requests. `json` holds them with their dates. */
  listJobs(input: Partial<JobFilters> & { afterId?: string }): {
    json: string;
    nextAfterId: string | null;
  };
  /** All that an installer learns of a request that they may not read. Null when it is gone, or behind a block. */
  readJobStatus(input: { requestId: string }): { status: ServiceRequest['status'] | null };
};
