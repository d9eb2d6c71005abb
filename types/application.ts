import type { InstallerProfile, Rating } from './installer';
import type { ServiceRequest } from './request';

export type ApplicationStatus = 'pending' | 'accepted' | 'rejected' | 'withdrawn';
type WhyRejected = 'other_chosen' | 'request_cancelled' | 'request_expired' | 'removed';

/** Never binding. */
export type Estimate = { kind: 'amount'; minLei: number; maxLei: number } | { kind: 'after_inspection' };

export type Application = {
  id: string;
  requestId: string;
  installerId: string;
  householdId: string | null;
  message: string;
  proposedAt: Date;
  estimate: Estimate | null;
  status: ApplicationStatus;
  rejectionReason: WhyRejected | null;
  /** How an accepted job ended; null while it lies ahead. */
  outcome: 'completed' | 'cannot_come' | null;
  /** Copied when applying, like `request`, so that a list needs no read for each row. */
  installer: Rating &
    Pick<InstallerProfile, 'photoKey' | 'authorisations'> & { name: string; distanceKm: number };
  /** Copied on acceptance, as the household cannot read a profile that is later hidden. */
  installerPhone?: string | null;
  request: Pick<ServiceRequest, 'title' | 'category' | 'city' | 'windowStart' | 'windowEnd'>;
  createdAt: Date;
};

export type ApplicationInput = {
  requestId: string;
  message: string;
  proposedAt: string;
  estimate?: Estimate | null;
};

export type ApplicationCalls = {
  applyToRequest(input: ApplicationInput): { applicationId: string };
  editApplication(input: ApplicationInput): { applicationId: string };
  withdrawApplication(input: { applicationId: string }): void;
  acceptApplication(input: { applicationId: string; termsSeen?: string }): void;
  reportCannotCome(input: { applicationId: string }): void;
};
