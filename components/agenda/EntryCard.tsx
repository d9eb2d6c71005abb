import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findTechnician } from '@/domain/agenda/changes';
import { daysOf, isWholeDays } from '@/domain/agenda/days';
import { obstacleIn, type Workload } from '@/domain/agenda/workload';
import { useSpanWords } from '@/hooks/agenda/useSpanWords';
import { useNow } from '@/hooks/ui/useNow';
import type { AgendaEntry } from '@/types/agenda';
import { wallClock } from '@/utils/romanianTime';
import { PlanCard } from './PlanCard';

type EntryCardProps = { entry: AgendaEntry; day: string | null; workload: Workload; onPress(): void };

/** An appointment or time off, as one of its days shows it. */
export function EntryCard({ entry, day, workload, onPress }: EntryCardProps): ReactElement {
  const { kind, title, address, phone, start, end } = entry;
  const { t } = useTranslation();
  const spanWords = useSpanWords();
  const isAhead = end > useNow();
  const isAppointment = kind === 'appointment';
  const [first, last] = daysOf(entry);
  const kindName = t(`agenda.${kind}.name`);
  return (
    <PlanCard
      time={first === day && !isWholeDays(entry) ? wallClock(start).time : null}
      title={title || kindName}
      details={[
        title !== '' && kindName,
        (!isAppointment || first !== last || isWholeDays(entry)) && spanWords(entry),
        address,
        findTechnician(workload.technicians, entry.technicianId)?.name,
      ]}
      clash={isAppointment && isAhead ? obstacleIn(workload, entry) : null}
      call={{ name: title, phone }}
      onPress={onPress}
    />
  );
}
