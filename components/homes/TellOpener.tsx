import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/input/phones';
import { useWholeRequest } from '@/hooks/requests/useRequest';
import { useFormat } from '@/hooks/ui/useFormat';
import { useVisitWords } from '@/hooks/visits/useVisitWords';
import { shareText } from '@/lib/device/share';
import { showError } from '@/lib/ui/toast';
import type { Booking } from '@/types/application';
import { wallClock } from '@/utils/romanianTime';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

/** Passes on who is coming, and when, to whoever opens the door. */
export function TellOpener({ booking }: { booking: Booking }): ReactElement | null {
  const { installer, request, visit } = booking;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useWholeRequest(booking.requestId).data?.contact?.openerName;
  const { technician } = useVisitWords(booking);
  if (!name) return null;

  // In full, as "tomorrow" would be wrong by the time that the message is read.
  const clock = visit.at && wallClock(visit.at);
  const lines = [
    t('homes.opener.coming', { name: installer.name, job: request.title }),
    clock
      ? `${format.weekday(clock.weekday)}, ${format.date(clock.day)}, ${clock.time}`
      : t('homes.opener.noTime'),
    technician,
    installer.phone && formatPhone(installer.phone),
  ];
  return (
    <Card>
      <MenuRow
        icon="share-2"
        label={t('homes.opener.tell')}
        detail={t('homes.opener.line', { name })}
        onPress={() => shareText(compact(lines).join('\n')).catch(showError)}
      />
    </Card>
  );
}
