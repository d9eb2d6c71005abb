import { secondsInYear } from 'date-fns/constants';
import { onRequest } from 'firebase-functions/https';
import { object, string } from 'yup';
import { idField } from '@/domain/input/fields';
import { table } from '@/functions/src/platform/collections';
import { auth } from '@/functions/src/platform/auth';
import { logFailure } from '@/functions/src/platform/log';
import { RUNTIME } from '@/functions/src/platform/runtime';
import { isSessionOf } from '@/functions/src/platform/session';
import type { User } from '@/types/user';
import { photoFor } from './access';
import { PHOTO_SIZES } from './documents';

const QUERY = object({ key: idField(), size: string().required().oneOf(PHOTO_SIZES) }).strict();

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': `private, max-age=${secondsInYear}, immutable`,
  'X-Content-Type-Options': 'nosniff',
};

async function viewerOf(authorization = ''): Promise<User | undefined> {
  const token = await auth.verifyIdToken(authorization.replace(/^Bearer /, '')).catch(() => undefined);
  if (!token) return undefined;
  const user = (await table('users').doc(token.uid).get()).data();
  return user && isSessionOf(user, token) ? user : undefined;
}

export const photo = onRequest({ ...RUNTIME, cors: true }, async ({ headers, url }, response) => {
  // Express would make objects of names such as `key[toString]`.
  const query: unknown = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
  response.set('Cache-Control', 'no-store');
  try {
    const viewer = await viewerOf(headers.authorization);
    const jpeg = viewer && QUERY.isValidSync(query) && (await photoFor(viewer, query.key, query.size));
    if (jpeg) response.set(PHOTO_HEADERS).send(jpeg);
    else response.sendStatus(viewer ? 404 : 401);
  } catch (error) {
    logFailure('media-photo', error);
    response.sendStatus(503);
  }
});
