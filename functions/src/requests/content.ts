import { maskContacts } from '@/domain/input/masking';
import { locate } from '@/domain/places';
import { approximatePoint } from '@/domain/places/distance';
import type { CheckedRequest } from '@/domain/requests/schema';
import { knownChoice } from '@/domain/services/choice';
import type { RequestContact, RequestContent } from '@/types/request';

type Doorstep = Pick<RequestContact, 'address' | 'lat' | 'lng'>;

export function publicContent(input: CheckedRequest): RequestContent {
  return {
    ...locate({ placeId: input.placeId, ...approximatePoint(input) }),
    ...knownChoice(input),
    category: input.category,
    title: maskContacts(input.title),
    description: maskContacts(input.description),
    photoKeys: input.photoKeys,
    windowStart: new Date(input.windowStart),
    windowEnd: new Date(input.windowEnd),
    targetInstallerId: input.targetInstallerId,
    urgent: input.urgent ?? false,
  };
}

/** What only the accepted installer may read of it. */
export function privateContent({ address, lat, lng }: Doorstep): Doorstep {
  return { address, lat, lng };
}
