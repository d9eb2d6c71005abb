import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { clusterPins, type Pin, type Spot } from './mapGeometry';

export type DrawnSpot = Spot & { ids: string[]; label: string; isSelected: boolean };

/** What both maps draw at a zoom level. */
export function useSpots(pins: Pin[], zoom: number, selectedId: string | null | undefined): DrawnSpot[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      clusterPins(pins, zoom).map((spot) => {
        const ids = spot.pins.map((pin) => pin.id);
        const label = (ids.length === 1 && spot.pins[0]?.label) || t('places.cluster', { count: ids.length });
        return { ...spot, ids, label, isSelected: ids.some((id) => id === selectedId) };
      }),
    [pins, zoom, selectedId, t],
  );
}
