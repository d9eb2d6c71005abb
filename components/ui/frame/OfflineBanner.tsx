import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '@/constants/theme';
import { useIsCatchingUp } from '@/hooks/storage/useCatchingUp';
import { useAnnounced } from '@/hooks/ui/useAnnounced';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { themedStyles } from '@/hooks/ui/useTheme';
import { useIsOnline } from '@/lib/server/connection';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isOnline = useIsOnline();
  // Every screen in the stack has a banner of its own.
  useAnnounced(useIsFocused() && !isOnline && t('offline.title'));
  if (!useIsCatchingUp() && isOnline) return null;
  const state = isOnline ? 'catchingUp' : 'offline';
  return (
    <Row role="status" testID={`${state}-banner`} centred style={styles.banner}>
      <Icon name={isOnline ? 'refresh-cw' : 'wifi-off'} size={16} tone="warning" />
      <Text variant="metaBold" style={styles.words}>
        {t(`${state}.title`)}
        {!isCramped && <Text variant="meta" style={styles.words}>{` · ${t(`${state}.banner`)}`}</Text>}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  banner: { padding: SPACE.sm, backgroundColor: tones.warning.fill },
  words: { color: tones.warning.text },
}));
