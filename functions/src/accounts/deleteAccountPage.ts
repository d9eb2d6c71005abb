import { smsGateway } from '@gateway/sms';
import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';
import { CODE } from '@/constants/signIn';
import { identifierKind } from '@/domain/accounts/identifiers';
import { proofSchema, requestCodeSchema } from '@/domain/accounts/schema';
import type { Proof } from '@/types/user';
import type { Link } from '../email/frame';
import type { Content } from '../pages/page';
import { explain, pageApp, pageFunction, pageUrl, postedIn, show, type PageContext } from '../pages/pageApp';
import { table } from '../platform/collections';
import { cleanInput } from '../platform/input';
import { keyedHash } from '../platform/keyedHash';
import { callerOf } from './caller';
import { redeemCode, sendCode } from './codes';
import { closeAccount, eraseNowOrLater } from './deleteAccount';
import { ownerOf } from './identifiers';

/** What the last form sent. The first has no code. */
type Posted = { identifier: string; code?: string; hasCode: boolean; alsoReviews: boolean };

function askIdentifier(t: TFunction, { identifier }: Pick<Posted, 'identifier'>): Content {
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
      otherwise: { name: 'hasCode', label: t('account.identifier.haveCode') },
      inputs: [
        {
          type: 'text',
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
        { type: 'hidden', name: 'identifier', value: identifier },
        {
          type: 'text',
          name: 'code',
          label,
          inputmode: 'numeric',
          autocomplete: 'one-time-code',
          required: true,
        },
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

/** Resolves to whether there was an account. A second tap finds the code gone with it, so the first leaves a receipt. */
async function deleteWithCode(proof: Proof, caller: string, alsoReviews: boolean): Promise<boolean> {
  const receipt = table('deletionReceipts').doc(keyedHash('deletion', proof.identifier, proof.code));
  try {
    const deletion = await redeemCode(proof, caller, async (work) => {
      const user = await ownerOf(work, proof.identifier);
      if (!user) return null;
      work.set(receipt, { expireAt: addMinutes(work.now, CODE.minutes) });
      return closeAccount(work, user, alsoReviews);
    });
    if (deletion) await eraseNowOrLater(deletion);
    return deletion !== null;
  } catch (error) {
    const validUntil = (await receipt.get()).data()?.expireAt;
    if (validUntil && validUntil > new Date()) return true;
    throw error;
  }
}

async function answer(c: PageContext, posted: Posted): Promise<Content> {
  const { language, t } = c.var;
  const caller = callerOf(c.env.incoming);

  if (posted.code === undefined) {
    const { identifier } = cleanInput(requestCodeSchema, posted);
    // With no script, nothing keeps the button from being tapped twice.
    if (!posted.hasCode) await sendCode(identifier, language, caller, { unlessJustSent: true });
    return askCode(t, posted);
  }

  const proof = cleanInput(proofSchema, posted);

  return (await deleteWithCode(proof, caller, posted.alsoReviews))
    ? { title: t('account.deletion.done'), paragraphs: [t('account.deletionPage.kept')] }
    : {
        title: t('account.deletion.action'),
        paragraphs: [t('account.deletionPage.noAccount', { identifier: posted.identifier })],
      };
}

function privacyLink({ var: { language, t } }: PageContext): Link {
  return { label: t('legal.privacy.title'), url: pageUrl('privacyPage', language) };
}

const app = pageApp()
  .get('*', (c) => show(c, { ...askIdentifier(c.var.t, { identifier: '' }), links: [privacyLink(c)] }))
  .post('*', async (c) => {
    const { language, t } = c.var;
    const { identifier = '', code, hasCode, alsoReviews } = await postedIn(c);
    const posted = { identifier, code, hasCode: hasCode !== undefined, alsoReviews: alsoReviews === 'on' };
    const askAgain = code === undefined ? askIdentifier : askCode;
    const content = await answer(c, posted).catch((error: unknown) => ({
      ...askAgain(t, posted),
      ...explain(error, t),
    }));
    const startAgain = {
      label: t('account.deletionPage.startAgain'),
      url: pageUrl('deleteAccountPage', language),
    };
    return show(c, { ...content, links: [startAgain, privacyLink(c)] });
  });

/** Deletion for someone who no longer has the app. It keeps no session: the code is the only proof. */
export const deleteAccountPage = pageFunction(app);
