import type { TFunction } from 'i18next';
import { en } from '@/locales/en';
import { ro } from '@/locales/ro';

type Wording = keyof typeof ro.moderation.decision.wordings;

/** A moderator's ready-made sentences are in the moderator's language. What they wrote themselves stays as it is. */
export function reasonForReader(reason: string, t: TFunction): string {
  return [ro, en]
    .flatMap(({ moderation }) => Object.entries(moderation.decision.wordings))
    .reduce(
      (read, [name, { text }]) =>
        read.replace(text, t(`moderation.decision.wordings.${name as Wording}.text`)),
      reason,
    );
}
