import type { APPLICATION_STATUSES, REJECTION_CAUSES } from '@/constants/lifecycle';
import type { PRICED_KINDS, UNPRICED_KINDS } from '@/constants/prices';
import type { HistoryEntry } from './history';
import type { InactiveRange, InstallerProfile, Rating } from './installer';
import type { Point } from './place';
import type { ServiceRequest, TimeWindow } from './request';
import type { Payment } from './service';
import type { OrUnknown } from './unknown';
import type { Visit } from './visit';

export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];
export type RejectionCause = (typeof REJECTION_CAUSES)[number];

/** An `amount` is fixed or a range. */
export type Priced = {
  kind: (typeof PRICED_KINDS)[number];
  minLei: number;
  maxLei: number;
  plusVat?: true;
  /** For a price by the hour or the piece that is only a floor or a ceiling. */
  bound?: 'from' | 'up_to';
};

/** Never binding. */
export type Estimate = Priced | { kind: (typeof UNPRICED_KINDS)[number] };

/** What else a price says. Each is left out unless the installer has said it; a call-out of 0 is free. */
export type Conditions = { withMaterials?: boolean; callOutLei?: number; warrantyMonths?: number };

export type Terms = {
  message: string;
  proposedAt: Date;
  estimate: Estimate | { kind: 'unknown' } | null;
  conditions?: Conditions;
};

/** Who applied. The name is empty once they have left, and the number null while they are not listed. */
export type ApplicantIdentity = Pick<InstallerProfile, 'photoKey' | 'authorisations'> & {
  name: string;
  phone: string | null;
};

/** Kept current only while the application is pending or its visit open. */
type ApplicantStanding = Rating & InactiveRange & { distanceKm: number; revision?: number };

export type Application = Terms & {
  id: string;
  requestId: string;
  /** Its request's. */
  seriesId: string;
  installerId: string;
  householdId: string | null;
  status: OrUnknown<ApplicationStatus>;
  rejectionReason: RejectionCause | null;
  /** Since it was offered, `proposedAt` has gone to another of the installer's visits. */
  timeTaken: boolean;
  visit: Visit | null;
  paid?: Payment;
  /** A copy, like `request`, so that a list needs no read for each row. */
  installer: ApplicantIdentity & ApplicantStanding;
  request: Point & TimeWindow & Pick<ServiceRequest, 'title' | 'category' | 'city' | 'householdName'>;
  /** What has passed between this installer and the household. */
  history: HistoryEntry[];
  createdAt: Date;
};

export type Booking = Application & { visit: Visit };

export type ApplicationInput = {
  requestId: string;
  message: string;
  proposedAt: string;
  estimate?: Estimate | null;
  conditions?: Conditions;
  /** Refuses a time that overlaps one of the installer's visits. The app sets it unless it has shown that clash. */
  onlyIfFree?: boolean;
};

export type ApplicationCalls = {
  applyToRequest(input: ApplicationInput): { applicationId: string };
  editApplication(input: ApplicationInput): { applicationId: string };
  withdrawApplication(input: { applicationId: string }): void;
  acceptApplication(input: { applicationId: string; termsSeen?: string }): void;
  recordPayment(input: { requestId: string; lei: number }): void;
  reportCannotCome(input: { applicationId: string }): void;
};
