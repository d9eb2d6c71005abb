import { partition, sortBy } from 'es-toolkit';
import { AGENDA_LIMITS } from '@/constants/agenda';
import type { RefusalReason } from '@/locales';
import type { Agenda, AgendaChange, AgendaEntry, EntryInput, Technician } from '@/types/agenda';
import type { InstallerProfile } from '@/types/installer';
import { isMoreDaysAfter } from '@/utils/romanianTime';
import { withoutDiacritics } from '@/utils/text';

type Owner = Pick<InstallerProfile, 'isCompany'> | null | undefined;

export function emptyAgenda(installerId: string): Agenda {
  return { installerId, technicians: [], entries: [] };
}

export function isTooOld({ end }: Pick<AgendaEntry, 'end'>, now: Date): boolean {
  return isMoreDaysAfter(now, AGENDA_LIMITS.daysKept, end);
}

export function findTechnician(technicians: Technician[], id: string | null | undefined): Technician | null {
  return technicians.find((technician) => technician.id === id) ?? null;
}

/** Someone must still keep the others' appointments. Their time off goes, or it would become everyone's. */
function withOnly(technicians: Technician[], agenda: Agenda): Agenda {
  const entries = agenda.entries.flatMap((entry) => {
    if (!entry.technicianId || findTechnician(technicians, entry.technicianId)) return entry;
    return entry.kind === 'time_off' ? [] : { ...entry, technicianId: null };
  });
  return { ...agenda, technicians, entries };
}

/** Whoever stops being a company works alone. The names stay stored, so a slip in the editor loses nothing. */
export function agendaInForce(agenda: Agenda, owner: Owner): Agenda {
  return owner?.isCompany ? agenda : withOnly([], agenda);
}

function saved<Row extends { id: string }>(rows: Row[], row: Row): Row[] {
  const isNew = !rows.some(({ id }) => id === row.id);
  return isNew ? [...rows, row] : rows.map((other) => (other.id === row.id ? row : other));
}

function withEntry(agenda: Agenda, input: EntryInput, owner: Owner): Agenda | RefusalReason {
  const { id, kind, title, address, phone, technicianId } = input;
  if (technicianId && !findTechnician(agendaInForce(agenda, owner).technicians, technicianId))
    return 'technician_unknown';
  const span = { start: new Date(input.start), end: new Date(input.end) };
  const customer = kind === 'appointment' ? { address, phone } : { address: '', phone: null };
  return {
    ...agenda,
    entries: saved(agenda.entries, { id, kind, title, technicianId, ...span, ...customer }),
  };
}

function withTechnician(agenda: Agenda, { id, name }: Technician, owner: Owner): Agenda | RefusalReason {
  const plain = (text: string): string => withoutDiacritics(text).toLowerCase();
  const others = agenda.technicians.filter((other) => other.id !== id);
  if (!owner?.isCompany) return 'technicians_need_company';
  if (others.some((other) => plain(other.name) === plain(name))) return 'technician_name_taken';
  if (others.length >= AGENDA_LIMITS.technicians) return 'too_many_technicians';
  return { ...agenda, technicians: saved(agenda.technicians, { id, name }) };
}

function applied(agenda: Agenda, change: AgendaChange, owner: Owner): Agenda | RefusalReason {
  switch (change.action) {
    case 'save_entry':
      return withEntry(agenda, change, owner);
    case 'remove_entry':
      return { ...agenda, entries: agenda.entries.filter(({ id }) => id !== change.id) };
    case 'save_technician':
      return withTechnician(agenda, change, owner);
    case 'remove_technician':
      return withOnly(
        agenda.technicians.filter(({ id }) => id !== change.id),
        agenda,
      );
    case 'assign_visit':
      return agenda;
  }
}

/** Every change also drops old entries. In a full agenda, those that ended first make room. */
export function changedAgenda(
  agenda: Agenda,
  change: AgendaChange,
  owner: Owner,
  now: Date,
): Agenda | RefusalReason {
  const changed = applied(agenda, change, owner);
  if (typeof changed === 'string') return changed;
  const savedId = change.action === 'save_entry' && change.id;
  const [needed, past] = partition(changed.entries, ({ id, end }) => end > now || id === savedId);
  const room = AGENDA_LIMITS.entries - needed.length;
  if (room < 0) return 'agenda_full';
  const recent = sortBy(
    past.filter((entry) => !isTooOld(entry, now)),
    ['end'],
  ).reverse();
  return { ...changed, entries: sortBy([...recent.slice(0, room), ...needed], ['start', 'id']) };
}
