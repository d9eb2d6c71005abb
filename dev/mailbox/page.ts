import escape from 'escape-html';
import { APP_NAME } from '@/constants/app';
import { THEMES } from '@/constants/theme';

export type Message = { channel: 'email' | 'sms'; to: string; subject?: string; text: string };

const SHOWN = 100;
const { colors } = THEMES.light;

function card({ channel, to, subject = '', text }: Message): string {
  const body = escape(text).replace(/(?<=^|\s)\d{6}\b/, '<mark>$&</mark>');
  return `<article><h2>${channel === 'sms' ? 'SMS' : 'E-mail'} to ${escape(to)}</h2><b>${escape(subject)}</b><p>${body}</p></article>`;
}

export function mailboxPage(messages: Message[]): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>${APP_NAME} mailbox</title>
<style>
  body { max-width: 640px; margin: auto; padding: 12px; background: ${colors.page}; color: ${colors.body}; font: 15px/1.4 system-ui }
  article { margin: 12px 0; padding: 14px; border: 1px solid ${colors.border}; border-radius: 14px; background: ${colors.card} }
  h2 { margin: 0 0 4px; color: ${colors.accent}; font-size: 14px }
  p { margin-bottom: 0; white-space: pre-line; overflow-wrap: anywhere }
  mark { padding: 2px 6px; border-radius: 6px; background: ${colors.accentTint}; font-size: 22px; font-weight: 800 }
</style>
<h1>${APP_NAME} mailbox</h1>
${messages.slice(-SHOWN).reverse().map(card).join('\n') || '<p>Nothing yet. Sign-in codes and alerts appear here, newest first.</p>'}
<script>
  setInterval(async () => {
    if ((await (await fetch('/messages')).json()).length !== ${messages.length}) location.reload();
  }, 1500);
</script>
</html>`;
}
