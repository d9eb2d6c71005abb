export const agenda = {};

export const agendaRefusals = {};
