import { pushGateway } from '@gateway/push';
import { doc } from 'firebase/firestore';
import { Platform } from 'react-native';
import { withinTime } from '@/utils/timeout';
import { accountStorage } from '../storage/accountStorage';
import { callServer } from '../server/callServer';
import { table } from '../server/collections';
import { isOnline } from '../server/connection';
import { writeNow } from '../server/documents';
import { onAccountLeft, signedInUid } from '../accounts/session';
import { bestEffort } from './bestEffort';
import { tray } from './tray';

const DEVICE_ID = 'deviceId';
const SIGN_OUT_WAIT_MS = 8000;

let registering = Promise.resolve();

onAccountLeft(() => bestEffort(tray.dismissAll()));

async function storeToken(uid: string): Promise<void> {
  const platform = Platform.OS;
  if (!pushGateway || (platform !== 'ios' && platform !== 'android')) return;
  const { deviceId } = await callServer('registerDevice', { token: await pushGateway.register(), platform });
  await accountStorage(uid).setItem(DEVICE_ID, deviceId);
}

async function removeToken(uid: string): Promise<void> {
  // A registration still on its way would put the token back.
  await registering;
  const deviceId = await accountStorage(uid).getItem(DEVICE_ID);
  if (deviceId) await writeNow((transaction) => transaction.delete(doc(table('deviceTokens'), deviceId)));
}

/** Makes this account the one owner of the phone's push token. */
export function registerDevice(uid: string): void {
  registering = registering.then(() => bestEffort(storeToken(uid)));
}

/** Call it just before signing out. It never rejects, so a weak signal cannot keep anyone signed in. */
export async function unregisterDevice(): Promise<void> {
  const uid = signedInUid();
  if (uid && isOnline()) await bestEffort(withinTime(removeToken(uid), SIGN_OUT_WAIT_MS));
}
