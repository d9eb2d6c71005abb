import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { isInactiveOn } from '@/domain/profiles/availability';
import { availabilityBadges, type Availability } from '@/domain/profiles/words';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';

type AvailabilityPillsProps = {
  installer: Availability & Pick<InstallerProfile, 'radiusKm'>;
  distanceKm?: number;
};

/** The answer to "who can come now?". It goes in a wrapping row. */
export function AvailabilityPills({ installer, distanceKm }: AvailabilityPillsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = wallClock(useNow());
  const isInReach = distanceKm !== undefined && distanceKm <= installer.radiusKm;
  return (
    <>
      {availabilityBadges(installer, clock, t, format).map((badge) => (
        <Pill key={badge.tone} {...badge} />
      ))}
      {isInReach && !isInactiveOn(installer, clock.day) && (
        <Pill tone="info" label={t('availability.coversYou')} />
      )}
    </>
  );
}
