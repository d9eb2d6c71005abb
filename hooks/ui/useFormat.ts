import { useLanguage } from '@/lib/accounts/language';
import { formatterFor, type Formatter } from '@/domain/wording/format';
import { useNow } from './useNow';

export function useFormat(): Formatter {
  return formatterFor(useLanguage(), useNow());
}
