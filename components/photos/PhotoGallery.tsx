import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { arePhotosAvailable } from '@/lib/photos/sources';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail, useThumbnailStyles } from './Thumbnail';

type PhotoGalleryProps = { photoKeys: string[]; whole?: boolean };

export function PhotoGallery({ photoKeys, whole }: PhotoGalleryProps): ReactElement | null {
  const { t } = useTranslation();
  const { frame } = useThumbnailStyles();
  const [shownKey, setShownKey] = useState<string | null>(null);
  if (!arePhotosAvailable || photoKeys.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photoKeys.map((key, index) => (
        <View key={key} style={styles.cell}>
          <Touchable
            aria-label={t('photos.position', { number: index + 1, total: photoKeys.length })}
            style={[frame, styles.square]}
            onPress={() => setShownKey(key)}
          >
            <Thumbnail photoKey={key} whole={whole} />
          </Touchable>
        </View>
      ))}
      <PhotoViewer photoKeys={photoKeys} shownKey={shownKey} onShow={setShownKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', maxWidth: 160, padding: SPACE.xs },
  square: { aspectRatio: 1 },
});
