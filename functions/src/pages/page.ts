import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { TextSection } from '@/domain/legal/texts';
import type { Language } from '@/types/user';
import type { Link } from '../email/frame';
import {
  documentHtml,
  footerHtml,
  linkHtml,
  photosHtml,
  pillsHtml,
  WORDMARK,
  type PagePhoto,
  type PagePill,
} from './document';
import { formHtml, problemHtml, type Fault, type Html, type PageForm } from './form';
import { CONTENT_STYLE } from './style';

/** All of it is plain text, which Hono's templates escape. */
export type Content = Fault & {
  title: string;
  /** 200 unless given. */
  status?: ContentfulStatusCode;
  pills?: PagePill[];
  /** Short lines under the title, the first in the accent colour. */
  facts?: string[];
  paragraphs?: string[];
  photos?: PagePhoto[];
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

function paragraphsHtml(paragraphs: string[] = []): Html[] {
  return paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);
}

function textHtml({ title, pills, facts, paragraphs, photos, sections }: Content): Html {
  return html`${pillsHtml(pills)}
    <h1>${title}</h1>
    ${
      facts &&
      html`<ul>
        ${facts.map((fact) => html`<li>${fact}</li>`)}
      </ul>`
    }
    ${paragraphsHtml(paragraphs)} ${photosHtml(photos)}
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
  const body = html`<header class="brand">${WORDMARK}</header>
    <main>${cards.map((card) => html`<div class="card">${card}</div>`)}</main>
    ${footerHtml(links)}`;
  return documentHtml({ title, language, style: CONTENT_STYLE, body });
}
