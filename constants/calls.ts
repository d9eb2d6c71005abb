import type { CallName } from '@/types/calls';

export const SHARED_FUNCTION = 'calls';

/** These share one deployed function, which the app's `readClock` wakes as it opens. A new call belongs here. */
export const SHARED_CALLS = [
  'addToRequest',
  'answerRequest',
  'cancelIdentifierChange',
  'changeAgenda',
  'changeHome',
  'changeIdentifier',
  'confirmIdentifierChange',
  'correctAddress',
  'findAccounts',
  'listJobs',
  'listNoShows',
  'lookAtRequest',
  'readClock',
  'readConversation',
  'readJobStatus',
  'readMarket',
  'recordPayment',
  'renewSession',
  'sendAuthorisation',
  'signOutElsewhere',
] as const satisfies CallName[];

/** Added to a call's address, it starts an instance and does nothing else. */
export const WAKE_SUFFIX = '/wake';
