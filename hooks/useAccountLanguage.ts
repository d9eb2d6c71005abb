import { doc } from 'firebase/firestore';
import { table } from '@/lib/collections';
import { writeNow } from '@/lib/documents';
import type { Language } from '@/types/user';
import { useAccount } from './useAccount';
import { useAction, type Action } from './useAction';

/** The app follows the user's document, and so do e-mails and SMS. */
export function useAccountLanguage(): Action<Language> {
  const { id } = useAccount();
  return useAction((language) =>
    writeNow((transaction) => transaction.update(doc(table('users'), id), { language })),
  );
}
