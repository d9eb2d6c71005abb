import { INSTALLERS_TO_CALL } from '@/constants/requests';
import type { Search } from '@/types/search';
import { matchingSearch } from '../requests/matching';

/** The nearest installers of a request's trade, whatever their own radius: a moderator may talk them into the trip. */
export function toPhoneSearch(...matched: Parameters<typeof matchingSearch>): Search {
  const matching = matchingSearch(...matched);
  return {
    ...matching,
    count: INSTALLERS_TO_CALL.count,
    accepts: (installer) => matching.accepts({ ...installer, radiusKm: Infinity }),
  };
}
