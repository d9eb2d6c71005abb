import { partition } from 'es-toolkit';
import { html } from 'hono/html';
import { documentSeenUntil } from '@/domain/profiles/authorisations';
import { plannedInactivity, scheduleDay, slotOn, WEEKDAYS } from '@/domain/profiles/availability';
import { areaText, hoursText } from '@/domain/profiles/words';
import { photosHtml, pillsHtml, type PagePill } from '../../pages/document';
import type { Html } from '../../pages/form';
import { photoAddress } from './links';
import { tradesText, type Reader, type Shown } from './shown';

type Part = Html | false | null;

/** A card with nothing to say is left out. */
function card(title: string, ...parts: Part[]): Part {
  return (
    parts.some(Boolean) &&
    html`<section class="card">
      <h2>${title}</h2>
      ${parts}
    </section>`
  );
}

export function line(text: string | false | null, look?: 'meta' | 'typed'): Part {
  if (!text) return null;
  return look ? html`<p class="${look}">${text}</p>` : html`<p>${text}</p>`;
}

export function pillRow(pills: PagePill[]): Part {
  return pills.length > 0 && html`<div class="pills">${pillsHtml(pills)}</div>`;
}

function services(shown: Shown, { t }: Reader): Part {
  const labels = (shown.services ?? []).map((service) => t(`services.names.${service}.label`));
  return card(
    t('publicPage.services'),
    line(tradesText(shown, t)),
    pillRow(labels.map((label) => ({ tone: 'neutral', label }))),
  );
}

function about(shown: Shown, { t, format }: Reader): Part {
  const { description, completedJobs, cui } = shown;
  return card(
    t('profile.about'),
    line(description, 'typed'),
    line(areaText(shown, t, format)),
    line(completedJobs > 0 && `${t('profile.completedJobs')}: ${completedJobs}`, 'meta'),
    line(cui && `${t('profile.declaredCui')}: ${cui}`, 'meta'),
  );
}

export function authorisationPills(
  shown: Shown,
  { t, clock }: Reader,
): Record<'seen' | 'declared', PagePill[]> {
  const [seen, declared] = partition(
    shown.authorisations,
    (kind) => documentSeenUntil(shown, kind, clock.day) !== null,
  );
  return {
    seen: seen.map((kind) => ({
      tone: 'info',
      label: t('documents.seen', { name: t(`authorisations.${kind}.name`) }),
    })),
    declared: declared.map((kind) => ({ tone: 'neutral', label: t(`authorisations.${kind}.declared`) })),
  };
}

function authorisations(shown: Shown, reader: Reader): Part {
  const { t } = reader;
  const { seen, declared } = authorisationPills(shown, reader);
  return card(
    t('profile.editor.authorisations'),
    pillRow(seen),
    line(seen.length > 0 && t('documents.seenNote'), 'meta'),
    pillRow(declared),
    line(declared.length > 0 && t('profile.declaredNote'), 'meta'),
  );
}

function workPhotos({ userId, workPhotoKeys }: Shown, { t }: Reader): Part {
  const photos = workPhotoKeys.map((key, index) => ({
    label: t('photos.position', { number: index + 1, total: workPhotoKeys.length }),
    url: photoAddress(userId, key, 'full'),
    thumbnailUrl: photoAddress(userId, key, 'thumbnail'),
  }));
  return card(t('profile.workPhotos'), photosHtml(photos));
}

function hours(shown: Shown, { t, format, clock }: Reader): Part {
  const { schedule, worksOnHolidays } = shown;
  const hasHours = schedule.length > 0;
  const away = plannedInactivity(shown, clock.day);
  const days = WEEKDAYS.map((weekday) => {
    const look = weekday === scheduleDay(clock, worksOnHolidays) ? 'row today' : 'row';
    return html`<div class="${look}">
      <dt>${format.weekday(weekday)}</dt>
      <dd>${hoursText(slotOn(schedule, weekday), t)}</dd>
    </div>`;
  });
  return card(
    t('profile.schedule.title'),
    hasHours ? html`<dl>${days}</dl>` : line(t('profile.schedule.none')),
    line(hasHours && t(`profile.schedule.holidays.${worksOnHolidays ? 'asUsual' : 'asSunday'}`), 'meta'),
    line(
      away &&
        t('profile.inactivity.planned', {
          from: format.date(away.inactiveFrom),
          until: format.date(away.inactiveUntil),
        }),
    ),
  );
}

export function cardsHtml(shown: Shown, reader: Reader): Part[] {
  return [services, about, workPhotos, authorisations, hours].map((draw) => draw(shown, reader));
}
