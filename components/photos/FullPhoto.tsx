import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useAnnounced } from '@/hooks/ui/useAnnounced';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { useTheme } from '@/hooks/ui/useTheme';
import { Zoomable } from './Zoomable';

type FullPhotoProps = { photoKey: string; label: string; onSwipe(by: number): void };

export function FullPhoto({ photoKey, label, onSwipe }: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { source, hasFailed, onError, retry } = usePhotoSource(photoKey, 'full');
  const [isLoaded, setIsLoaded] = useState(false);
  useAnnounced(hasFailed && t('photos.notLoaded'));

  if (hasFailed) {
    return (
      <Column grow centred style={styles.failure}>
        <Icon name="cloud-off" size={32} color="onViewer" />
        <Text role="alert" centred color="onViewer">
          {t('photos.notLoaded')}
        </Text>
        <Button variant="quiet" label={t('common.retry')} onPress={retry} />
      </Column>
    );
  }
  return (
    <Zoomable onSwipe={onSwipe}>
      {!isLoaded && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.onViewer}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          contentFit="contain"
          // Zooming in needs every pixel.
          allowDownscaling={false}
          style={styles.photo}
          onLoad={() => setIsLoaded(true)}
          onError={onError}
        />
      )}
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center', padding: SPACE.xl },
  // A browser would drag the image itself, and end the gesture.
  photo: { flex: 1, pointerEvents: 'none' },
});
