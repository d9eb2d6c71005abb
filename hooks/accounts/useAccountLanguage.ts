import { doc } from 'firebase/firestore';
import { table } from '@/lib/server/collections';
import { writeNow } from '@/lib/server/documents';
import type { Language } from '@/types/user';
import { useAccount } from './useAccount';
import { useAction, type Action } from '../forms/useAction';

/** The app follows the user's document, and so do e-mails and SMS. */
export function useAccountLanguage(): Action<Language> {
  const { id } = useAccount();
  return useAction((language) =>
    writeNow((transaction) => transaction.update(doc(table('users'), id), { language })),
  );
}
