import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_PHOTOS } from '@/constants/limits';
import { MAX_FONT_SCALE, SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useWriting } from '@/hooks/conversations/useWriting';
import { usePhotoPicking } from '@/hooks/photos/usePhotoPicking';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useTheme } from '@/hooks/ui/useTheme';
import { arePhotosAvailable } from '@/lib/photos/sources';
import { describeError } from '@/lib/server/errors';
import type { RefusalReason } from '@/locales';
import type { DraftPhoto } from '@/types/photo';
import { PhotoSourceSheet, PhotoTiles } from '../photos/PhotoField';
import { Button } from '../ui/Button';
import { Chip, ChipStrip } from '../ui/Chip';
import { fontScaleLimit } from '../ui/fontScaleLimit';
import { FieldError, useFieldStyles } from '../ui/forms/Field';
import { PinnedFooter } from '../ui/frame/PinnedFooter';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { Text } from '../ui/Text';

type ComposerProps = {
  conversationId: string;
  phrases: 'before' | 'visit';
  /** Why nothing can be sent now. What has been typed stays. */
  obstacle: RefusalReason | null | undefined;
};

const CHARACTERS_IN_A_LINE = 26;
const MAX_LINES = 4;

export function Composer({ conversationId, phrases, obstacle }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const field = useFieldStyles();
  const { draft, problem, change, sendDraft, sendPhrase } = useWriting(conversationId);
  const photos = {
    label: t('conversations.photos'),
    max: MAX_PHOTOS,
    value: draft.photos,
    onChange: (chosen: DraftPhoto[]) => change({ photos: chosen }),
  };
  const picking = usePhotoPicking(photos);
  const [isChoosing, setIsChoosing] = useState(false);
  const isEmpty = draft.text === '' && draft.photos.length === 0;
  const lines = draft.text
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_IN_A_LINE), 0);

  if (obstacle) {
    return (
      <PinnedFooter>
        <Notice announced tone="neutral" icon="lock" message={t(`refusals.${obstacle}`)}>
          {draft.text !== '' && (
            <Text selectable numberOfLines={MAX_LINES}>
              {draft.text}
            </Text>
          )}
        </Notice>
      </PinnedFooter>
    );
  }
  return (
    <PinnedFooter>
      <Column gap="sm">
        {isEmpty && (
          <ChipStrip>
            {Object.values(t(`conversations.phrases.${role}.${phrases}`, { returnObjects: true })).map(
              (phrase) => (
                <Chip
                  key={phrase}
                  role="button"
                  label={phrase}
                  selected={false}
                  onPress={() => sendPhrase(phrase)}
                />
              ),
            )}
          </ChipStrip>
        )}
        {draft.photos.length > 0 && (
          <Row wrap top>
            <PhotoTiles photos={draft.photos} onRemove={picking.remove} />
          </Row>
        )}
        {picking.setback.denied && (
          <PermissionNotice message={t(`photos.denied.${picking.setback.denied}`)} />
        )}
        <FieldError
          message={problem ?? (picking.setback.error ? describeError(picking.setback.error) : undefined)}
        />
        <Row style={styles.row}>
          {arePhotosAvailable && (
            <Button
              iconOnly
              variant="tinted"
              icon="camera"
              label={photos.label}
              onPress={() => setIsChoosing(picking.checkRoom())}
            />
          )}
          <TextInput
            multiline
            numberOfLines={Math.min(lines, MAX_LINES)}
            aria-label={t('conversations.write')}
            aria-invalid={Boolean(problem)}
            placeholder={t(isCramped ? 'conversations.open' : 'conversations.write')}
            placeholderTextColor={colors.muted}
            {...fontScaleLimit(MAX_FONT_SCALE.input)}
            value={draft.text}
            onChangeText={(text) => change({ text })}
            style={[field.box, field.typed, styles.input, Boolean(problem) && field.invalid]}
          />
          <Button iconOnly variant="accent" icon="send" label={t('conversations.send')} onPress={sendDraft} />
        </Row>
      </Column>
      {isChoosing && (
        <PhotoSourceSheet title={photos.label} onPick={picking.pick} onClose={() => setIsChoosing(false)} />
      )}
    </PinnedFooter>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { flex: 1, minWidth: 0, maxHeight: 140, paddingVertical: SPACE.md },
});
