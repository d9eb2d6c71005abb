import { getRequestListener } from '@hono/node-server';
import { HttpsError, onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { Hono, type Context } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { TFunction } from 'i18next';
import { LANGUAGES } from '@/constants/app';
import { describeProblem, type FieldProblems, type MessageValues } from '@/domain/input/problems';
import { translatorFor, type RefusalReason } from '@/locales';
import type { Language } from '@/types/user';
import type { Link } from '../email/frame';
import { refuseUnusable } from '../platform/input';
import { logFailure } from '../platform/log';
import { RUNTIME } from '../platform/runtime';
import { settings } from '../platform/settings';
import { pageHtml, type Content } from './page';

type PageEnv = { Bindings: { incoming: Request }; Variables: { language: Language; t: TFunction } };
export type PageContext = Context<PageEnv>;

type RefusalDetails = { reason: RefusalReason; values?: MessageValues; fields?: FieldProblems };

// The pages run no script and load only their own photos. An address may hold a token, so no referrer is sent.
const HEADERS = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    baseUri: ["'none'"],
  },
  referrerPolicy: 'no-referrer',
  // That is for whoever owns the domain to decide.
  strictTransportSecurity: false,
});

export function pageUrl(name: string, lang: Language, query: Record<string, string> = {}): string {
  return `${settings().FUNCTIONS_URL}/${name}?${new URLSearchParams({ ...query, lang })}`;
}

/** Sets the page's language: that of `?lang=`, or else this one. */
export function speak(c: PageContext, otherwise: Language): void {
  const language = LANGUAGES.find((one) => one === c.req.query('lang')) ?? otherwise;
  c.set('language', language);
  c.set('t', translatorFor(language));
}

/** The same page in the other language. */
export function otherLanguage(c: PageContext, query = c.req.query()): Link {
  const { language, t } = c.var;
  const search = new URLSearchParams({ ...query, lang: language === 'ro' ? 'en' : 'ro' });
  return { label: t('common.otherLanguage'), url: `?${search}` };
}

export async function show(c: PageContext, { links = [], ...content }: Content): Promise<Response> {
  const page = pageHtml({ ...content, links: [...links, otherLanguage(c)] }, c.var.language);
  return c.html(await page, content.status);
}

/** A posted form's fields, without any file. An oversized form is refused here, so no page can echo it. */
export async function postedIn(c: PageContext): Promise<Partial<Record<string, string>>> {
  const fields = Object.entries(await c.req.parseBody().catch(() => ({})));
  const posted = Object.fromEntries(
    fields.filter((field): field is [string, string] => typeof field[1] === 'string'),
  );
  refuseUnusable(posted);
  return posted;
}

export function brokenLink(t: TFunction, status: 400 | 404 = 400): Content {
  return { status, title: t('alerts.mail.brokenTitle'), paragraphs: [t('alerts.mail.brokenMessage')] };
}

/** A failure in words, with the field at fault if there is one. */
export function explain(error: unknown, t: TFunction): Pick<Content, 'status' | 'problem' | 'faultyField'> {
  if (!(error instanceof HttpsError)) {
    logFailure('page', error);
    return { status: 503, problem: t('refusals.server_failed') };
  }
  const { reason, values = {}, fields = {} } = error.details as RefusalDetails;
  const [faultyField, ofField] = Object.entries(fields)[0] ?? [];
  return {
    status: error.httpErrorCode.status as ContentfulStatusCode,
    problem: ofField ? describeProblem(ofField, t) : t(`refusals.${reason}`, values),
    faultyField,
  };
}

/** What every page starts from: its headers, the browser's language, and an answer to any failure. */
export function pageApp(): Hono<PageEnv> {
  return new Hono<PageEnv>({ strict: false })
    .use(HEADERS, async (c, next) => {
      speak(c, c.req.header('accept-language')?.startsWith('en') ? 'en' : 'ro');
      c.header('Cache-Control', 'no-store');
      await next();
    })
    .notFound((c) => show(c, brokenLink(c.var.t, 404)))
    .onError((error, c) =>
      show(c, { title: c.var.t('alerts.mail.failedTitle'), ...explain(error, c.var.t) }),
    );
}

export function pageFunction(app: Hono<PageEnv>): HttpsFunction {
  // Hono's own Request and Response would replace those of every other function in the process.
  return onRequest(RUNTIME, getRequestListener(app.fetch, { overrideGlobalObjects: false }));
}
