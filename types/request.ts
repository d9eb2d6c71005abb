import type { REQUEST_STATUSES } from '@/constants/requests';
import type { Category } from './category';
import type { ChosenLocation, Located, Point } from './place';

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type CancelReason = 'by_household' | 'household_deleted' | 'installer_deleted' | 'removed';
export type TimeWindow = { windowStart: Date; windowEnd: Date };

/** Readable by installers, so its point is rounded to 0.01° and it holds no address or phone. */
export type ServiceRequest = Located &
  TimeWindow & {
    id: string;
    /** Null once the household has deleted its account. */
    householdId: string | null;
    /** First name and initial. */
    householdName: string;
    category: Category;
    title: string;
    description: string;
    photoKeys: string[];
    targetInstallerId: string | null;
    status: RequestStatus;
    cancelReason: CancelReason | null;
    acceptedApplicationId: string | null;
    acceptedInstallerId: string | null;
    installerCannotCome: boolean;
    notifiedCount: number;
    applicationCount: number;
    reviewId: string | null;
    createdAt: Date;
    closedAt: Date | null;
    /** When its contact document and photos were erased, a year after it closed. */
    erasedAt: Date | null;
  };

export type RequestContact = Point & {
  address: string;
  phone: string;
  householdId: string;
  /** The one installer who may read this document, until `sharedUntil` when that is set. */
  sharedWith: string | null;
  sharedUntil: Date | null;
};

export type RequestInput = Point &
  Pick<ServiceRequest, 'id' | 'category' | 'title' | 'description' | 'photoKeys' | 'placeId'> & {
    address: string;
    /** How the point was chosen. Only a pin can stand in for the address. */
    source?: ChosenLocation['source'];
    windowStart: string;
    windowEnd: string;
    targetInstallerId?: string | null;
    /** An assigned request to cancel in the commit that posts this one. */
    replacesId?: string | null;
  };

export type AddressParts = Record<'street' | 'number' | 'block' | 'stair' | 'floor' | 'flat', string>;

export type RequestCalls = {
  postRequest(input: RequestInput): { notified: number };
  editRequest(input: RequestInput): { notified: number };
  cancelRequest(input: { requestId: string }): void;
  completeRequest(input: { requestId: string }): void;
};
