import type { RequestContact, ServiceRequest } from '@/types/request';
import { shortName } from '../accounts/names';
import { holdsContacts } from './masking';

/** What only the accepted installer may read of a household's words. Null when nothing in them is masked. */
export function originalWords(
  { title, description }: Pick<ServiceRequest, 'title' | 'description'>,
  displayName: string,
): NonNullable<RequestContact['original']> | null {
  if (![title, description, displayName].some(holdsContacts)) return null;
  return {
    title,
    description,
    householdName: holdsContacts(displayName) ? displayName : shortName(displayName),
  };
}
