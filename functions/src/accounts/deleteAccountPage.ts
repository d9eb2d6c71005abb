import { smsGateway } from '@gateway/sms';
import { HttpsError, type Request } from 'firebase-functions/https';
import type { TFunction } from 'i18next';
import { CODE } from '@/constants/signIn';
import { proofSchema, requestCodeSchema } from '@/domain/accounts/schema';
import { identifierKind } from '@/domain/accounts/identifiers';
import { describeProblem, type FieldProblems, type MessageValues } from '@/domain/input/problems';
import { translatorFor, type RefusalReason } from '@/locales';
import type { Language } from '@/types/user';
import { callerOf } from './caller';
import { redeemCode, sendCode } from './codes';
import { closeAccount, eraseNowOrLater } from './deleteAccount';
import { ownerOf } from './identifiers';
import { spendCallerQuota } from './quotas';
import { cleanInput, refuseOversized } from '../platform/input';
import { logFailure } from '../platform/log';
import { pageUrl, publicPage, type Content } from '../pages/publicPage';

/** What the last form sent. The first has no code. */
type Posted = { identifier: string; code?: string; alsoReviews: boolean };
type RefusalDetails = { reason: RefusalReason; values?: MessageValues; fields?: FieldProblems };

function postedIn({ body }: Request): Posted {
  const { identifier, code, alsoReviews } = (body ?? {}) as Record<string, unknown>;
  return {
    identifier: typeof identifier === 'string' ? identifier : '',
    code: typeof code === 'string' ? code : undefined,
    alsoReviews: alsoReviews === 'on',
  };
}

function askIdentifier(t: TFunction, { identifier }: Posted): Content {
  const label = t(`account.identifier.${smsGateway ? 'either' : 'email'}.label`);
  return {
    title: t('account.deletion.action'),
    paragraphs: [t('account.deletionPage.intro')],
    sections: (['household', 'installer'] as const).map((role) => ({
      heading: t(`account.deletionPage.${role}`),
      paragraphs: [t(`account.deletion.${role}`)],
    })),
    form: {
      submitLabel: t('account.identifier.send'),
      inputs: [
        {
          name: 'identifier',
          label,
          value: identifier,
          inputmode: 'email',
          autocomplete: 'username',
          required: true,
        },
      ],
    },
  };
}

function askCode(t: TFunction, { identifier, alsoReviews }: Posted): Content {
  const label = t('account.code.label', { digits: CODE.digits });
  return {
    title: t('account.deletion.title'),
    paragraphs: [
      `${t(`account.code.sentTo.${identifierKind(identifier)}`)} ${identifier}.`,
      t('account.deletion.warning'),
    ],
    form: {
      submitLabel: t('account.deletion.confirm'),
      destructive: true,
      inputs: [
        { name: 'identifier', value: identifier },
        { name: 'code', label, inputmode: 'numeric', autocomplete: 'one-time-code', required: true },
        {
          name: 'alsoReviews',
          type: 'checkbox',
          label: t('account.deletion.alsoReviews'),
          checked: alsoReviews,
        },
      ],
    },
  };
}

async function answer(language: Language, caller: string, posted: Posted): Promise<Content> {
  const t = translatorFor(language);
  refuseOversized(posted);
  if (posted.code === undefined) {
    const { identifier } = cleanInput(requestCodeSchema, posted);
    await spendCallerQuota(caller, 'codes');
    await sendCode(identifier, language);
    return askCode(t, posted);
  }

  const proof = cleanInput(proofSchema, posted);
  await spendCallerQuota(caller, 'guesses');
  const deletion = await redeemCode(proof, async (work) => {
    const user = await ownerOf(work, proof.identifier);
    return user && closeAccount(work, user, posted.alsoReviews);
  });
  if (!deletion)
    return {
      title: t('account.deletion.action'),
      paragraphs: [t('account.deletionPage.noAccount', { identifier: posted.identifier })],
    };
  await eraseNowOrLater(deletion);
  return { title: t('account.deletion.done'), paragraphs: [t('account.deletionPage.kept')] };
}

function explain(t: TFunction, error: unknown): Pick<Content, 'status' | 'problem'> {
  if (!(error instanceof HttpsError)) {
    logFailure('deleteAccountPage', error);
    return { status: 503, problem: t('refusals.server_failed') };
  }
  const { reason, values = {}, fields = {} } = error.details as RefusalDetails;
  const [ofField] = Object.values(fields);
  return {
    status: error.httpErrorCode.status,
    problem: ofField ? describeProblem(ofField, t) : t(`refusals.${reason}`, values),
  };
}

/** Deletion for someone who no longer has the app. It keeps no session: the code is the only proof. */
export const deleteAccountPage = publicPage(async (language, request) => {
  const t = translatorFor(language);
  const posted = postedIn(request);
  const privacy = { label: t('legal.privacy.title'), url: pageUrl('privacyPage', language) };
  if (request.method !== 'POST') return { ...askIdentifier(t, posted), links: [privacy] };

  const askAgain = posted.code === undefined ? askIdentifier : askCode;
  const content = await answer(language, callerOf(request), posted).catch((error: unknown) => ({
    ...askAgain(t, posted),
    ...explain(t, error),
  }));
  const startAgain = {
    label: t('account.deletionPage.startAgain'),
    url: pageUrl('deleteAccountPage', language),
  };
  return { ...content, links: [startAgain, privacy] };
});
