import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import { clusterPins, type Pin, type Spot } from './mapGeometry';

export type DrawnSpot = Spot & {
  ids: string[];
  label: string;
  isSelected: boolean;
  fill: ColorName;
  /** What stands on the disc in place of a dot: a count, and the mark of an urgent job or of someone at work. */
  sign: string;
  /** In words, what the colour says. */
  note?: string;
};

export const WORKING_SIGN = '✓';

/** What both maps draw at a zoom level. */
export function useSpots(pins: Pin[], zoom: number, selectedId: string | null | undefined): DrawnSpot[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      clusterPins(pins, zoom).map((spot) => {
        const ids = spot.pins.map((pin) => pin.id);
        const label = (ids.length === 1 && spot.pins[0]?.label) || t('places.cluster', { count: ids.length });
        const isSelected = ids.some((id) => id === selectedId);
        const isUrgent = spot.pins.some((pin) => pin.urgent);
        const isWorking = spot.pins.some((pin) => pin.working);
        const [calm, alone] = isWorking ? (['working', WORKING_SIGN] as const) : (['primary', ''] as const);
        const usual = isUrgent ? 'danger' : calm;
        const sign = `${ids.length > 1 ? ids.length : alone}${isUrgent ? '!' : ''}`;
        const note = isWorking ? t('availability.workingNow') : undefined;
        return { ...spot, ids, label, isSelected, sign, note, fill: isSelected ? 'accent' : usual };
      }),
    [pins, zoom, selectedId, t],
  );
}
