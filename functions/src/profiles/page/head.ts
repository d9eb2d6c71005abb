import { compact } from 'es-toolkit';
import { html, raw } from 'hono/html';
import { APP_NAME } from '@/constants/app';
import { countyByCode } from '@/domain/places/counties';
import { ALL_DAY } from '@/domain/profiles/availability';
import { cuiDigits } from '@/domain/profiles/cui';
import type { PageReview } from '@/types/installer';
import type { Html } from '../../pages/form';
import { publicAddress } from './links';
import { PREVIEW_SIZE } from './previewPicture';
import { excerpt, tradesText, type Reader, type Shown } from './shown';

const SUMMARY_LENGTH = 300;
const DESCRIBED_REVIEWS = 3;
const SCHEMA_WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function summaryOf(shown: Shown, { t, format }: Reader): string {
  const { ratingAvg, ratingCount, city, radiusKm, description } = shown;
  const reviews = t('rating.reviews', { count: ratingCount });
  const parts = [
    ratingCount > 0 && t('rating.summary', { average: format.decimal(ratingAvg), reviews }),
    t('profile.areaValue', { city, radiusKm }),
    tradesText(shown, t),
    description.replace(/\n+/g, ' '),
  ];
  return excerpt(compact(parts).join(' · '), SUMMARY_LENGTH);
}

/** In schema.org's words. JSON leaves out what is undefined. */
function structuredData(shown: Shown, reviews: PageReview[], { t }: Reader): object {
  const { userId, cui, ratingAvg, ratingCount } = shown;
  return {
    '@context': 'https://schema.org',
    '@type': 'HomeAndConstructionBusiness',
    name: shown.name,
    description: excerpt(shown.description, SUMMARY_LENGTH) || tradesText(shown, t),
    url: publicAddress(userId),
    image: publicAddress(userId, 'preview'),
    telephone: shown.phone ?? undefined,
    ...(cui && { [cui === cuiDigits(cui) ? 'taxID' : 'vatID']: cui }),
    address: {
      '@type': 'PostalAddress',
      addressLocality: shown.city,
      addressRegion: countyByCode(shown.county)?.name,
      addressCountry: 'RO',
    },
    openingHoursSpecification: shown.schedule.map(({ weekday, start, end }) => ({
      '@type': 'OpeningHoursSpecification',
      dayOfWeek: SCHEMA_WEEKDAYS[weekday - 1],
      opens: start,
      closes: end === ALL_DAY.end ? '23:59' : end,
    })),
    ...(ratingCount > 0 && {
      aggregateRating: { '@type': 'AggregateRating', ratingValue: ratingAvg, reviewCount: ratingCount },
      review: reviews.slice(0, DESCRIBED_REVIEWS).map(({ initials, stars, text }) => ({
        '@type': 'Review',
        author: { '@type': 'Person', name: initials ?? t('reviews.formerUser') },
        reviewRating: { '@type': 'Rating', ratingValue: stars },
        reviewBody: excerpt(text, SUMMARY_LENGTH) || undefined,
      })),
    }),
  };
}

/** HTML's escapes mean nothing inside a script, so whatever could end it takes JSON's. */
function dataScript(data: object): Html {
  const json = JSON.stringify(data).replace(
    /[<>&\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return raw(`<script type="application/ld+json">${json}</script>`);
}

/** What chat apps and search engines read. */
export function headHtml(shown: Shown, reviews: PageReview[], reader: Reader): Html {
  const [url, description] = [publicAddress(shown.userId), summaryOf(shown, reader)];
  const preview = {
    type: 'website',
    site_name: APP_NAME,
    title: shown.name,
    description,
    url,
    image: publicAddress(shown.userId, 'preview'),
    'image:width': PREVIEW_SIZE.width,
    'image:height': PREVIEW_SIZE.height,
  };
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary" />
    ${Object.entries(preview).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}
    ${dataScript(structuredData(shown, reviews, reader))}`;
}
