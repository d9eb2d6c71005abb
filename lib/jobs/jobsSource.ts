import { millisecondsInMinute } from 'date-fns/constants';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { decoderOf } from '@/domain/storage/decode';
import type { CallInput } from '@/types/calls';
import type { ServiceRequest } from '@/types/request';
import { fromJson } from '@/utils/storedDates';
import { useSession } from '../accounts/session';
import { callServer } from '../server/callServer';
import { table } from '../server/collections';
import { watchList, type Watch } from '../server/documents';
import { isDenied } from '../server/errors';
import type { ListSource, Page } from '../storage/followList';
const ASK_AGAIN_MS = 2 * millisecondsInMinute;

type Question = CallInput<'listJobs'>;

async function ask(question: Question): Promise<Page<'requests'>> {
  const { json, nextAfterId } = await callServer('listJobs', question);
  return {
    found: fromJson<ServiceRequest[]>(json).map((job) => ({
      id: job.id,
      document: decoderOf('requests')(job),
    })),
    readNext: nextAfterId ? () => ask({ ...question, afterId: nextAfterId }) : null,
  };
}

/** Asks at once, with each new alert, and now and then. */
function watchByCall(userId: string, question: Question): Watch<Page<'requests'>> {
  return (onData, onError) => {
    let latest: object | null = null;
    const refresh = (): void => {
      const asked = ask(question);
      latest = asked;
      asked.then(
        (page) => latest === asked && onData(page),
        (error: Error) => latest === asked && onError(error),
      );
    };
    const newestAlert = query(
      table('notifications'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(1),
    );
    const stop = watchList(newestAlert)(refresh, onError);
    const timer = setInterval(refresh, ASK_AGAIN_MS);
    return () => {
      latest = null;
      stop();
      clearInterval(timer);
    };
  };
}

/** The rules refuse every list of requests to an installer whom a household has blocked. The server then filters it. */
export function jobsSource(
  live: ListSource<'requests'>,
  userId: string,
  question: Question,
): ListSource<'requests'> {
  const watchHead: Watch<Page<'requests'>> = (onData, onError) => {
    let stop: (() => void) | undefined;
    const follow = (isShutOut: boolean | undefined): void => {
      stop?.();
      // The refusal can arrive before the account says why.
      stop = isShutOut
        ? watchByCall(userId, question)(onData, onError)
        : live.watchHead(onData, (error) => (isDenied(error) ? follow(true) : onError(error)));
    };
    follow(useSession.getState().account?.isShutOut);
    const stopWatchingAccount = useSession.subscribe(({ account }, before) => {
      if (account && account.isShutOut !== before.account?.isShutOut) follow(account.isShutOut);
    });
    return () => {
      stopWatchingAccount();
      stop?.();
    };
  };
  return { ...live, watchHead };
}
