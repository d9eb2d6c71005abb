import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wholeDays } from '@/domain/agenda/days';
import { visitSpan } from '@/domain/agenda/workload';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import type { AgendaEntry, EntryKind, Span } from '@/types/agenda';
import { instantAt } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

type AgendaActionsProps = { day: string; onAdd(entry: AgendaEntry): void; onTechnicians(): void };

/** What can be added to a day. An appointment starts at its first free time. */
export function AgendaActions({ day, onAdd, onTechnicians }: AgendaActionsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const diary = useDiary(null) ?? EMPTY_DIARY;
  const isCompany = useOwnProfile().data?.isCompany;
  const allDay = wholeDays(day, day);

  const add = (kind: EntryKind, span: Span): void =>
    onAdd({ ...span, id: randomUUID(), kind, title: '', address: '', phone: null, technicianId: null });
  const addAppointment = (): void => {
    const window = { windowStart: allDay.start, windowEnd: instantAt(day, '23:30') };
    const [start = instantAt(day, '09:00')] = suggestedTimes(window, diary, now);
    add('appointment', visitSpan(start));
  };

  return (
    <Column gap="xs">
      <Button
        small
        variant="tinted"
        icon="plus"
        label={t('agenda.appointment.add')}
        onPress={addAppointment}
      />
      <Row wrap centred>
        <Button
          variant="link"
          icon="coffee"
          label={t('agenda.time_off.add')}
          onPress={() => add('time_off', allDay)}
        />
        {isCompany && (
          <Button variant="link" icon="users" label={t('agenda.team.title')} onPress={onTechnicians} />
        )}
      </Row>
    </Column>
  );
}
