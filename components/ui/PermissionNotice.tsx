import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says what a denied permission means, with the way to the phone's settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={message} announced>
      {Platform.OS !== 'web' && (
        <Button small variant="outline" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
