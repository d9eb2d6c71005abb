import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, THEMES } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { themedStyles } from '@/hooks/ui/useTheme';

type ThumbnailProps = {
  photoKey: string;
  /** Shown until the photo covers it, and when it cannot be loaded. An icon, unless given. */
  placeholder?: ReactElement;
  /** Fits all of it in the frame, as a logo or a document needs. Otherwise it is cropped to fill it. */
  whole?: boolean;
};

/** Fills a `frame`, which gives it its size and its name. */
export function Thumbnail({ photoKey, placeholder, whole }: ThumbnailProps): ReactElement {
  const { source, hasFailed, onError } = usePhotoSource(photoKey, 'thumbnail');
  const { mount } = useThumbnailStyles();
  const [loadedKey, setLoadedKey] = useState<string>();
  return (
    <>
      {placeholder ?? <Icon name={hasFailed ? 'cloud-off' : 'image'} color="onQuiet" />}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={photoKey}
          cachePolicy="memory-disk"
          contentFit={whole ? 'contain' : 'cover'}
          style={[StyleSheet.absoluteFill, loadedKey === photoKey && mount]}
          onLoad={whole ? () => setLoadedKey(photoKey) : undefined}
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
  // It covers the placeholder. White in both themes, like the ground that a clear logo is stored on.
  mount: {
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: THEMES.light.colors.card,
  },
}));
