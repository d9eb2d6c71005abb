import { approximatePoint } from '@/domain/places/distance';
import { maskContacts } from '@/domain/input/masking';
import { locate } from '@/domain/places';
import type { CheckedRequest } from '@/domain/requests/schema';
import type { Located } from '@/types/place';
import type { RequestContact, ServiceRequest, TimeWindow } from '@/types/request';

type PublicContent = Located &
  TimeWindow &
  Pick<ServiceRequest, 'category' | 'title' | 'description' | 'photoKeys' | 'targetInstallerId'>;

/** What every installer may read of the form. */
export function publicContent(input: CheckedRequest): PublicContent {
  return {
    ...locate({ placeId: input.placeId, ...approximatePoint(input) }),
    category: input.category,
    title: maskContacts(input.title),
    description: maskContacts(input.description),
    photoKeys: input.photoKeys,
    windowStart: new Date(input.windowStart),
    windowEnd: new Date(input.windowEnd),
    targetInstallerId: input.targetInstallerId,
  };
}

/** What only the accepted installer may read of it. */
export function privateContent({
  address,
  lat,
  lng,
}: CheckedRequest): Pick<RequestContact, 'address' | 'lat' | 'lng'> {
  return { address, lat, lng };
}
