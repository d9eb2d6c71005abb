import { smsGateway } from '@gateway/sms';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import { identifierKind } from '@/domain/accounts/identifiers';
import { problem } from '@/domain/input/problems';
import { withoutDiacritics } from '@/utils/text';
import { withinTime } from '@/utils/timeout';
import type { Email } from '../email/frame';
import { sendBySmtp } from '../email/sendBySmtp';
import { isUnanswered } from '../gateways/unanswered';
import { logFailure } from '../platform/log';
import { invalidInput, refusal } from '../platform/refusal';
import { settings } from '../platform/settings';
import { identifierRef } from './identifiers';
import { spendSmsQuota } from './quotas';

/** Rejects only when the message surely did not go. `if_known`: it went only if the number has an account. */
type Send = (message: { email: Email; sms: string }) => Promise<'sent' | 'unanswered' | 'if_known'>;

async function handOver(sending: Promise<void>): ReturnType<Send> {
  try {
    await withinTime(sending, GATEWAY_TIMEOUT_MS);
    return 'sent';
  } catch (error) {
    logFailure('sendCode', error);
    if (isUnanswered(error)) return 'unanswered';
    throw refusal('unavailable', 'code_not_sent');
  }
}

/** How a code or a warning reaches this identifier. Refuses a number that this deployment does not text. */
export function channelTo(identifier: string, caller: string): Send {
  if (identifierKind(identifier) === 'email') return ({ email }) => handOver(sendBySmtp(identifier, email));

  const gateway = smsGateway;
  if (!gateway) throw invalidInput({ identifier: problem('account.problems.emailOnly') });
  const prefixes = settings().SMS_PREFIXES.split(',');
  if (!prefixes.some((prefix) => identifier.startsWith(prefix)))
    throw invalidInput({ identifier: problem('account.problems.noSmsThere') });

  return async ({ sms }) => {
    const { refund, isReserve } = await spendSmsQuota(
      caller,
      async () => (await identifierRef(identifier).get()).exists,
    );
    if (!refund) return 'if_known';
    // One diacritic would cut an SMS part from 160 characters to 70.
    const outcome = await handOver(gateway.send(identifier, withoutDiacritics(sms))).catch(
      async (error: unknown) => {
        await refund();
        throw error;
      },
    );
    return isReserve ? 'if_known' : outcome;
  };
}
