import type {
  CASE_GROUNDS,
  CONTENT_KINDS,
  MODERATION_ACTIONS,
  REPORT_GROUNDS,
  TARGET_KINDS,
} from '@/constants/moderation';
import type { Terms } from './application';
import type { Message } from './conversation';
import type { AuthorisationDocument, DocumentInput } from './installer';
import type { Review } from './review';
import type { OrUnknown } from './unknown';
import type { Role } from './user';

export type ReportReason = (typeof REPORT_GROUNDS)[number];
type CaseReason = (typeof CASE_GROUNDS)[number];

export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** A reply is named by its review's id, and a profile by its installer's. */
export type ReportTarget = { kind: (typeof CONTENT_KINDS)[number]; id: string };
export type ModerationTarget = { kind: (typeof TARGET_KINDS)[number]; id: string };

/** What someone published, in one shape for every kind. It never holds a private address or number. */
export type Content = {
  authorName: string | null;
  title: string;
  text: string;
  stars: number | null;
  photoKeys: string[];
  /** An installer's public number. */
  phone?: string;
  city?: string;
  /** An application's terms. The time is an ISO string. */
  terms?: Pick<Terms, 'estimate' | 'conditions'> & { proposedAt: string };
  /** Whom a review rates. */
  installerName?: string;
  /** The messages on either side of a reported one. */
  around?: Record<'before' | 'after', Pick<Message, 'by' | 'text'>[]>;
  /** What a reply answers. */
  review?: Pick<Review, 'stars' | 'text'>;
  authorisation?: Pick<DocumentInput, 'kind' | 'expiresOn'>;
};

/** What is `waiting` cannot be dismissed, as it needs a yes or a no. */
export type ContentState = 'visible' | 'hidden' | 'removed' | AuthorisationDocument['state'];

export type Report = {
  id: string;
  caseId: string;
  target: ReportTarget;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  authorId: string | null;
  reason: ReportReason;
  details: string;
  content: Content;
  createdAt: Date;
};

/** One target that waits for a moderator. It exists only until they decide. */
export type Case = {
  id: string;
  target: ModerationTarget;
  /** Those whom it concerns, who may not decide it. */
  partyIds: string[];
  /** As it was first reported. */
  content: Content;
  reasons: CaseReason[];
  authorId: string | null;
  isAuthorSuspended: boolean;
  reportCount: number;
  openedAt: Date;
  expireAt: Date;
};

export type DecisionInput = {
  /** Made once for each decision, so that a retry finds the first. */
  id: string;
  target: ModerationTarget;
  action: ModerationAction;
  reason: string;
  /** A case that has grown past this many reports cannot be dismissed. */
  reportsSeen?: number;
  /** The inspection's `version`. Refused if the content, its author's standing or its decisions have changed since. */
  versionSeen?: string;
};

export type Person = { id: string; name: string };

/** A row of the log. */
export type Decision = Omit<DecisionInput, 'reportsSeen' | 'versionSeen' | 'action'> & {
  /** A profile was restored that its owner's suspension still hides. */
  staysHidden?: boolean;
  action: OrUnknown<ModerationAction>;
  /** Null, as `author` is, once that account is deleted. */
  moderator: Person | null;
  author: Person | null;
  createdAt: Date;
  expireAt: Date;
};

/** A decision as its author or a reporter reads it. It names neither moderator nor reporter. */
export type ModerationNotice = Pick<
  Decision,
  'action' | 'reason' | 'staysHidden' | 'createdAt' | 'expireAt'
> & {
  userId: string;
  kind: ModerationTarget['kind'];
  excerpt: string;
  /** For a reporter, who is given neither the reason nor the excerpt: the report that it answers. */
  report?: Pick<Report, 'reason' | 'createdAt'>;
};

export type ShownReport = Pick<Report, 'id' | 'reason' | 'details' | 'content'>;

// An inspection travels as JSON, so its times are ISO strings.

export type PastDecision = Pick<Decision, 'id' | 'action' | 'reason' | 'staysHidden'> & {
  kind: ModerationTarget['kind'];
  by: string | null;
  at: string;
};

export type AuthorRecord = {
  role: Role;
  joinedAt: string;
  isSuspended: boolean;
  reportCount: number;
  /** On anything of theirs but the target in hand, newest first. */
  decisions: PastDecision[];
};

/** One household's reviews of one installer. */
export type ReviewPattern = {
  reviews: (Pick<Review, 'id' | 'stars' | 'hidden'> & { at: string })[];
  ofEarlierAccounts: number;
};

export type Inspection = {
  /** As it stands now; null, like `state`, when it is gone. */
  content: Content | null;
  state: ContentState | null;
  /** The undecided ones, newest first. */
  reports: ShownReport[];
  reportCount: number;
  decisions: PastDecision[];
  author: AuthorRecord | null;
  pattern: ReviewPattern | null;
  /** What the decision that was asked about rested on. */
  evidence: { content: Content | null; reports: ShownReport[] } | null;
  actions: ModerationAction[];
  version: string;
};

export type FoundAccount = Person & { role: Role; isSuspended: boolean; joinedAt: string };

export type ModerationTotals = Record<'waiting' | 'hiddenProfiles' | 'hiddenReviews' | 'suspended', number>;

export type SuspendedAccount = { id: string; name: string; reason: string };

/** An installer whom households have reported as not coming, and how many visits they were chosen for. */
export type NoShowRecord = Person & { noShows: number; visits: number };

export type Block = { blockerId: string; blockedId: string; blockedName: string; createdAt: Date };

export type ModerationCalls = {
  reportContent(input: { target: ReportTarget; reason: ReportReason; details?: string }): void;
  blockPerson(input: { userId: string }): void;
  unblockPerson(input: { userId: string }): void;
  countModeration(input: Record<string, never>): ModerationTotals;
  listSuspended(input: { afterId?: string }): SuspendedAccount[];
  listNoShows(input: Record<string, never>): NoShowRecord[];
  findAccounts(input: { text: string }): FoundAccount[];
  inspectContent(input: { target: ModerationTarget; decisionId?: string }): Inspection;
  moderate(input: DecisionInput): Pick<Decision, 'staysHidden'>;
};
