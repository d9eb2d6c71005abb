import { pick } from 'es-toolkit';
import type { JobContact } from '@/types/job';
import { contactRef } from '../server/collections';
import { watchDocument, type Watch } from '../server/documents';
import { isDenied } from '../server/errors';

/** By request id. Null where the household no longer shares it. */
export type JobContacts = Record<string, JobContact | null>;

/** The rules end the listener when access ends, which here is an answer and not a failure. */
export function watchContact(requestId: string): Watch<JobContact | null> {
  return (onData, onError) =>
    watchDocument(contactRef(requestId))(
      (found) =>
        onData(
          found && pick(found, ['address', 'phone', 'openerName', 'lat', 'lng', 'original', 'originalNotes']),
        ),
      (error) => (isDenied(error) ? onData(null) : onError(error)),
    );
}

/** Answers once all of them have, and on every change after that. */
export function watchContacts(requestIds: string[]): Watch<JobContacts> {
  return (onData, onError) => {
    const answers = new Map<string, JobContact | null>();
    const passOnIfWhole = (): void => {
      if (answers.size === requestIds.length) onData(Object.fromEntries(answers));
    };
    const stops = requestIds.map((id) =>
      watchContact(id)((contact) => {
        answers.set(id, contact);
        passOnIfWhole();
      }, onError),
    );
    passOnIfWhole();
    return () => stops.forEach((stop) => stop());
  };
}
