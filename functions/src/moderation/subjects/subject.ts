import type { Content, ContentState, ModerationAction } from '@/types/moderation';
import type { User } from '@/types/user';

/** What can be done to something as it now stands, and how. */
export type Measures = Partial<Record<ModerationAction, (reason: string) => Promise<void> | void>>;

/** Anything that can be reported or decided on, as read in one transaction. */
export type Subject = {
  authorId: string | null;
  /** The other person whom it concerns, such as the installer whom a review rates. */
  counterpartId: string | null;
  content: Content;
  state: ContentState;
  isVisibleTo(user: User): Promise<boolean> | boolean;
  measures: Measures;
};

export function partiesTo({ authorId, counterpartId }: Subject): string[] {
  return [authorId, counterpartId].filter((id) => id !== null);
}
