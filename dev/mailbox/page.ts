import { groupBy } from 'es-toolkit';
import escape from 'escape-html';
import { APP_NAME } from '@/constants/app';
import { THEMES } from '@/constants/theme';
import type { ServiceRequest } from '@/types/request';
import type { Step } from './demoPeople';

export type Message = { channel: 'email' | 'sms'; to: string; subject?: string; text: string };

/** `outcome` is what came of the last button. */
export type StepsPanel = { requests: ServiceRequest[]; chosenId: string; steps: Step[]; outcome?: string };

const SHOWN = 100;
const { colors } = THEMES.light;

function card({ channel, to, subject = '', text }: Message): string {
  const body = escape(text).replace(/(?<=^|\s)\d{6}\b/, '<mark>$&</mark>');
  return `<article><h2>${channel === 'sms' ? 'SMS' : 'E-mail'} to ${escape(to)}</h2><b>${escape(subject)}</b><p>${body}</p></article>`;
}

function button({ id, label }: Step): string {
  return `<button name="step" value="${escape(id)}">${escape(label)}</button>`;
}

function stepsPanel({ requests, chosenId, steps, outcome }: StepsPanel): string {
  const options = requests.map(
    ({ id, title, householdName, status }) =>
      `<option value="${escape(id)}"${id === chosenId ? ' selected' : ''}>${escape(`${title} · ${householdName} · ${status}`)}</option>`,
  );
  const groups = Object.entries(groupBy(steps, ({ group }) => group)).map(
    ([group, members]) =>
      `<fieldset><legend>${escape(group)}</legend>${members.map(button).join('')}</fieldset>`,
  );
  return `<section>
  <h2>Have the demo's people answer</h2>
  <form action="/"><label>Request <select name="request" onchange="this.form.requestSubmit()">${options.join('')}</select></label></form>
  <form method="post" action="/requests/${escape(chosenId)}">${groups.join('') || '<p>No demo person has a step to take on this request.</p>'}</form>
  ${outcome ? `<p role="status">${escape(outcome)}</p>` : ''}
</section>`;
}

export function mailboxPage(messages: Message[], panel?: StepsPanel): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,">
<title>${APP_NAME} mailbox</title>
<style>
  body { max-width: 640px; margin: auto; padding: 12px; background: ${colors.page}; color: ${colors.body}; font: 15px/1.4 system-ui }
  article, section { margin: 12px 0; padding: 14px; border: 1px solid ${colors.border}; border-radius: 14px; background: ${colors.card} }
  h2 { margin: 0 0 4px; color: ${colors.accent}; font-size: 14px }
  p { margin-bottom: 0; white-space: pre-line; overflow-wrap: anywhere }
  mark { padding: 2px 6px; border-radius: 6px; background: ${colors.accentTint}; font-size: 22px; font-weight: 800 }
  label, legend { padding: 0 0 4px; font-size: 13px; font-weight: 700 }
  fieldset { display: flex; flex-wrap: wrap; gap: 8px; margin: 12px 0 0; padding: 0; border: 0 }
  select, button { min-height: 44px; padding: 0 12px; border-radius: 10px; font: 15px system-ui }
  select { width: 100%; margin-top: 4px; border: 1px solid ${colors.inputBorder}; background: none; color: inherit }
  button { border: 0; background: ${colors.accentTint}; color: ${colors.accent}; font-weight: 700; cursor: pointer }
  button:active { opacity: 0.85 }
  @media (min-width: 1000px) {
    body:has(section) { max-width: 1100px }
    main:has(section) { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; align-items: start }
  }
</style>
<h1>${APP_NAME} mailbox</h1>
<main>
${panel ? stepsPanel(panel) : ''}
<div>${messages.slice(-SHOWN).reverse().map(card).join('\n') || '<p>Nothing yet. Sign-in codes and alerts appear here, newest first.</p>'}</div>
</main>
<script>
  // A reload would cut off a step, or another reload, that is under way.
  let isLeaving = false;
  addEventListener('submit', () => (isLeaving = true));
  function refresh() {
    if (!isLeaving) location.reload();
    isLeaving = true;
  }
  // What was done in the app meanwhile may have sent no message.
  document.addEventListener('visibilitychange', () => document.hidden || refresh());
  setInterval(async () => {
    if ((await (await fetch('/messages')).json()).length !== ${messages.length}) refresh();
  }, 1500);
</script>
</html>`;
}
