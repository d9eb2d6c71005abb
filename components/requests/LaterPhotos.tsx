import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/forms/useAction';
import { useOutbox } from '@/hooks/requests/useOutbox';
import { useUploads } from '@/lib/photos/uploads';
import { UploadProgress } from '../photos/UploadStatus';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

/** While a first post waits for its photos. */
export function PostNowButton({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { outbox, drafts } = useOutbox();
  const uploads = useUploads();
  const unsent = drafts?.find(({ draft }) => draft.id === draftId);
  const isWaiting = unsent?.draft.photos.some(({ key }) => uploads[key] && uploads[key].stage !== 'stored');
  if (!isWaiting || !outbox.sendingOf(draftId) || unsent?.call !== 'postRequest' || unsent.mayBePosted)
    return null;
  return (
    <Button variant="tinted" icon="zap" label={t('outbox.postNow')} onPress={() => outbox.hurry(draftId)} />
  );
}

/** How the photos that follow a posted request are faring. */
export function FollowingPhotos({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { outbox, following, sendingIds } = useOutbox();
  const retry = useAction(() => outbox.sendPhotos(requestId));
  const unsent = following.find(({ draft }) => draft.id === requestId);
  if (!unsent) return null;

  const count = unsent.draft.photos.length;
  if (sendingIds.includes(requestId)) {
    return (
      <Notice tone="info" icon="upload-cloud" message={t('outbox.following')}>
        <UploadProgress photos={unsent.draft.photos} />
      </Notice>
    );
  }
  const giveUp = (): Promise<void> => outbox.discard(requestId);
  return count > 0 ? (
    <Notice announced tone="warning" message={t('photos.failed', { count })}>
      <Row wrap>
        <Button small grow variant="outline" label={t('photos.retry')} onPress={retry.run} />
        <Button small grow variant="outline" label={t('outbox.giveUp')} onPress={giveUp} />
      </Row>
    </Notice>
  ) : (
    <Notice announced tone="warning" message={t('outbox.lostLater')}>
      <Button small variant="outline" label={t('common.close')} onPress={giveUp} />
    </Notice>
  );
}
