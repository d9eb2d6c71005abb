import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../ui/forms/Field';
import { Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Sheet } from '../ui/overlays/Sheet';
import { usePhotoPicking, type PhotoList } from '@/hooks/photos/usePhotoPicking';
import { askToConfirm } from '@/lib/ui/confirm';
import { describeError } from '@/lib/server/errors';
import { arePhotosAvailable } from '@/lib/photos/sources';
import { startUploads, useUploads } from '@/lib/photos/uploads';
import type { DraftPhoto, PhotoOrigin } from '@/types/photo';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { UploadStatus } from './UploadStatus';

type PhotoFieldProps = PhotoList & { error?: string };

export function PhotoField({ error, ...list }: PhotoFieldProps): ReactElement | null {
  const { label, max, value } = list;
  const { t } = useTranslation();
  const { setback, checkRoom, pick, remove } = usePhotoPicking(list);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!arePhotosAvailable) return null;

  const addition = max > 1 ? 'several' : value.length > 0 ? 'replacement' : 'one';
  const count = { number: value.length, total: max };

  const askToRemove = async (photo: DraftPhoto): Promise<void> => {
    const isSure = await askToConfirm({
      title: t('photos.remove.title'),
      message: t('photos.remove.message'),
      confirmLabel: t('photos.remove.confirm'),
      destructive: true,
    });
    if (isSure) remove(photo);
  };

  return (
    <Field label={label} error={setback.error ? describeError(setback.error) : error}>
      <Row wrap top role="group" aria-label={label}>
        <PhotoTiles photos={value} whole={max === 1} onRemove={askToRemove} />
        <AddPhotoTile
          label={t(`photos.add.${addition}.label`, count)}
          caption={t(`photos.add.${addition}.caption`, count)}
          onPress={() => setIsChoosing(checkRoom())}
        />
      </Row>
      <UploadStatus photos={value} />
      {setback.denied && <PermissionNotice message={t(`photos.denied.${setback.denied}`)} />}
      {isChoosing && <PhotoSourceSheet title={label} onPick={pick} onClose={() => setIsChoosing(false)} />}
    </Field>
  );
}

/** They go in a wrapping row. */
export function PhotoTiles({
  photos,
  whole,
  onRemove,
}: {
  photos: DraftPhoto[];
  whole?: boolean;
  onRemove(photo: DraftPhoto): void;
}): ReactElement {
  const uploads = useUploads();
  const [shownKey, setShownKey] = useState<string | null>(null);
  return (
    <>
      {photos.map((photo, index) => {
        const stage = uploads[photo.key]?.stage;
        return (
          <PhotoTile
            key={photo.key}
            photoKey={photo.key}
            number={index + 1}
            whole={whole}
            stage={stage}
            onPress={() => (stage === 'failed' ? startUploads([photo]) : setShownKey(photo.key))}
            onRemove={() => onRemove(photo)}
          />
        );
      })}
      <PhotoViewer photoKeys={photos.map(({ key }) => key)} shownKey={shownKey} onShow={setShownKey} />
    </>
  );
}

type PhotoSourceSheetProps = { title: string; onPick(origin: PhotoOrigin): Promise<void>; onClose(): void };

export function PhotoSourceSheet({ title, onPick, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickFrom = (origin: PhotoOrigin): Promise<void> => {
    onClose();
    return onPick(origin);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuRow icon="camera" label={t('photos.camera')} onPress={() => pickFrom('camera')} />
      <MenuRow icon="image" label={t('photos.gallery')} onPress={() => pickFrom('gallery')} />
    </Sheet>
  );
}
