import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { APP_NAME } from '@/constants/app';
import type { TextSection } from '@/domain/legal/texts';
import type { Language } from '@/types/user';
import { signature, type Link } from '../email/frame';
import { formHtml, problemHtml, type Fault, type Html, type PageForm } from './form';
import { PAGE_STYLE, type PageTone } from './style';

/** All of it is plain text, which Hono's templates escape. */
export type Content = Fault & {
  title: string;
  /** 200 unless given. */
  status?: ContentfulStatusCode;
  pills?: { label: string; tone: PageTone }[];
  /** Short lines under the title, the first in the accent colour. */
  facts?: string[];
  paragraphs?: string[];
  photos?: (Link & { thumbnailUrl: string })[];
  sections?: TextSection[];
  form?: PageForm;
  /** Gives the form a card of its own. */
  isFormApart?: boolean;
  /** Drawn as a button. */
  action?: Link;
  /** Further cards. */
  items?: (Pick<Content, 'title' | 'pills' | 'facts'> & { action: Link })[];
  links?: Link[];
};

const STYLE = raw(`<style>${PAGE_STYLE}</style>`);

const LOGO = html`<svg viewBox="0 0 100 100" width="28" height="28" aria-hidden="true">
  <path d="M50 2a41 41 0 0 1 41 41c0 23-23 42-41 55C32 85 9 66 9 43A41 41 0 0 1 50 2z" />
  <g transform="rotate(45 50 43)">
    <circle class="cut" cx="50" cy="31" r="14.5" />
    <rect class="cut" x="44" y="36" width="12" height="35" rx="6" />
    <rect x="45" y="12" width="10" height="20" rx="3" />
  </g>
</svg>`;

function paragraphsHtml(paragraphs: string[] = []): Html[] {
  return paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
}

function linkHtml({ label, url }: Link, kind: 'button' | 'link'): Html {
  return html`<a class="${kind}" href="${url}">${label}</a>`;
}

function textHtml({ title, pills, facts, paragraphs, photos = [], sections }: Content): Html {
  return html`${pills?.map(({ label, tone }) => html`<span class="pill ${tone}">${label}</span>`)}
    <h1>${title}</h1>
    ${
      facts &&
      html`<ul>
        ${facts.map((fact) => html`<li>${fact}</li>`)}
      </ul>`
    }
    ${paragraphsHtml(paragraphs)}
    ${photos.length > 0 && html`<div class="photos">${photos.map(({ label, url, thumbnailUrl }) => html`<a href="${url}"><img src="${thumbnailUrl}" alt="${label}" /></a>`)}</div>`}
    ${sections?.map(
      (section) =>
        html`<h2>${section.heading}</h2>
          ${paragraphsHtml(section.paragraphs)}`,
    )}`;
}

export function pageHtml(content: Content, language: Language): Html {
  const { title, problem, form, isFormApart, action, items = [], links = [] } = content;
  const answer = [
    form ? formHtml(form, content) : problemHtml(problem),
    action && linkHtml(action, 'button'),
  ];
  const cards = [
    ...(isFormApart ? [textHtml(content), answer] : [[textHtml(content), answer]]),
    ...items.map((item) => [textHtml(item), linkHtml(item.action, 'button')]),
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        ${STYLE}
      </head>
      <body>
        <header>${LOGO}${APP_NAME}</header>
        <main>${cards.map((card) => html`<div class="card">${card}</div>`)}</main>
        <footer>
          ${links.map((link) => linkHtml(link, 'link'))}
          <p>${signature()}</p>
        </footer>
      </body>
    </html>`;
}
