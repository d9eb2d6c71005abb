/** A reply is named by its review's id, and a profile by its installer's. */
export type ReportTarget = { kind: 'profile' | 'review' | 'reply' | 'request' | 'application'; id: string };

export type Block = { blockerId: string; blockedId: string; blockedName: string; createdAt: Date };

export type ModerationCalls = {
  blockUser(input: { userId: string }): void;
  unblockUser(input: { userId: string }): void;
};
