import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlanned } from '@/domain/lifecycle/view';
import { useAgenda } from '@/hooks/agenda/useAgenda';
import { useShareVisit } from '@/hooks/agenda/useShareVisit';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { StepMenu, type StepControl } from '../visits/StepMenu';
import { AssignSheet } from './AssignSheet';

type HandOverMenuProps = { booking: Booking; contact: JobContact | null | undefined };

/** Who goes to a visit, and the way to tell them of it. */
export function HandOverMenu({ booking, contact }: HandOverMenuProps): ReactElement | null {
  const { technician } = booking.visit;
  const { t } = useTranslation();
  const hasTeam = Boolean(useAgenda()?.technicians.length);
  const share = useShareVisit();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!isPlanned(booking)) return null;

  const steps = compact<StepControl | false | null | undefined>([
    (hasTeam || technician) && {
      icon: technician ? 'user-check' : 'user-plus',
      label: technician ? t('agenda.technician.named', { name: technician.name }) : t('agenda.steps.assign'),
      onPress: (): void => setIsChoosing(true),
    },
    contact && {
      icon: 'share-2',
      label: t('agenda.share.action'),
      onPress: (): Promise<void> => share(booking, contact),
    },
  ]);
  return (
    <>
      <StepMenu testID="hand-over" steps={steps} />
      {isChoosing && <AssignSheet booking={booking} contact={contact} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
