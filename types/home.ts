import type { ApplianceKind, Check } from '@/constants/homes';
import type { Terms } from './application';
import type { ChosenLocation, Located, Point } from './place';
import type { ServiceRequest } from './request';

/** Whoever lets the installer in, when the household does not. The number is Romanian. */
export type Opener = { name: string; phone: string };

/** Days are `YYYY-MM-DD` in Romania. */
export type CheckRecord = {
  doneOn: string | null;
  /** The next date as a certificate gives it. It overrides the usual interval. */
  certifiedUntil: string | null;
  /** When the household last gave these dates. */
  typedOn?: string;
  /** Who did it, if it was a job in the app. */
  installerId: string | null;
  remindedOn: string | null;
};

/** As much of an appliance as a request shows. */
export type ApplianceFacts = {
  id: string;
  kind: ApplianceKind;
  make: string;
  model: string;
  year: number | null;
};

export type Appliance = ApplianceFacts & {
  /** Of its plate. */
  photoKey: string | null;
  checks: Partial<Record<Check, CheckRecord>>;
};

export type Home = Located & {
  id: string;
  householdId: string;
  label: string;
  /** With its landmark. */
  address: string;
  opener: Opener | null;
  appliances: Appliance[];
  /** The day of its next reminder, by which the schedule finds it. */
  remindOn: string | null;
  createdAt: Date;
};

/** A completed job in a home's service book, under its request's id. */
export type BookEntry = Pick<ServiceRequest, 'id' | 'title' | 'category'> & {
  homeId: string;
  householdId: string;
  applianceId: string | null;
  doneOn: string;
  installerId: string;
  /** Empty once they have left. */
  installerName: string;
  /** What was offered. `lei` is what the household says that it paid. */
  estimate: Terms['estimate'];
  lei: number | null;
  warrantyUntil: string | null;
  /** Of the certificate. */
  photoKey: string | null;
};

/** What a request says of the home that it is for. */
export type HomeChoice = { homeId?: string | null; applianceId?: string | null; check?: Check | null };

type HomeInput = Point &
  Pick<Home, 'id' | 'label' | 'address' | 'placeId'> & {
    source?: ChosenLocation['source'];
    /** Left out, it stays as it is. */
    opener?: Opener | null;
  };

export type HomeChange = { homeId: string } & (
  | { action: 'remove_home' }
  | ({ action: 'save_appliance' } & Omit<Appliance, 'checks'>)
  | { action: 'remove_appliance'; id: string }
  | ({ action: 'date_check'; id: string; check: Check } & Pick<CheckRecord, 'doneOn' | 'certifiedUntil'>)
  | ({ action: 'edit_entry'; lei?: number } & Pick<BookEntry, 'id' | 'warrantyUntil' | 'photoKey'>)
);

export type HomeCalls = {
  saveHome(input: HomeInput): void;
  changeHome(input: HomeChange): void;
};
