import type { Category } from './category';
import type { InstallerProfile } from './installer';
import type { RequestContact, ServiceRequest } from './request';

export type WorkArea = Pick<InstallerProfile, 'userId' | 'lat' | 'lng' | 'radiusKm' | 'categories'>;

/** Narrows a work area. Null leaves that side of it whole. */
export type JobFilters = { category: Category | null; radiusKm: number | null };

/** An open request as one installer's list holds it. */
export type ListedJob = ServiceRequest & { hasApplied: boolean };

export type JobContact = Pick<RequestContact, 'address' | 'phone' | 'lat' | 'lng'>;
