import { operatorFrom } from '@/domain/input/settings';
import { legalText } from '@/domain/legal/texts';
import { settings } from '../platform/settings';
import { pageApp, pageFunction, pageUrl, show } from './pageApp';

export const privacyPage = pageFunction(
  pageApp().get('*', (c) => {
    const { language, t } = c.var;
    const { summary, sections } = legalText('privacy', language, operatorFrom(settings()));
    return show(c, {
      title: t('legal.privacy.fullTitle'),
      paragraphs: [summary],
      sections,
      links: [{ label: t('account.deletion.action'), url: pageUrl('deleteAccountPage', language) }],
    });
  }),
);
