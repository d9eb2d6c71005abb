import { operatorFrom } from '@/domain/input/settings';
import { translatorFor } from '@/locales';
import { legalText } from '@/domain/legal/texts';
import { settings } from '../platform/settings';
import { pageUrl, publicPage } from './publicPage';

export const privacyPage = publicPage((language) => {
  const t = translatorFor(language);
  const { summary, sections } = legalText('privacy', language, operatorFrom(settings()));
  return {
    title: t('legal.privacy.fullTitle'),
    paragraphs: [summary],
    sections,
    links: [{ label: t('account.deletion.action'), url: pageUrl('deleteAccountPage', language) }],
  };
});
