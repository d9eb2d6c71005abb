import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { originAtFix } from '@/domain/find/search';
import { locate } from '@/domain/places';
import { locateDeviceQuietly, type LocationFailure } from '@/lib/device/location';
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

export const DEVICE_POSITION = queryOptions({
  queryKey: ['devicePosition'],
  queryFn: () => locateDeviceQuietly(),
  networkMode: 'always',
  staleTime: 5 * millisecondsInMinute,
});

export function isFromDevice(remembered: Origin | null | undefined): boolean {
  return remembered === null || remembered?.source === 'device';
}

/** Where Find measures from: the device, until the household chooses a place. */
export function useOrigin(): OriginState {
  const queryClient = useQueryClient();
  const [remembered, remember] = useRememberedOrigin();
  const followsDevice = isFromDevice(remembered);
  const { data: device } = useQuery({ ...DEVICE_POSITION, enabled: followsDevice });
  const { point, failure } = (followsDevice && device) || {};
  const origin = useMemo(() => (point ? originAtFix(remembered, point) : remembered), [point, remembered]);

  useEffect(() => {
    if (origin && origin !== remembered) remember(origin);
  }, [origin, remembered, remember]);

  return {
    origin: failure && failure !== 'unavailable' ? null : origin,
    failure,
    moveTo: (location) => {
      if (location.source === 'device')
        queryClient.setQueryData(DEVICE_POSITION.queryKey, {
          point: { lat: location.lat, lng: location.lng },
        });
      remember({ ...location, ...locate(location), isConfirmed: true });
    },
  };
}
