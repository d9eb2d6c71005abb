import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { CodeHistory } from '@/domain/accounts/oneTimeCodes';
import type { SentMessage } from '@/domain/alerts/pace';
import type { Owed } from '@/domain/alerts/plan';
import type { MaskedMessages, Message } from '@/types/conversation';
import type { Documents } from '@/types/documents';
import type { Counts, TrackSamples } from '@/types/figures';
import type { PageReviews } from '@/types/installer';
import type { Case, Content, Report } from '@/types/moderation';
import type { RequestContact } from '@/types/request';
import type { Review } from '@/types/review';
import type { Role, User } from '@/types/user';
import { dateConverter } from '@/utils/storedDates';
import { firestore } from './firebase';

type Expiring = { expireAt: Date };

/** Exists from the moment that an account is closed until nothing of it is left. */
export type Deletion = { userId: string; role: Role; alsoReviews: boolean; startedAt: Date };

/** How far one alert, whose id it shares, has got. */
export type Delivery = Expiring & {
  userId: string;
  progress: Owed['progress'];
  /** The soonest of its routes' times. Null once nothing more will be tried. */
  dueAt: Date | null;
};

/** What a person cannot shed by starting again. It names none of their reviews or jobs. */
export type KeptRecord = Expiring & {
  /** Null until an account has taken it over. */
  userId: string | null;
  /** The keyed hash of the uid that left it. */
  leftBy: string;
  blockerIds: string[];
  /** How many, by installer. */
  reviews: Record<string, number>;
  jobs: Record<string, number>;
};

/** Every collection. One that is added here needs its row in `PERSONAL_DATA`. */
export type Collections = Omit<Documents, 'messages'> & {
  /** By conversation. */
  maskedMessages: MaskedMessages;
  reports: Report;
  /** By decision id: what it rested on. Kept out of the log, which even a moderator whom it concerns can list. */
  evidence: Expiring & Pick<Case, 'authorId' | 'partyIds'> & { content: Content | null; reportIds: string[] };
  /** By uid: the folded words of a name, by which a moderator finds the account. */
  accountNames: { userId: string; words: string[] };
  /** By `{requestId}_{installerId}`. The rules cannot work out an application's id, so they look here. */
  applicants: { installerId: string };
  /** By the keyed hash of an identifier that an account has left, and then by the uid of the next to take it. */
  keptRecords: KeptRecord;
  /** By review id. Rules cannot hide one field of a public review, so a hidden reply waits here. */
  withheldReplies: Expiring & Pick<Review, 'installerId' | 'reply'>;
  /** By uid. */
  pageReviews: PageReviews;
  deliveries: Delivery;
  /** By uid. */
  sentMessages: Expiring & { userId: string; sent: SentMessage[] };
  /** By Romanian day. */
  smsBudgets: Expiring & { spent: number; isOperatorTold: boolean };
  /** By the keyed hash of the link's token. */
  alertLinks: Expiring & { userId: string; alertIds: string[] };
  /** That an installer has opened a request, under the id that their application to it would have. */
  looks: Expiring & { installerId: string };
  /** `supply`, and a few documents for each Romanian day: what became of the requests posted on it. */
  marketTotals: { counts: Counts };
  /** By uid. `householdIds` are those of its answers, by which an erasure finds them. */
  trackSamples: TrackSamples & { installerId: string; householdIds: string[] };
  deletions: Deletion;
  /** By the keyed hash of the identifier and code that deleted an account. */
  deletionReceipts: Expiring;
  callRates: Expiring & { userId: string; count: number };
  signInQuotas: Expiring & { count: number };
  // These three go by the keyed hash of a phone number or e-mail address.
  identifiers: { userId: string };
  signInCodes: Expiring & CodeHistory;
  keptSuspensions: Expiring & Pick<User, 'suspension'>;
};

export type Subcollections = { private: RequestContact; messages: Message };

export function table<Name extends keyof Collections>(name: Name): CollectionReference<Collections[Name]> {
  return firestore.collection(name).withConverter<Collections[Name]>(dateConverter<Collections[Name]>());
}

function tableUnder<Name extends keyof Subcollections>(
  parent: DocumentReference<unknown>,
  name: Name,
): CollectionReference<Subcollections[Name]> {
  return parent.collection(name).withConverter<Subcollections[Name]>(dateConverter<Subcollections[Name]>());
}

export function messagesOf(conversationId: string): CollectionReference<Message> {
  return tableUnder(table('conversations').doc(conversationId), 'messages');
}

export function contactRef(requestId: string): DocumentReference<RequestContact> {
  return tableUnder(table('requests').doc(requestId), 'private').doc('contact');
}

export function applicantRef(
  requestId: string,
  installerId: string,
): DocumentReference<Collections['applicants']> {
  return table('applicants').doc(`${requestId}_${installerId}`);
}
