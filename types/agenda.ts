import type { ENTRY_KINDS } from '@/constants/agenda';

/** A name in a company's agenda. They have no account. */
export type Technician = { id: string; name: string };

/** The end is excluded. */
export type Span = { start: Date; end: Date };

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Work that did not come through the app, or time off. */
export type AgendaEntry = Span & {
  id: string;
  kind: EntryKind;
  title: string;
  address: string;
  phone: string | null;
  /** With none, an appointment needs any one technician, and time off is everyone's. */
  technicianId: string | null;
};

/** What an installer keeps beside their visits. */
export type Agenda = { installerId: string; technicians: Technician[]; entries: AgendaEntry[] };

export type EntryInput = Omit<AgendaEntry, keyof Span> & Record<keyof Span, string>;

export type Assignment = {
  requestId: string;
  technicianId: string | null;
  /** Refuses a technician who is busy then. The app sets it unless it has shown that. */
  onlyIfFree?: boolean;
};

export type AgendaChange =
  | ({ action: 'save_entry' } & EntryInput)
  | ({ action: 'save_technician' } & Technician)
  | { action: 'remove_entry' | 'remove_technician'; id: string }
  | ({ action: 'assign_visit' } & Assignment);

export type AgendaCalls = {
  changeAgenda(input: AgendaChange): void;
};
