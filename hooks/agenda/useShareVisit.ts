import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/input/phones';
import { isAnyLocalityCentre, withLocality } from '@/domain/places/address';
import { coordinatesOf } from '@/lib/device/mapApp';
import { shareText } from '@/lib/device/share';
import { showError } from '@/lib/ui/toast';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { wallClock } from '@/utils/romanianTime';
import { usePriceLine } from '../applications/useEstimateText';
import { useFormat } from '../ui/useFormat';

/** Hands the share sheet what someone needs to go in the installer's place. */
export function useShareVisit(): (booking: Booking, contact: JobContact) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const priceLine = usePriceLine();
  return (booking, contact) => {
    const { request, visit } = booking;
    const at = visit.at && wallClock(visit.at);
    const lines = [
      request.title,
      // Never "tomorrow": the message may be read on another day.
      at
        ? `${format.weekday(at.weekday)}, ${format.date(at.day)}, ${at.time}`
        : t('visits.phases.unscheduled.headline'),
      withLocality(contact.address, request.city),
      !isAnyLocalityCentre(contact) && t('agenda.share.point', { point: coordinatesOf(contact) }),
      t('agenda.share.contact', {
        name: contact.openerName ?? request.householdName,
        phone: formatPhone(contact.phone),
      }),
      priceLine(booking),
      visit.technician && t('agenda.technician.named', { name: visit.technician.name }),
    ];
    return shareText(compact(lines).join('\n')).catch(showError);
  };
}
