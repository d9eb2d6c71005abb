import type { ModerationTarget } from '@/types/moderation';
import type { Work } from '../../platform/work';
import { documentSubject } from './documents';
import { messageSubject } from './message';
import { accountSubject, profileSubject } from './people';
import { applicationSubject, requestSubject } from './requests';
import { replySubject, reviewSubject } from './reviews';
import type { Subject } from './subject';

const READERS = {
  account: accountSubject,
  profile: profileSubject,
  review: reviewSubject,
  reply: replySubject,
  request: requestSubject,
  application: applicationSubject,
  message: messageSubject,
  document: documentSubject,
};

export function readSubject(work: Work, { kind, id }: ModerationTarget): Promise<Subject | null> {
  return READERS[kind](work, id);
}
