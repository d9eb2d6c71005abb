import { html } from 'hono/html';
import { initials } from '@/domain/accounts/names';
import { formatPhone } from '@/domain/input/phones';
import { availabilityBadges, trackRecordText } from '@/domain/profiles/words';
import type { PageReview } from '@/types/installer';
import type { Link } from '../../email/frame';
import { documentHtml, footerHtml, linkHtml, WORDMARK } from '../../pages/document';
import type { Html } from '../../pages/form';
import { authorisationPills, cardsHtml, line, pillRow } from './cards';
import { headHtml } from './head';
import { photoAddress, profileInApp, requestInApp, storeLinks } from './links';
import { reviewsHtml } from './reviews';
import type { Reader, Shown } from './shown';
import { PROFILE_STYLE } from './style';

/** Before photos and compression. */
const MAX_PAGE_BYTES = 30_000;

const HANDSET = html`<svg viewBox="0 0 24 24" width="18" height="18" aria-hidden="true">
  <path d="M4 2h4l2 6-2 2a16 16 0 0 0 6 6l2-2 6 2v4a2 2 0 0 1-2 2A19 19 0 0 1 2 4a2 2 0 0 1 2-2z" />
</svg>`;

function logoHtml({ userId, photoKey, name }: Shown): Html {
  return photoKey
    ? html`<img class="logo" src="${photoAddress(userId, photoKey, 'thumbnail')}" alt="" />`
    : html`<div class="logo" aria-hidden="true">${initials(name)}</div>`;
}

function ratingHtml({ ratingAvg, ratingCount }: Shown, { t, format }: Reader): Html | string {
  if (ratingCount === 0) return t('rating.none');
  const star = html`<span class="stars" role="img" aria-label="${t('publicPage.rating')}">★</span>`;
  return html`${star} <b>${format.decimal(ratingAvg)}</b> · ${t('rating.reviews', { count: ratingCount })}`;
}

/** The number is written out, for a computer that cannot dial. */
function actionsHtml({ userId, phone }: Shown, { t }: Reader): Html {
  if (!phone)
    return html`<a class="button tinted" href="${profileInApp(userId)}">${t('publicPage.open')}</a>`;
  return html`<a class="button" href="tel:${phone}">${HANDSET}${t('call.action')} · ${formatPhone(phone)}</a>
    <a class="button tinted" href="${requestInApp({ installerId: userId })}">${t('publicPage.request')}</a>`;
}

function headerHtml(shown: Shown, reader: Reader): Html {
  const { t, format, clock } = reader;
  const { name, city, radiusKm } = shown;
  const { answers, kept } = trackRecordText(shown, t);
  return html`<header>
    <div class="band"></div>
    ${logoHtml(shown)}
    <h1>${name}</h1>
    <p class="meta">${ratingHtml(shown, reader)} · ${t('profile.areaValue', { city, radiusKm })}</p>
    ${line(answers, 'meta')} ${line(kept, 'meta')}
    ${pillRow([...availabilityBadges(shown, clock, t, format), ...authorisationPills(shown, reader).seen])}
    ${actionsHtml(shown, reader)}
    <p class="meta">${t('publicPage.noApp')} ${storeLinks().map((link) => linkHtml(link, 'link'))}</p>
  </header>`;
}

/** With as many of the newest reviews as the page's weight allows. */
export async function profileHtml(
  shown: Shown,
  reviews: PageReview[],
  links: Link[],
  reader: Reader,
): Promise<string> {
  const page = await documentHtml({
    title: shown.name,
    language: reader.language,
    style: PROFILE_STYLE,
    head: headHtml(shown, reviews, reader),
    body: html`${headerHtml(shown, reader)}
      <main>${cardsHtml(shown, reader)}${reviewsHtml(shown, reviews, reader)}</main>
      ${footerHtml(links, html`<div class="brand">${WORDMARK}</div>`)}`,
  });
  // The templates' indentation. No stored text has a space after a line break.
  const text = page.toString().replace(/\n +/g, '\n');
  const isLightEnough = Buffer.byteLength(text) < MAX_PAGE_BYTES;
  return isLightEnough || reviews.length === 0
    ? text
    : profileHtml(shown, reviews.slice(0, -1), links, reader);
}
