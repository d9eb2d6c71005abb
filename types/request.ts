import type { Check } from '@/constants/homes';
import type { CANCEL_REASONS } from '@/constants/lifecycle';
import type { AGREEMENTS, REQUEST_STATUSES } from '@/constants/requests';
import type { Category } from './category';
import type { HistoryEntry } from './history';
import type { ApplianceFacts, HomeChoice, Opener } from './home';
import type { ChosenLocation, Located, Point } from './place';
import type { ServiceChoice } from './service';
import type { OrUnknown } from './unknown';

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type CancelReason = (typeof CANCEL_REASONS)[number];
/** How a visit that was settled outside the app came into it: after a call, or by the installer's link. */
export type Agreement = (typeof AGREEMENTS)[number];

/** An agreed visit is at its window's start. The rest of that window is the installer's time to confirm it. */
export type TimeWindow = { windowStart: Date; windowEnd: Date; agreed?: Agreement | null };

/** One that came only with photos has no text. */
type Note = { id: string; text: string; at: Date };

/** Readable by installers, so its point is rounded to 0.01° and it holds no address or phone. */
export type ServiceRequest = Located &
  ServiceChoice &
  TimeWindow & {
    id: string;
    /** Null once the household has deleted its account. */
    householdId: string | null;
    /** First name and initial. */
    householdName: string;
    category: OrUnknown<Category>;
    title: string;
    description: string;
    /** Added for everyone once it could no longer be edited. Masked like the description. */
    notes?: Note[];
    photoKeys: string[];
    targetInstallerId: string | null;
    /** Nobody else is told of it, or can read it. */
    onlyTarget: boolean;
    /** When the one installer who was asked said no. */
    declinedAt?: Date | null;
    /** When their silence is long enough to suggest asking others. Null once it has been suggested. */
    nudgeAt?: Date | null;
    /** It may name a home that has been deleted since. */
    homeId?: string | null;
    appliance?: ApplianceFacts | null;
    /** The due date that completing it moves. */
    check?: Check | null;
    urgent: boolean;
    status: OrUnknown<RequestStatus>;
    cancelReason: CancelReason | null;
    acceptedApplicationId: string | null;
    acceptedInstallerId: string | null;
    /** The id of the first request, which all that were posted again from it share. */
    seriesId: string;
    replacedById: string | null;
    /** How many hold an alert for it as it now stands. */
    notifiedCount: number;
    /** How many installers have opened it in the app, or applied. */
    lookedCount: number;
    /** Without those that were withdrawn or removed. */
    applicationCount: number;
    /** When its first application came, even if that was withdrawn later. */
    answeredAt?: Date;
    redirectCount: number;
    /** What happened to the request itself. Each application holds its own part. */
    history: HistoryEntry[];
    formatVersion: number;
    reviewId: string | null;
    createdAt: Date;
    closedAt: Date | null;
    /** When its contact document and photos were erased, a year after it closed. */
    erasedAt: Date | null;
  };

/** What every installer may read of the form. */
export type RequestContent = Located &
  ServiceChoice &
  TimeWindow &
  Pick<
    ServiceRequest,
    | 'category'
    | 'title'
    | 'description'
    | 'photoKeys'
    | 'targetInstallerId'
    | 'onlyTarget'
    | 'homeId'
    | 'appliance'
    | 'check'
    | 'urgent'
  >;

export type RequestContact = Point & {
  address: string;
  /** Of whoever opens the door. */
  phone: string;
  /** Their name, when that is not the household. */
  openerName?: string | null;
  householdId: string;
  /** What the household typed, where the request shows it masked. */
  original?: Pick<ServiceRequest, 'title' | 'description' | 'householdName'> | null;
  originalNotes?: string[];
  /** The one installer who may read this document, until `sharedUntil`. The rules read this copy of the visit's. */
  sharedWith: string | null;
  sharedUntil: Date | null;
};

export type RequestInput = Point &
  HomeChoice &
  ServiceChoice &
  Pick<ServiceRequest, 'id' | 'title' | 'description' | 'photoKeys' | 'placeId'> & {
    category: Category;
    address: string;
    /** How the point was chosen. Only a pin can stand in for the address. */
    source?: ChosenLocation['source'];
    windowStart: string;
    windowEnd: string;
    targetInstallerId?: string | null;
    /** Left out of an edit, it stays as it is, like `agreed`, `opener` and the home. */
    onlyTarget?: boolean;
    agreed?: Agreement | null;
    /** The home's, unless given. */
    opener?: Opener | null;
    /** Left out, it stays as the edited or replaced request has it. */
    urgent?: boolean;
    /** The closed or called-off request that this one is posted in place of. */
    replacesId?: string | null;
  };

export type AddressParts = Record<'street' | 'number' | 'block' | 'stair' | 'floor' | 'flat', string> & {
  /** How to know a house that has no street or number to go by. */
  landmark?: string;
};

export type RequestCalls = {
  /** With `alreadyPostedId`, nothing was posted: that request replaces the same one. */
  postRequest(input: RequestInput): { notified: number; alreadyPostedId?: string };
  editRequest(input: RequestInput): { notified: number };
  addToRequest(input: { requestId: string; id: string; note?: string; photoKeys?: string[] }): void;
  correctAddress(
    input: { requestId: string } & Pick<RequestInput, 'address' | 'placeId' | 'lat' | 'lng' | 'source'>,
  ): void;
  /** From the one installer who was asked. `confirm` takes the agreed time that they were shown. */
  answerRequest(input: {
    requestId: string;
    answer: 'decline' | 'confirm';
    at?: string;
    onlyIfFree?: boolean;
  }): void;
  lookAtRequest(input: { requestId: string }): void;
  cancelRequest(input: { requestId: string }): void;
  /** `cameAfterAll` takes back a reported no-show. */
  completeRequest(input: { requestId: string; cameAfterAll?: boolean }): void;
};
