import type { AgendaCalls } from './agenda';
import type { AlertCalls } from './alert';
import type { ApplicationCalls } from './application';
import type { ConversationCalls } from './conversation';
import type { HomeCalls } from './home';
import type { InstallerCalls } from './installer';
import type { JobCalls } from './job';
import type { MarketCalls } from './market';
import type { ModerationCalls } from './moderation';
import type { RequestCalls } from './request';
import type { ReviewCalls } from './review';
import type { AccountCalls } from './user';
import type { VisitCalls } from './visit';

/** Every server call. The app and the functions are both checked against it. */
type Calls = AccountCalls &
  AgendaCalls &
  AlertCalls &
  ApplicationCalls &
  ConversationCalls &
  HomeCalls &
  InstallerCalls &
  JobCalls &
  MarketCalls &
  ModerationCalls &
  RequestCalls &
  ReviewCalls &
  VisitCalls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Parameters<Calls[Name]>[0];
export type CallResult<Name extends CallName> = ReturnType<Calls[Name]>;
