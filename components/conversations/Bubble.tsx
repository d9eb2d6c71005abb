import { compact } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Thumbnail, useThumbnailStyles } from '../photos/Thumbnail';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type BubbleProps = {
  isOwn: boolean;
  text: string;
  photoKeys: string[];
  /** Its time and how far it has got. */
  facts: (string | false)[];
  beside?: ReactNode;
};

export function Bubble({ isOwn, text, photoKeys, facts, beside }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { frame } = useThumbnailStyles();
  const [shownKey, setShownKey] = useState<string | null>(null);
  return (
    <Row gap="none" testID="message" style={isOwn && styles.ownRow}>
      <Column gap="xs" style={[styles.bubble, isOwn && styles.own]}>
        {photoKeys.length > 0 && (
          <Row wrap gap="xs">
            {photoKeys.map((key, index) => (
              <Touchable
                key={key}
                aria-label={t('photos.position', { number: index + 1, total: photoKeys.length })}
                style={[frame, photoKeys.length > 1 ? styles.small : styles.large]}
                onPress={() => setShownKey(key)}
              >
                <Thumbnail photoKey={key} />
              </Touchable>
            ))}
            <PhotoViewer photoKeys={photoKeys} shownKey={shownKey} onShow={setShownKey} />
          </Row>
        )}
        {text !== '' && (
          <Text selectable variant="input" color={isOwn ? 'onAccent' : 'heading'}>
            {text}
          </Text>
        )}
        <Text variant="meta" color={isOwn ? 'onAccent' : 'muted'} style={styles.facts}>
          {compact(facts).join(' · ')}
        </Text>
      </Column>
      {beside}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accent },
  large: { width: 180, height: 135 },
  small: { width: 96, height: 96 },
  facts: { alignSelf: 'flex-end' },
}));
