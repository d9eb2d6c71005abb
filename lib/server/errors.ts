import type { FieldProblems, MessageValues } from '@/domain/input/problems';
import { i18n, isRefusalReason, type RefusalReason } from '@/locales';

type Details = { reason?: unknown; values?: MessageValues; fields?: FieldProblems };
type Failure = { code?: unknown; details?: Details | null };

/** A refusal made on the phone, worded like the server's. */
export class Refusal extends Error {
  readonly details: Details;

  constructor(reason: RefusalReason, values?: MessageValues) {
    super(reason);
    this.details = { reason, values };
  }
}

function codeOf(error: unknown): string {
  return String((error as Failure | null)?.code).replace(/^\w+\//, '');
}

function detailsOf(error: unknown): Details {
  return (error as Failure | null)?.details ?? {};
}

export function refusalOf(error: unknown): RefusalReason | undefined {
  const { reason } = detailsOf(error);
  return isRefusalReason(reason) ? reason : undefined;
}

export function fieldProblemsOf(error: unknown): FieldProblems {
  return detailsOf(error).fields ?? {};
}

export function isDenied(error: unknown): boolean {
  return codeOf(error) === 'permission-denied';
}

/** A call that never reaches the server fails as `internal`, and a search as `unknown`. */
export function isUnreachable(error: unknown): boolean {
  return ['internal', 'unknown', 'unavailable', 'network-request-failed'].includes(codeOf(error));
}

/** The one place where a failure becomes words. */
export function describeError(error: unknown): string {
  const reason = refusalOf(error);
  if (reason) return i18n.t(`refusals.${reason}`, detailsOf(error).values ?? {});
  if (isDenied(error)) return i18n.t('errors.denied');
  if (codeOf(error) === 'deadline-exceeded') return i18n.t('errors.timeout');
  return i18n.t(isUnreachable(error) ? 'errors.unreachable' : 'errors.unknown');
}
