import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '@/components/legal/ContactCard';
import { TextSections } from '@/components/legal/TextSections';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { useLanguage } from '@/lib/accounts/language';
import { settings } from '@/lib/settings';
import type { ScreenProps } from '@/types/navigation';
import { legalText } from '@/domain/legal/texts';

const PAGES = [
  { page: 'terms', icon: 'file-text' },
  { page: 'privacy', icon: 'lock' },
  { page: 'credits', icon: 'database' },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const { title, sections } = legalText('help', useLanguage(), settings.operator);
  return (
    <Screen title={title}>
      <ScrollBody>
        <SafetyLink />
        <ContactCard />
        <Card gap="sm">
          {PAGES.map(({ page, icon }) => (
            <MenuRow
              key={page}
              icon={icon}
              label={t(`legal.${page}.title`)}
              detail={t(`legal.${page}.about`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </Card>
        <TextSections sections={sections} />
      </ScrollBody>
    </Screen>
  );
}
