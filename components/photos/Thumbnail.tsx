import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { themedStyles } from '@/hooks/ui/useTheme';

type ThumbnailProps = {
  photoKey: string;
  /** Shown until the photo covers it, and when it cannot be loaded. An icon, unless given. */
  placeholder?: ReactElement;
};

/** Fills a `frame`, which gives it its size and its name. */
export function Thumbnail({ photoKey, placeholder }: ThumbnailProps): ReactElement {
  const { source, hasFailed, onError } = usePhotoSource(photoKey, 'thumbnail');
  return (
    <>
      {placeholder ?? <Icon name={hasFailed ? 'cloud-off' : 'image'} color="onQuiet" />}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={photoKey}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      )}
    </>
  );
}

export const useThumbnailStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.border,
  },
}));
