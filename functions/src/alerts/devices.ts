import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { MAX_DEVICES } from '@/constants/alerts';
import type { DeviceToken } from '@/types/alert';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';

/** Named after the token alone, so that registering it takes it from its last owner. */
export function deviceRef(token: string): DocumentReference<DeviceToken> {
  return table('deviceTokens').doc(idOf('device', token));
}

export function devicesOf(userId: string): Query<DeviceToken> {
  return table('deviceTokens').where('userId', '==', userId).limit(MAX_DEVICES);
}
