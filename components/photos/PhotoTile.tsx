import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import type { Upload } from '@/types/photo';
import { Thumbnail, useThumbnailStyles } from './Thumbnail';

type PhotoTileProps = {
  photoKey: string;
  number: number;
  whole?: boolean;
  /** Undefined for a photo that was saved earlier. */
  stage: Upload['stage'] | undefined;
  onPress(): void;
  onRemove(): void;
};

type AddPhotoTileProps = { label: string; caption: string; onPress(): void };

/** Four fit across a card on a 390-point phone. */
const TILE_SIDE = 78;

export function PhotoTile({
  photoKey,
  number,
  whole,
  stage,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { frame } = useThumbnailStyles();
  const styles = useStyles();
  return (
    <View>
      <Touchable
        aria-label={t(`photos.tile.${stage ?? 'saved'}`, { number })}
        disabled={stage === 'preparing'}
        style={[frame, styles.tile, stage === 'failed' && styles.failed]}
        onPress={onPress}
      >
        {stage !== 'preparing' && <Thumbnail photoKey={photoKey} whole={whole} />}
        {stage && <Progress stage={stage} />}
      </Touchable>
      <Touchable aria-label={t('photos.remove.named', { number })} style={styles.corner} onPress={onRemove}>
        <View style={[styles.badge, styles.cross]}>
          <Icon name="x" size={16} color="onSelected" />
        </View>
      </Touchable>
    </View>
  );
}

function Progress({ stage }: Pick<Upload, 'stage'>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  if (stage === 'stored') {
    return (
      <View style={[styles.badge, styles.tick]}>
        <Icon name="check" size={16} color="onAccent" />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      {stage === 'preparing' || stage === 'sending' ? (
        <ActivityIndicator aria-hidden color={colors.onViewer} />
      ) : (
        <Icon name={stage === 'failed' ? 'refresh-cw' : 'clock'} size={24} color="onViewer" />
      )}
    </View>
  );
}

export function AddPhotoTile({ label, caption, onPress }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.add} onPress={onPress}>
      <Icon name="camera" color="muted" />
      <Text variant="pill" color="muted" centred>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: TILE_SIDE, height: TILE_SIDE },
  failed: { borderWidth: 2, borderColor: colors.danger },
  veil: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  corner: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACE.xs,
  },
  badge: { padding: 2, borderRadius: RADIUS.round },
  cross: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.selected },
  tick: { position: 'absolute', bottom: SPACE.xs, left: SPACE.xs, backgroundColor: colors.accent },
  add: {
    minWidth: TILE_SIDE,
    minHeight: TILE_SIDE,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
