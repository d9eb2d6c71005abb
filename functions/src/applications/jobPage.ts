import { mediaKeeper } from '@gateway/media-keeper';
import { compact, pick } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { TEXT_LENGTH } from '@/constants/limits';
import { obstacleIn, visitSpan } from '@/domain/agenda/workload';
import { priceWords } from '@/domain/applications/priceWords';
import { applianceWords } from '@/domain/homes/words';
import { roughKm } from '@/domain/requests/matching';
import { answerLines } from '@/domain/services/words';
import { clashAt, clashWords, type Diary } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { formatterFor } from '@/domain/wording/format';
import { translatorFor } from '@/locales';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { Language } from '@/types/user';
import type { PageForm } from '../pages/form';
import type { Content } from '../pages/page';
import type { LinkedJob } from './linkedJob';

// What the page behind a job's link says.

export type TypedTerms = Partial<Record<'proposedAt' | 'estimate' | 'message', string>>;

/** `token` is the last part of the page's address, to which the photos' addresses are relative. */
export function jobContent(
  { request, profile }: LinkedJob,
  token: string,
  language: Language,
  now: Date,
): Content {
  const { title, description, category, city, urgent, targetInstallerId, applicationCount: count } = request;
  const t = translatorFor(language);
  const format = formatterFor(language, now);
  const applicants = count > 0 ? t('jobs.card.applicants', { count }) : t('jobs.card.noApplicants');
  return {
    title,
    pills: compact([
      urgent && { tone: 'late', label: t('jobs.card.urgent') },
      targetInstallerId === profile.userId && { tone: 'chosen', label: t('jobs.card.askedForYou') },
      { tone: 'neutral', label: t(`categories.${category}.short`) },
    ] as const),
    facts: [
      t('jobs.card.whereabouts', { distance: format.distance(roughKm(profile, request)), city }),
      `${format.window(request)} · ${applicants}`,
    ],
    paragraphs: compact([
      description,
      answerLines(request, language).join('\n'),
      request.appliance && applianceWords(request.appliance, language),
      ...(request.notes ?? []).map(({ text }) => text),
    ]),
    photos: (mediaKeeper.photoFor ? request.photoKeys : []).map((_, index) => ({
      label: t('alerts.page.photo', { number: index + 1 }),
      url: `${token}/full/${index}`,
      thumbnailUrl: `${token}/thumbnail/${index}`,
    })),
  };
}

export function summaryContent(
  jobs: (LinkedJob & { path: string })[],
  language: Language,
  now: Date,
): Content {
  const t = translatorFor(language);
  return {
    title: t('alerts.summary.title', { count: jobs.length }),
    paragraphs: [t('alerts.summary.advice')],
    items: jobs.map((job) => ({
      ...pick(jobContent(job, job.path, language, now), ['title', 'pills', 'facts']),
      action: { label: t('alerts.summary.open'), url: job.path },
    })),
  };
}

function declining({ onlyTarget }: ServiceRequest, t: TFunction): PageForm['otherwise'] {
  return onlyTarget ? { name: 'decline', label: t('homes.only.decline') } : undefined;
}

/** Unless the page warns that a time is taken, the server is to refuse one that is. */
function onlyIfFree(diary: Diary, times: Date[]): NonNullable<PageForm['inputs']>[number] {
  const seemsFree = !times.some((time) => obstacleIn(diary, visitSpan(time)));
  return { type: 'hidden', name: 'onlyIfFree', value: String(seemsFree) };
}

export function confirmForm(request: ServiceRequest, diary: Diary, language: Language, now: Date): PageForm {
  const clash = clashAt(diary, request.windowStart, now);
  const t = translatorFor(language);
  return {
    submitLabel: t('homes.agreed.confirm', {
      time: formatterFor(language, now).moment(request.windowStart),
    }),
    warning: clash ? clashWords(clash, t) : undefined,
    inputs: [
      { type: 'hidden', name: 'agreedAt', value: request.windowStart.toISOString() },
      onlyIfFree(diary, [request.windowStart]),
    ],
    otherwise: declining(request, t),
  };
}

/** The first time is chosen already, so that one tap applies. */
export function applyForm(
  request: ServiceRequest,
  diary: Diary,
  typed: TypedTerms,
  language: Language,
  now: Date,
): PageForm {
  const t = translatorFor(language);
  const format = formatterFor(language, now);
  const times = suggestedTimes(request, diary, now);
  const clash = times[0] && clashAt(diary, times[0], now);
  const options = times.map((time) => ({ value: time.toISOString(), label: format.moment(time) }));
  return {
    submitLabel: t('jobs.apply.send'),
    otherwise: declining(request, t),
    warning: clash ? clashWords(clash, t) : undefined,
    inputs: [
      {
        type: 'choice',
        name: 'proposedAt',
        label: t('jobs.apply.time'),
        options,
        value: typed.proposedAt ?? options[0]?.value,
      },
      {
        type: 'text',
        name: 'estimate',
        label: t('alerts.page.price'),
        placeholder: t('jobs.estimate.placeholder'),
        value: typed.estimate,
      },
      {
        type: 'paragraphs',
        name: 'message',
        label: t('alerts.page.message'),
        placeholder: t('jobs.apply.messagePlaceholder'),
        maxLength: TEXT_LENGTH.applicationMessage.max,
        value: typed.message,
      },
      onlyIfFree(diary, times),
    ],
  };
}

export function appliedContent(
  { request, proposedAt, estimate }: Application,
  language: Language,
  now: Date,
): Content {
  const t = translatorFor(language);
  return {
    title: t('jobs.apply.sent'),
    pills: [{ tone: 'warning', label: t('jobs.application.status.pending') }],
    facts: [
      compact([formatterFor(language, now).moment(proposedAt), priceWords(estimate, language)]).join(' · '),
      request.title,
    ],
    paragraphs: [t('alerts.page.next')],
  };
}
