/** What an installer keeps beside their visits. */
export type Agenda = { installerId: string };

export type AgendaChange = { action: 'remove_entry'; id: string };

export type AgendaCalls = {
  changeAgenda(input: AgendaChange): void;
};
