import escape from 'escape-html';
import { APP_NAME } from '@/constants/app';
import { THEMES } from '@/constants/theme';
import type { Language } from '@/types/user';
import { settings } from '../platform/settings';

export type Link = { label: string; url: string };

type Card = { title: string; lines: string[]; url?: string };

/** What a template gives. All of it is plain text: the frame alone makes HTML. */
export type Email = {
  /** The same on each attempt, so that a mail client can drop a repeat. */
  id?: string;
  language: Language;
  subject: string;
  heading: string;
  /** Set large, as a code is. */
  highlight?: string;
  /** Each in a box of its own, before the paragraphs. */
  cards?: Card[];
  paragraphs: string[];
  action?: Link;
  unsubscribe?: Link;
};

const { colors } = THEMES.light;

export function signature(): string {
  const { OPERATOR_NAME, OPERATOR_ADDRESS, SUPPORT_EMAIL } = settings();
  return [OPERATOR_NAME, OPERATOR_ADDRESS, SUPPORT_EMAIL].join(' · ');
}

export function emailText({
  heading,
  highlight,
  cards = [],
  paragraphs,
  action,
  unsubscribe,
}: Email): string {
  const written = (link?: Link): string | undefined => link && `${link.label}: ${link.url}`;
  return [
    heading,
    highlight,
    ...cards.map(({ title, lines, url }) => [title, ...lines, url].filter(Boolean).join('\n')),
    ...paragraphs,
    written(action),
    `${APP_NAME} · ${signature()}`,
    written(unsubscribe),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function emailHtml({
  language,
  subject,
  heading,
  highlight,
  cards = [],
  paragraphs,
  action,
  unsubscribe,
}: Email): string {
  const anchor = (link: Link | undefined, style: string): string =>
    link ? `<a href="${escape(link.url)}" style="${style}">${escape(link.label)}</a>` : '';
  const button = `display:inline-block;padding:12px 20px;border-radius:10px;background:${colors.accent};color:${colors.onAccent};font-weight:700;text-decoration:none`;
  const large = `padding:16px;border-radius:10px;background:${colors.accentTint};color:${colors.accent};font-size:32px;font-weight:800;letter-spacing:6px;text-align:center`;
  const card = ({ title, lines, url }: Card): string =>
    `<p style="padding:12px 14px;border-radius:10px;background:${colors.quiet}"><strong style="color:${colors.heading}">${
      url ? anchor({ label: title, url }, `color:${colors.accent}`) : escape(title)
    }</strong>${lines.map((line) => `<br>${escape(line)}`).join('')}</p>`;
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:${colors.page};color:${colors.body};font:16px/1.5 Inter,Arial,sans-serif">
<div style="max-width:480px;margin:auto">
<p style="color:${colors.accent};font-size:20px;font-weight:800;text-align:center">${APP_NAME}</p>
<div style="padding:24px;border:1px solid ${colors.border};border-radius:14px;background:${colors.card}">
<h1 style="margin:0;color:${colors.heading};font-size:22px">${escape(heading)}</h1>
${highlight ? `<p style="${large}">${escape(highlight)}</p>` : ''}
${cards.map(card).join('\n')}
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n')}
${anchor(action, button)}
</div>
<p style="color:${colors.muted};font-size:13px;text-align:center">${escape(signature())}<br>${anchor(unsubscribe, `color:${colors.muted}`)}</p>
</div>
</body>
</html>`;
}
