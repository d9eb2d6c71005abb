import type { Message } from '@/dev/mailbox/page';

/** Oldest first. The mailbox outlives a test, so give each test an address of its own. */
export async function messagesTo(address: string) {
  const response = await fetch(`${process.env.MAILBOX_URL}/messages`, { headers: { connection: 'close' } });
  return ((await response.json()) as Message[]).filter(({ to }) => to === address);
}

export async function lastCodeSentTo(address: string) {
  return (await messagesTo(address)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
}
