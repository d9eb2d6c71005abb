import escape from 'escape-html';
import type { HttpsFunction } from 'firebase-functions/https';
import { APP_NAME } from '@/constants/app';
import type { Language } from '@/types/user';
import type { TextSection } from '@/domain/legal/texts';
import { signature, type Link } from '../email/frame';
import { formHtml, type PageForm } from './form';
import { PAGE_STYLE } from './style';

type PageResponse = Parameters<HttpsFunction>[1];

/** All of it is plain text: the page alone makes HTML. */
export type Page = {
  language: Language;
  title: string;
  /** 200 unless given. */
  status?: number;
  /** What went wrong, in a red box. */
  problem?: string;
  paragraphs?: string[];
  sections?: TextSection[];
  /** Posts to the page's own address, query included. */
  form?: PageForm;
  /** Drawn as a button. */
  action?: Link;
  links?: Link[];
};

// The pages run no script and load nothing, and an address may hold a token.
const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function paragraphsHtml(paragraphs: string[] = []): string {
  return paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n');
}

function linkHtml({ label, url }: Link, kind: 'button' | 'link'): string {
  return `<a class="${kind}" href="${escape(url)}">${escape(label)}</a>`;
}

function pageHtml(page: Page): string {
  const { language, title, problem, paragraphs, sections = [], form, action, links = [] } = page;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · ${APP_NAME}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
<header>${APP_NAME}</header>
<main>
<h1>${escape(title)}</h1>
${paragraphsHtml(paragraphs)}
${sections.map((section) => `<h2>${escape(section.heading)}</h2>${paragraphsHtml(section.paragraphs)}`).join('\n')}
${problem ? `<p role="alert">${escape(problem)}</p>` : ''}
${form ? formHtml(form) : ''}
${action ? linkHtml(action, 'button') : ''}
</main>
<footer>${links.map((link) => linkHtml(link, 'link')).join('')}<p>${escape(signature())}</p></footer>
</body>
</html>`;
}

export function sendPage(response: PageResponse, page: Page): void {
  response
    .status(page.status ?? 200)
    .set(HEADERS)
    .send(pageHtml(page));
}
