import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Revealed } from '@/components/ui/forms/Revealed';
import { Notice } from '@/components/ui/Notice';

/** `prompted` is for one that appears because of what was typed, and must not go unseen below the keyboard. */
export function SafetyLink({ prompted }: { prompted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Revealed cue={prompted ? 'appeared' : null}>
      <Notice
        tone="danger"
        title={t('safety.link.title')}
        message={t('safety.link.message')}
        onPress={() => navigation.navigate('Safety')}
      />
    </Revealed>
  );
}
