import { mediaKeeper } from '@gateway/media-keeper';
import type { RefusalReason } from '@/locales';
import type { User } from '@/types/user';
import { linkIntoApp, wayIntoApp } from '../alerts/openAlert';
import { followShortLink, SHORT_LINK_PAGE, type LinkedAlert } from '../alerts/shortLinks';
import type { Content } from '../pages/page';
import {
  brokenLink,
  explain,
  pageApp,
  pageFunction,
  postedIn,
  show,
  speak,
  type PageContext,
} from '../pages/pageApp';
import { refuseOversized } from '../platform/input';
import { Work } from '../platform/work';
import { answerAs } from './answerRequest';
import { applyAs } from './calls';
import {
  appliedContent,
  applyForm,
  confirmForm,
  jobContent,
  summaryContent,
  type TypedTerms,
} from './jobPage';
import { diaryOf, readLinkedJob, type LinkedJob } from './linkedJob';

/** Only the link of a new request has a job. Any other leads into the app. */
type Followed = LinkedAlert & { user: User; job?: LinkedJob | RefusalReason };

type Attempt = { typed: TypedTerms; failure?: ReturnType<typeof explain> };

/** One alert, or those of a summary whose jobs are still open. */
async function follow(work: Work, c: PageContext): Promise<Followed[]> {
  const link = await followShortLink(work, c.req.param('token') ?? '');
  if (!link) return [];
  const { user, linked } = link;
  speak(c, user.language);
  const all = await Promise.all(
    linked.map(async ({ alert, path }): Promise<Followed> => {
      const job = alert.type === 'new_request' ? await readLinkedJob(work, user, alert.targetId) : undefined;
      return { alert, path, user, job };
    }),
  );
  const open = all.filter(({ job }) => typeof job === 'object');
  return open.length > 0 ? open : all.slice(0, 1);
}

/** A summary's own address only lists: a form posted to it could reach another job than the one it showed. */
function ownLink(c: PageContext, followed: Followed[]): Followed | undefined {
  return followed.find(({ path }) => path === c.req.param('token'));
}

async function describe(work: Work, c: PageContext, { typed, failure }: Attempt): Promise<Content> {
  const followed = await follow(work, c);
  const { language, t } = c.var;
  if (!followed[0]) return brokenLink(t, 404);
  const { alert, path, user, job } = followed[0];
  const open = followed.flatMap((one) => (typeof one.job === 'object' ? { ...one.job, path: one.path } : []));
  if (open.length > 0 && !ownLink(c, followed)) return summaryContent(open, language, work.now);
  if (!job) return wayIntoApp(alert, user.role, t);

  const intoApp = linkIntoApp(alert, user.role, t);
  if (job === 'application_accepted')
    return { ...wayIntoApp({ ...alert, kind: job }, user.role, t), status: 410 };
  if (typeof job === 'string')
    return {
      status: 410,
      title: t('alerts.page.ended'),
      paragraphs: [t(`refusals.${job}`)],
      action: intoApp,
    };
  if (job.application) return { ...appliedContent(job.application, language, work.now), action: intoApp };
  const diary = await diaryOf(work, job.profile);
  return {
    ...jobContent(job, path, language, work.now),
    ...failure,
    form: job.request.agreed
      ? confirmForm(job.request, diary, language, work.now)
      : applyForm(job.request, diary, typed, language, work.now),
    isFormApart: true,
    links: [intoApp],
  };
}

async function showJob(c: PageContext, attempt: Attempt = { typed: {} }): Promise<Response> {
  c.header('X-Robots-Tag', 'noindex');
  return show(c, await Work.look((work) => describe(work, c, attempt)));
}

function sendAnswer(
  { user, alert: { targetId: requestId } }: Followed,
  typed: Partial<Record<string, string>>,
): Promise<unknown> {
  const { proposedAt, estimate, message = '', agreedAt } = typed;
  const onlyIfFree = typed.onlyIfFree !== 'false';
  if ('decline' in typed) return answerAs(user, { requestId, answer: 'decline' });
  if (agreedAt) return answerAs(user, { requestId, answer: 'confirm', at: agreedAt, onlyIfFree });
  return applyAs(user, { requestId, proposedAt, estimate, message, onlyIfFree });
}

/** Whatever comes of it, the page then shows the job as it stands, so a second tap sees the first one's application. */
async function apply(c: PageContext): Promise<Response> {
  const [all, typed] = await Promise.all([Work.look((work) => follow(work, c)), postedIn(c)]);
  const followed = ownLink(c, all);
  if (typeof followed?.job !== 'object' || followed.job.application) return showJob(c);
  try {
    refuseOversized(typed);
    await sendAnswer(followed, typed);
  } catch (error) {
    return showJob(c, { typed, failure: explain(error, c.var.t) });
  }
  return showJob(c);
}

async function showPhoto(c: PageContext): Promise<Response> {
  const followed = ownLink(c, await Work.look((work) => follow(work, c)));
  if (typeof followed?.job !== 'object') return c.notFound();
  const key = followed.job.request.photoKeys[Number(c.req.param('index'))];
  const size = c.req.param('size') === 'full' ? 'full' : 'thumbnail';
  const jpeg = key && (await mediaKeeper.photoFor?.(followed.user, key, size));
  return jpeg ? c.body(new Uint8Array(jpeg), 200, { 'Content-Type': 'image/jpeg' }) : c.notFound();
}

/** Cloud Functions takes the function's name off the path. An operator's own proxy may not. */
function paths(path: string): string[] {
  return [path, `/${SHORT_LINK_PAGE}${path}`];
}

export const shortLinkPage = pageFunction(
  pageApp()
    .on('GET', paths('/:token'), (c) => showJob(c))
    .on('POST', paths('/:token'), apply)
    .on('GET', paths('/:token/:size/:index'), showPhoto),
);
