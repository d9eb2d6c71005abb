import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isVisit, LOOSE_PAGES, openingPage, rowsOn, type Page, type PlanRow } from '@/domain/agenda/days';
import { isShared } from '@/domain/lifecycle/state';
import { isVisitAhead } from '@/domain/lifecycle/view';
import { useAgenda } from '@/hooks/agenda/useAgenda';
import { useSavedContacts } from '@/hooks/jobs/useJobContacts';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkload } from '@/hooks/visits/useDiary';
import { usePlannedVisits } from '@/hooks/visits/useOpenVisits';
import type { AgendaEntry } from '@/types/agenda';
import type { Booking } from '@/types/application';
import type { JobContact } from '@/types/job';
import { wallClock } from '@/utils/romanianTime';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { List } from '../ui/lists/List';
import { AgendaActions } from './AgendaActions';
import { AgendaVisit } from './AgendaVisit';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';
import { StepSheet, type SheetStep } from './StepSheet';
import { TechniciansSheet } from './TechniciansSheet';
import { WeekStrip } from './WeekStrip';

/** Held here and not by a row, which can leave its page while the sheet is open. */
type OpenSheet = { entry?: AgendaEntry; visit?: { id: string; step: SheetStep }; technicians?: true };

/** An installer's week, and one day of it. */
export function AgendaView({ title }: { title: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const visits = usePlannedVisits();
  const workload = useWorkload();
  const [contacts] = useSavedContacts();
  const [chosen, choose] = useState<Page | null>(null);
  const [sheet, open] = useState<OpenSheet>({});
  const close = (): void => open({});

  const plans = { visits: visits.data ?? [], entries: workload.entries };
  const page =
    chosen && ('day' in chosen || rowsOn(chosen, plans, now).length > 0) ? chosen : openingPage(plans, now);
  const day = 'day' in page ? page.day : null;
  const rows = rowsOn(page, plans, now);
  // Until the appointments have come, nothing says that a day is free.
  const isKnown = useAgenda() !== undefined || rows.length > 0;
  const next = rows.filter(isVisit).find((booking) => isVisitAhead(booking, now)) ?? rows.find(isVisit);
  const stepping = plans.visits.find(({ id }) => id === sheet.visit?.id);
  const contactOf = (booking: Booking): JobContact | null | undefined =>
    isShared(booking, now) ? contacts?.[booking.requestId] : null;

  const looseEnds = LOOSE_PAGES.flatMap((loose) => {
    const { length } = rowsOn({ loose }, plans, now);
    if (length === 0) return [];
    return (
      <Chip
        key={loose}
        icon={loose === 'overdue' ? 'alert-circle' : 'clock'}
        label={`${t(`agenda.loose.${loose}.chip`)} (${length})`}
        selected={'loose' in page && page.loose === loose}
        onPress={() =>
          choose('loose' in page && page.loose === loose ? { day: wallClock(now).day } : { loose })
        }
      />
    );
  });
  const header = (
    <Column gap="sm">
      {title}
      {looseEnds.length > 0 && <Row wrap>{looseEnds}</Row>}
      <WeekStrip
        title={'day' in page ? format.day(page.day) : t(`agenda.loose.${page.loose}.title`)}
        chosen={day}
        plans={plans}
        onChoose={(other) => choose({ day: other })}
      />
    </Column>
  );
  const renderRow = (row: PlanRow): ReactElement =>
    isVisit(row) ? (
      <AgendaVisit
        booking={row}
        contact={contactOf(row)}
        workload={workload}
        isNext={row === next}
        withDay={day === null}
        onStep={(step) => open({ visit: { id: row.id, step } })}
      />
    ) : (
      <EntryCard entry={row} day={day} workload={workload} onPress={() => open({ entry: row })} />
    );

  return (
    <>
      <List<PlanRow>
        source={{ ...visits, data: visits.data && isKnown ? rows : undefined }}
        header={header}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={{ icon: 'calendar', title: t('agenda.empty.title'), message: t('agenda.empty.message') }}
        footer={
          <AgendaActions
            day={day ?? wallClock(now).day}
            onAdd={(entry) => open({ entry })}
            onTechnicians={() => open({ technicians: true })}
          />
        }
      />
      {sheet.entry && (
        <EntrySheet
          entry={sheet.entry}
          onClose={close}
          onSaved={(start) => choose({ day: wallClock(start).day })}
        />
      )}
      {sheet.visit && stepping && (
        <StepSheet step={sheet.visit.step} booking={stepping} contact={contactOf(stepping)} onClose={close} />
      )}
      {sheet.technicians && <TechniciansSheet technicians={workload.technicians} onClose={close} />}
    </>
  );
}
