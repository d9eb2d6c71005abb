import { smsGateway } from '@gateway/sms';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import { CODE } from '@/constants/signIn';
import { identifierKind } from '@/domain/accounts/identifiers';
import { problem } from '@/domain/input/problems';
import { withoutDiacritics } from '@/utils/text';
import { translatorFor } from '@/locales';
import type { Language } from '@/types/user';
import { withinTime } from '@/utils/timeout';
import { sendBySmtp } from '../email/sendBySmtp';
import { signInCodeEmail } from '../email/templates/signInCode';
import { isUnanswered } from '../gateways/unanswered';
import { logFailure } from '../platform/log';
import { invalidInput, refusal } from '../platform/refusal';
import { settings } from '../platform/settings';
import { spendSmsQuota } from './quotas';

/** Rejects only when the code surely did not go. */
type CodeChannel = (code: string) => Promise<'sent' | 'unanswered'>;

async function handOver(sending: Promise<void>): ReturnType<CodeChannel> {
  try {
    await withinTime(sending, GATEWAY_TIMEOUT_MS);
    return 'sent';
  } catch (error) {
    logFailure('sendCode', error);
    if (isUnanswered(error)) return 'unanswered';
    throw refusal('unavailable', 'code_not_sent');
  }
}

/** How a code reaches this identifier. Refuses a number that this deployment does not text. */
export function codeChannel(identifier: string, language: Language): CodeChannel {
  if (identifierKind(identifier) === 'email')
    return (code) => handOver(sendBySmtp(identifier, signInCodeEmail(code, language)));

  const gateway = smsGateway;
  if (!gateway) throw invalidInput({ identifier: problem('account.problems.emailOnly') });
  const prefixes = settings().SMS_PREFIXES.split(',');
  if (!prefixes.some((prefix) => identifier.startsWith(prefix)))
    throw invalidInput({ identifier: problem('account.problems.noSmsThere') });

  return async (code) => {
    const refund = await spendSmsQuota();
    const text = translatorFor(language)('account.message.sms', { code, minutes: CODE.minutes });
    // One diacritic would cut an SMS part from 160 characters to 70.
    return handOver(gateway.send(identifier, withoutDiacritics(text))).catch(async (error: unknown) => {
      await refund();
      throw error;
    });
  };
}
