import type { CONTENT_KINDS, MODERATION_ACTIONS, REPORT_GROUNDS } from '@/constants/moderation';
import type { OrUnknown } from './unknown';

export type ReportReason = (typeof REPORT_GROUNDS)[number];
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** A reply is named by its review's id, and a profile by its installer's. */
export type ReportTarget = { kind: (typeof CONTENT_KINDS)[number]; id: string };
export type ModerationTarget = { kind: ReportTarget['kind'] | 'account'; id: string };

/** What someone published, in one shape for every kind. It never holds a private address or number. */
export type Content = {
  authorName: string | null;
  title: string;
  text: string;
  stars: number | null;
  photoKeys: string[];
};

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

/** The undecided reports about one target. It exists only until a moderator decides. */
export type Case = {
  id: string;
  target: ReportTarget;
  /** Those whom it concerns, who may not decide it. */
  partyIds: string[];
  /** As it was first reported. */
  content: Content;
  reasons: ReportReason[];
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
};

export type Person = { id: string; name: string };

/** A row of the log. */
export type Decision = Omit<DecisionInput, 'reportsSeen' | 'action'> & {
  action: OrUnknown<ModerationAction>;
  /** Null, as `author` is, once that account is deleted. */
  moderator: Person | null;
  author: Person | null;
  createdAt: Date;
  expireAt: Date;
};

/** A decision as the person affected reads it. It names neither moderator nor reporter. */
export type ModerationNotice = Pick<Decision, 'reason' | 'createdAt' | 'expireAt'> & {
  userId: string;
  action: Exclude<Decision['action'], 'dismiss'>;
  kind: ModerationTarget['kind'];
  excerpt: string;
};

export type Inspection = {
  /** As it stands now; null when it is gone. */
  content: Content | null;
  /** The newest of the undecided reports. */
  reports: Pick<Report, 'id' | 'reason' | 'details' | 'content'>[];
  reportCount: number;
  actions: ModerationAction[];
};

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
  inspectContent(input: { target: ModerationTarget }): Inspection;
  moderate(input: DecisionInput): void;
};
