import { messagesOf, table } from '../platform/collections';
import type { Work } from '../platform/work';

/** The contacts that a household typed into a conversation are readable for exactly as long as its address is. */
export async function showContactsInMessages(
  work: Work,
  conversationId: string,
  sharedUntil: Date | null,
): Promise<void> {
  const ref = table('maskedMessages').doc(conversationId);
  const stored = await work.read(ref);
  if (!stored) return;
  const shownUntil = sharedUntil && sharedUntil > work.now ? sharedUntil : null;
  work.update(ref, { shownUntil });
  for (const [id, { masked, original }] of Object.entries(stored.texts))
    work.update(messagesOf(conversationId).doc(id), { text: shownUntil ? original : masked });
}
