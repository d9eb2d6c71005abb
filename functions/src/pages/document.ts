import { html, raw } from 'hono/html';
import { APP_NAME } from '@/constants/app';
import type { Tone } from '@/constants/theme';
import type { Language } from '@/types/user';
import { signature, type Link } from '../email/frame';
import type { Html } from './form';
import { BASE_STYLE } from './style';

// The frame and the parts that every page is made of.

export type PagePill = { label: string; tone: Tone };
export type PagePhoto = Link & { thumbnailUrl: string };

type Frame = { title: string; language: Language; style: string; head?: Html; body: Html };

/** On a 100 × 100 square. What has the class `cut` takes the colour behind it. */
export const LOGO_SHAPES = `<path d="M50 2a41 41 0 0 1 41 41c0 23-23 42-41 55C32 85 9 66 9 43A41 41 0 0 1 50 2z"/>
<g transform="rotate(45 50 43)">
<circle class="cut" cx="50" cy="31" r="14.5"/>
<rect class="cut" x="44" y="36" width="12" height="35" rx="6"/>
<rect x="45" y="12" width="10" height="20" rx="3"/>
</g>`;

export const WORDMARK = html`<svg viewBox="0 0 100 100" width="28" height="28" aria-hidden="true">
    ${raw(LOGO_SHAPES)}</svg
  >${APP_NAME}`;

export function linkHtml({ label, url }: Link, kind: 'button' | 'link'): Html {
  return html`<a class="${kind}" href="${url}">${label}</a>`;
}

export function pillsHtml(pills: PagePill[] = []): Html[] {
  return pills.map(({ label, tone }) => html`<span class="pill ${tone}">${label}</span>`);
}

export function photosHtml(photos: PagePhoto[] = []): Html | null {
  const tiles = photos.map(
    ({ label, url, thumbnailUrl }) =>
      html`<a href="${url}"><img src="${thumbnailUrl}" alt="${label}" loading="lazy" /></a>`,
  );
  return tiles.length > 0 ? html`<div class="photos">${tiles}</div>` : null;
}

export function footerHtml(links: Link[], above?: Html): Html {
  return html`<footer>
    ${above}${links.map((link) => linkHtml(link, 'link'))}
    <p>${signature()}</p>
  </footer>`;
}

export function documentHtml({ title, language, style, head, body }: Frame): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        ${head} ${raw(`<style>${BASE_STYLE}${style}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
