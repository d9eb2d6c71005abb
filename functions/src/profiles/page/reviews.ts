import { compact } from 'es-toolkit';
import { html } from 'hono/html';
import { STARS } from '@/domain/reviews/ratings';
import type { PageReview } from '@/types/installer';
import { linkHtml } from '../../pages/document';
import type { Html } from '../../pages/form';
import { line } from './cards';
import { profileInApp } from './links';
import type { Reader, Shown } from './shown';

function reviewCard(
  { initials, stars, text, month, isRepeat, wasAgreed, hasReply }: PageReview,
  { t, language }: Reader,
): Html {
  const when = new Date(month).toLocaleDateString(language, {
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const drawn = STARS.map((star) => (star <= stars ? '★' : '☆'));
  return html`<article class="card">
    <div class="row">
      <h3>${initials ?? t('reviews.formerUser')}</h3>
      <span class="stars" role="img" aria-label="${t('reviews.stars', { count: stars })}">${drawn}</span>
    </div>
    ${line(compact([when, wasAgreed && t('homes.agreed.pill'), isRepeat && t('reviews.repeat')]).join(' · '), 'meta')}
    ${line(text, 'typed')} ${line(hasReply && t('publicPage.replyInApp'), 'meta')}
  </article>`;
}

export function reviewsHtml({ userId, ratingCount }: Shown, reviews: PageReview[], reader: Reader): Html {
  const { t } = reader;
  const rest = { label: t('publicPage.allReviews'), url: profileInApp(userId) };
  return html`<h2>${t(ratingCount > 0 ? 'reviews.title' : 'reviews.none')}</h2>
    ${reviews.map((review) => reviewCard(review, reader))} ${line(t('reviews.noneHint'), 'meta')}
    ${ratingCount > reviews.length && linkHtml(rest, 'link')}`;
}
