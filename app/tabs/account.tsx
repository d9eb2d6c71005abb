import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountExits } from '@/components/accounts/AccountExits';
import { DetailsCard } from '@/components/accounts/DetailsCard';
import { LanguageCard } from '@/components/accounts/LanguageCard';
import { SignInMethods } from '@/components/accounts/SignInMethods';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { HomesLink } from '@/components/homes/HomesLink';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { useAccount } from '@/hooks/accounts/useAccount';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role, moderator } = useAccount();
  return (
    <ScrollBody>
      <TabTitle title={t('tabs.Account')} />
      <DetailsCard />
      <SignInMethods />
      <AlertSettings />
      <LanguageCard />
      <Card gap="xs">
        {role === 'household' && <HomesLink />}
        {moderator && (
          <MenuRow
            icon="shield"
            label={t('account.links.moderation')}
            onPress={() => navigate('Moderation')}
          />
        )}
        <MenuRow icon="slash" label={t('account.links.blocked')} onPress={() => navigate('Blocked')} />
        <MenuRow icon="help-circle" label={t('legal.help.link')} onPress={() => navigate('Help')} />
      </Card>
      <AccountExits />
    </ScrollBody>
  );
}
