import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { originAtFix } from '@/domain/find/search';
import { locate } from '@/domain/places';
import { locateDeviceQuietly, type DeviceLocation, type LocationFailure } from '@/lib/device/location';
import type { ChosenLocation } from '@/types/place';
import type { Origin } from '@/types/search';
import { useRememberedOrigin } from './useKnownOrigin';

export type OriginState = {
  /** Undefined while the remembered one is read; null while there is none. */
  origin: Origin | null | undefined;
  /** Why the device gave no position. With `unavailable`, the origin may be its last one. */
  failure: LocationFailure | undefined;
  moveTo(location: ChosenLocation): void;
};

const DEVICE_POSITION = ['devicePosition'];
const POSITION_FRESH_MS = 5 * millisecondsInMinute;

/** Where Find measures from: the device, until the household chooses a place. */
export function useOrigin({ mayLocate = true } = {}): OriginState {
  const queryClient = useQueryClient();
  const [origin, remember] = useRememberedOrigin();
  const followsDevice = origin === null || origin?.source === 'device';
  const { data: device } = useQuery({
    queryKey: DEVICE_POSITION,
    queryFn: locateDeviceQuietly,
    enabled: followsDevice && mayLocate,
    networkMode: 'always',
    staleTime: POSITION_FRESH_MS,
  });
  const { point, failure } = (followsDevice && device) || {};

  useEffect(() => {
    const next = point && originAtFix(origin, point);
    if (next && next !== origin) remember(next);
  }, [point, origin, remember]);

  return {
    origin: failure && failure !== 'unavailable' ? null : origin,
    failure,
    moveTo: (location) => {
      if (location.source === 'device')
        queryClient.setQueryData<DeviceLocation>(DEVICE_POSITION, {
          point: { lat: location.lat, lng: location.lng },
        });
      remember({ ...location, ...locate(location), isConfirmed: true });
    },
  };
}
