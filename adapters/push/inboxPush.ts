import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { pushAlert } from '@/domain/alerts/wording';
import { signedInUid, useSession } from '@/lib/accounts/session';
import { UNREAD_WATCHED, watchUnread } from '@/lib/alerts/inbox';
import type { PushGateway } from '@/lib/gateways/PushGateway';
import { serverNow } from '@/lib/server/clock';
import type { Alert } from '@/types/alert';

const TOKEN = 'inboxPush.token';

/** Given each state of the newest unread rows in turn, picks those that have just arrived, oldest first. */
function arrivalFinder(): (rows: Alert[]) => Alert[] {
  let before: Set<string> | undefined;
  // A full list hides older rows. They come into it as others are read, and are not news.
  let hiddenUpTo = new Date(0);
  return (rows) => {
    const arrived = rows.filter(({ id, createdAt }) => before && !before.has(id) && createdAt > hiddenUpTo);
    const oldestOfFullList = rows[UNREAD_WATCHED - 1]?.createdAt;
    if (oldestOfFullList && oldestOfFullList > hiddenUpTo) hiddenUpTo = oldestOfFullList;
    before = new Set(rows.map(({ id }) => id));
    return arrived.reverse();
  };
}

/** Push without a vendor: it shares the bell's listener, so it reaches the app only while that runs. */
export const pushGateway: PushGateway = {
  register: async () => {
    const token = (await AsyncStorage.getItem(TOKEN)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN, token);
    return token;
  },
  onReceive: (handler) => {
    const uid = signedInUid();
    if (!uid) throw new Error('Alerts need a signed-in account.');
    const arrivedAmong = arrivalFinder();
    return watchUnread(uid)(
      (rows) => {
        const { account } = useSession.getState();
        if (account?.id === uid)
          arrivedAmong(rows).forEach((row) => handler(pushAlert(row, account.language, serverNow())));
      },
      // The bell reports this listener's failures.
      () => undefined,
    );
  },
};
