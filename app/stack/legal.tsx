import type { ReactElement } from 'react';
import { TextSections } from '@/components/legal/TextSections';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useLanguage } from '@/lib/accounts/language';
import { settings } from '@/lib/settings';
import type { ScreenProps } from '@/types/navigation';
import { legalText } from '@/domain/legal/texts';

export function LegalScreen({ route: { params } }: ScreenProps<'Legal'>): ReactElement {
  // A link can name any page.
  const page = ['privacy', 'credits'].includes(params.page) ? params.page : 'terms';
  const { title, summary, sections } = legalText(page, useLanguage(), settings.operator);
  return (
    <Screen title={title}>
      <ScrollBody>
        <Notice tone="info" message={summary} />
        <TextSections sections={sections} />
      </ScrollBody>
    </Screen>
  );
}
