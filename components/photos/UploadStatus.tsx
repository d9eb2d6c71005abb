import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/lib/server/errors';
import { startUploads, useUploads } from '@/lib/photos/uploads';
import type { DraftPhoto } from '@/types/photo';

/** Says in words what the tiles show: how many photos are still to go, or why some failed. */
export function UploadStatus({ photos }: { photos: DraftPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const uploads = useUploads();
  const failures = photos
    .flatMap(({ key }) => uploads[key] ?? [])
    .filter((upload) => upload.stage === 'failed');

  if (failures[0]) {
    return (
      <Notice
        announced
        tone="danger"
        title={t('photos.failed', { count: failures.length })}
        message={describeError(failures[0].error)}
      >
        <Button small variant="outline" label={t('photos.retry')} onPress={() => startUploads(photos)} />
      </Notice>
    );
  }
  return <UploadProgress photos={photos} />;
}

export function UploadProgress({ photos }: { photos: DraftPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const uploads = useUploads();
  const unfinished = photos.filter(({ key }) => uploads[key] && uploads[key].stage !== 'stored');
  if (unfinished.length === 0) return null;
  return (
    <Text aria-live="polite" variant="meta">
      {t('photos.progress', { done: photos.length - unfinished.length, total: photos.length })}
    </Text>
  );
}
