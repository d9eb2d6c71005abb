export const ENTRY_KINDS = ['appointment', 'time_off'] as const;

/** An agenda is one document, which the phone keeps whole. */
export const AGENDA_LIMITS = { entries: 300, technicians: 20, daysKept: 30, daysAhead: 365 };

export const AGENDA_TEXT = { title: 80, technicianName: { min: 2, max: 30 } };
