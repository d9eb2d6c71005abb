import { write } from 'firebase-functions/logger';

/** Logs what failed and where in the code, and never the error's message, which can quote personal data. */
export function logFailure(event: string, error: unknown): void {
  const { name, code, stack } = (error ?? {}) as Partial<Error> & { code?: unknown };
  const frames = stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  write({ severity: 'ERROR', message: `${event} failed`, event, errorName: name, errorCode: code, frames });
}

/** Takes only numbers, so that nothing personal can be logged. */
export function logCounts(event: string, counts: Record<string, number>): void {
  write({ severity: 'INFO', message: event, event, ...counts });
}
