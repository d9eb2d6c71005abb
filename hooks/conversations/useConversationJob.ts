import { where } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { whole } from '@/lib/server/listSources';
import type { Application } from '@/types/application';
import type { ConversationKey } from '@/types/conversation';
import { useAccount } from '../accounts/useAccount';
import { useList, useRecord } from '../storage/useList';
import { useRecords } from '../storage/useRecords';

/** The other side's name and picture. */
export function useCounterpart({ requestId, installerId }: ConversationKey): {
  name: string;
  photoKey?: string | null;
} {
  const { t } = useTranslation();
  const isHousehold = useAccount().role === 'household';
  const row = useRecord('installers', isHousehold ? installerId : null).data?.row;
  const request = useRecord('requests', isHousehold ? null : requestId).data;
  return isHousehold
    ? (row ?? { name: t('conversations.sides.installer') })
    : { name: request?.householdName || t('conversations.sides.household') };
}

/** Null when the installer has not applied. */
export function useConversationApplication({
  requestId,
  installerId,
}: ConversationKey): Application | null | undefined {
  const { id, role } = useAccount();
  // A query, because the rules deny reading a document that does not exist.
  const source = whole('applications', () => [
    ...(role === 'household' ? [where('householdId', '==', id)] : []),
    where('installerId', '==', installerId),
    where('requestId', '==', requestId),
  ]);
  const list = useList({ key: ['applicationOf', requestId, installerId], source, keep: 'saved' });
  const known = Object.values(useRecords('applications')).find(
    (one) => one?.requestId === requestId && one.installerId === installerId,
  );
  return known ?? (list.data && null);
}
