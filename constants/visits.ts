export const VISIT_STAGES = [
  'planned',
  'done',
  'out_of_touch',
  'called_off',
  'no_show',
  'completed',
  'lapsed',
  'cancelled',
] as const;

export const VISIT_ACTIONS = ['propose', 'confirm', 'decline', 'on_my_way', 'done', 'no_show'] as const;

/** A usual visit, with the drive to the next. */
export const VISIT_HOURS = 2;

/** How far ahead the two sides may move a visit. */
export const MAX_DAYS_TO_VISIT = 60;

export const TRAVEL_MINUTES = { min: 1, max: 240, usual: [10, 20, 30, 45, 60, 90] };

/** The evening is in Romanian time. */
export const VISIT_REMINDERS = { eveningBefore: '18:00', hoursAhead: 2 };

/** When an assigned request closes by itself. A warning that went out late still gives `leastNotice`. */
export const CLOSING_DAYS = { afterDone: 7, afterVisit: 14, warning: 2, leastNotice: 1 };
