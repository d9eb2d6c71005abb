import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { isInactiveOn, isWorkingAt, nextOpening } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { InactiveRange, InstallerProfile } from '@/types/installer';

type AvailabilityPillsProps = {
  installer: InactiveRange &
    Pick<InstallerProfile, 'schedule' | 'takesEmergencies' | 'worksOnHolidays' | 'radiusKm'>;
  distanceKm?: number;
};

/** The answer to "who can come now?". It goes in a wrapping row. */
export function AvailabilityPills({ installer, distanceKm }: AvailabilityPillsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = wallClock(useNow());
  if (installer.inactiveUntil && isInactiveOn(installer, clock.day)) {
    return (
      <Pill
        tone="warning"
        label={t('availability.inactive', { date: format.date(installer.inactiveUntil) })}
      />
    );
  }

  const opening = nextOpening(installer.schedule, clock, installer.worksOnHolidays);
  const opens = opening && wallClock(opening);
  return (
    <>
      {isWorkingAt(installer.schedule, clock, installer.worksOnHolidays) ? (
        <Pill tone="success" label={t('availability.workingNow')} />
      ) : (
        opens && (
          <Pill
            tone="warning"
            label={t('availability.opens', { day: format.day(opens.day), time: opens.time })}
          />
        )
      )}
      {installer.takesEmergencies && <Pill tone="late" label={t('availability.emergenciesShort')} />}
      {distanceKm !== undefined && distanceKm <= installer.radiusKm && (
        <Pill tone="info" label={t('availability.coversYou')} />
      )}
    </>
  );
}
