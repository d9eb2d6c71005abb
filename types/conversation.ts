import type { Role } from './user';

export type ConversationKey = { requestId: string; installerId: string };

/** Where one side stands. */
export type Side = {
  sent: number;
  unread: number;
  /** They have read what was sent until then. */
  readUntil: Date | null;
  /** The one inbox row that tells of their unread messages. */
  alertId: string | null;
};

/** It exists from its first message. Whether it is open follows from its job. */
export type Conversation = ConversationKey &
  Record<Role, Side> & { id: string; seriesId: string; householdId: string; lastMessageAt: Date };

export type Message = {
  id: string;
  by: Role;
  /** A household's contacts are masked here, except while its address is shared. */
  text: string;
  photoKeys: string[];
  /** By a moderator. Its text and photos are gone. */
  isRemoved?: true;
  createdAt: Date;
};

/** Both wordings of each message that holds a household's contacts. Only the server reads it. */
export type MaskedMessages = {
  texts: Record<string, { masked: string; original: string }>;
  /** Null while the messages show the masked wording. */
  shownUntil: Date | null;
};

export type MessageInput = ConversationKey & Pick<Message, 'id' | 'text'> & { photoKeys?: string[] };

export type ConversationCalls = {
  sendMessage(input: MessageInput): void;
  /** `lastId` is the newest message that the caller has seen. */
  readConversation(input: ConversationKey & { lastId: string }): void;
};
