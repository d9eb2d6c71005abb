import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountExits } from '@/components/accounts/AccountExits';
import { Explanation } from '@/components/moderation/Explanation';
import { SafetyLink } from '@/components/safety/SafetyLink';
import { Column } from '@/components/ui/Layout';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { ScreenToast } from '@/components/ui/overlays/Toast';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/accounts/useAccount';
import { hideToast } from '@/lib/ui/toast';

/** All that a suspended account sees. */
export function RestrictedScreen(): ReactElement {
  const { t } = useTranslation();
  const { suspension } = useAccount();
  const { bottom } = useSafeAreaInsets();
  // The refusals of what was open can arrive before the suspension does.
  useEffect(() => hideToast(), []);
  return (
    <Column grow style={{ paddingBottom: bottom }}>
      <ScrollBody>
        <SafetyLink />
        {suspension && (
          <Explanation action="suspend" kind="account" reason={suspension.reason} createdAt={suspension.at} />
        )}
        <AccountExits />
        <Text variant="meta" centred>
          {t('moderation.notice.outlives')}
        </Text>
      </ScrollBody>
      <ScreenToast />
    </Column>
  );
}
