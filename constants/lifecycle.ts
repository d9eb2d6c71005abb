export const APPLICATION_STATUSES = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;

export const REJECTION_CAUSES = [
  'other_chosen',
  'request_cancelled',
  'request_expired',
  'request_unavailable',
  'removed',
] as const;

export const CANCEL_REASONS = [
  'by_household',
  'household_deleted',
  'installer_deleted',
  'removed',
  'replaced',
  'left_alone',
] as const;

export const HISTORY_EVENTS = [
  'posted',
  'edited',
  'amended',
  'readdressed',
  'turned_down',
  'applied',
  'revised',
  'withdrawn',
  'unlisted',
  'rejected',
  'accepted',
  'proposed',
  'agreed',
  'declined',
  'on_my_way',
  'done',
  'no_show',
  'called_off',
  'completed',
  'closed',
  'cancelled',
  'expired',
  'replaced',
  'reviewed',
] as const;

/** For one document. Past it, the oldest entries of the kinds that can repeat make room. */
export const MAX_HISTORY = 30;
