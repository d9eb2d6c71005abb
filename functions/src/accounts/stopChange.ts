import { recentlyAdded } from '@/domain/accounts/identifiers';
import type { Language, User } from '@/types/user';
import { pageApp, pageFunction, pageUrl, show, type PageContext } from '../pages/pageApp';
import { table } from '../platform/collections';
import { keyedHash } from '../platform/keyedHash';
import { Work } from '../platform/work';
import { endLinks, endSessions, removeRecentlyAdded } from './sessions';

export function stopHashOf(token: string): string {
  return keyedHash('stop change', token);
}

export function stopChangeUrl(token: string, language: Language): string {
  return pageUrl('stopChange', language, { token });
}

async function changingUser(work: Work, c: PageContext): Promise<User | undefined> {
  const hash = stopHashOf(c.req.query('token') ?? '');
  const holderOf = async (field: string): Promise<User | undefined> =>
    (await work.list(table('users').where(field, '==', hash).limit(1)))[0];
  const [changing, adding] = await Promise.all([
    holderOf('pendingChange.stopHash'),
    holderOf('added.stopHash'),
  ]);
  return changing ?? (adding && recentlyAdded(adding, work.now) ? adding : undefined);
}

function say(c: PageContext, what: 'ask' | 'stopped' | 'over'): Promise<Response> {
  const { t } = c.var;
  return show(c, {
    status: what === 'over' ? 404 : 200,
    title: t(`account.change.page.${what}.title`),
    paragraphs: [t(`account.change.page.${what}.text`)],
    form: what === 'ask' ? { submitLabel: t('account.change.page.stop'), destructive: true } : undefined,
  });
}

/** Whoever began an unwanted change is signed in, and may have just added an identifier of their own. */
async function takeBack(work: Work, user: User): Promise<void> {
  await removeRecentlyAdded(work, user);
  await endSessions(work, user, null);
}

export const stopChange = pageFunction(
  pageApp()
    // Mail scanners fetch every link, so only a POST changes anything.
    .get('*', async (c) => say(c, (await Work.look((work) => changingUser(work, c))) ? 'ask' : 'over'))
    .post('*', async (c) => {
      const stopped = await Work.run(async (work) => {
        const user = await changingUser(work, c);
        if (user) await takeBack(work, user);
        return user;
      });
      if (stopped) await endLinks(stopped.id);
      return say(c, stopped ? 'stopped' : 'over');
    }),
);
