import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/lists/LoadState';
import { useRemembered } from '@/hooks/storage/useRemembered';

/** Stands in for whatever needs a profile. The first time on this phone, it opens the set-up by itself. */
export function SetUpProfilePrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wasOffered, rememberOffer] = useRemembered<true>({ name: 'profileSetUpOffered' });

  useEffect(() => {
    if (wasOffered !== null) return;
    rememberOffer(true);
    if (navigation.isFocused()) navigation.navigate('ProfileEditor');
  }, [wasOffered, rememberOffer, navigation]);

  return (
    <EmptyState
      icon="tool"
      title={t('profile.setUp.prompt')}
      message={t('profile.setUp.why')}
      action={
        <Button
          variant="accent"
          label={t('profile.setUp.start')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      }
    />
  );
}
