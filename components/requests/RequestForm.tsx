import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { obstacleTo } from '@/domain/lifecycle/table';
import { askToDiscard } from '@/hooks/forms/useUnsavedGuard';
import { useArrivingPhotos } from '@/hooks/requests/useArrivingPhotos';
import { useIsPosted } from '@/hooks/requests/useOwnRequests';
import { useDraftOpener, type DraftOrigin, type OpenedDraft } from '@/hooks/requests/useRequestDraft';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { useNow } from '@/hooks/ui/useNow';
import { showToast } from '@/lib/ui/toast';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RequestFormCard } from './RequestFormCard';

type RequestFormProps = DraftOrigin & { onSaved(requestId: string): void };

type DraftFormProps = Pick<RequestFormProps, 'original' | 'onSaved'> & {
  open(): OpenedDraft;
  onDiscarded(): void;
};

/** Posts a request or edits one. Either way, what is typed is kept until it is sent or discarded. */
export function RequestForm({ onSaved, ...origin }: RequestFormProps): ReactElement | null {
  const open = useDraftOpener(origin);
  const [discarded, setDiscarded] = useState(0);
  if (!open) return null;
  return (
    <DraftForm
      key={discarded}
      open={open}
      original={origin.original}
      onSaved={onSaved}
      onDiscarded={() => setDiscarded(discarded + 1)}
    />
  );
}

function DraftForm({ open, original, onSaved, onDiscarded }: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [opened] = useState(open);
  const { isResumed, lostPhotos } = opened;
  const edited = opened.call === 'editRequest' ? original?.request : undefined;
  const form = useRequestForm(opened, edited?.windowStart ?? null, (requestId) => {
    if (edited) showToast(t('requests.form.saved'));
    onSaved(requestId);
  });
  useArrivingPhotos(form, edited?.photoKeys);
  const isPosted = useIsPosted(isResumed && !edited ? form.values.id : null) && !form.isSubmitting;
  const obstacle = edited && obstacleTo('edit', { request: edited, application: null }, 'household', now);

  const startOver = async (): Promise<void> => {
    if (!isPosted && !(await askToDiscard())) return;
    await form.drop(isPosted ? 'forget' : 'discard');
    onDiscarded();
  };
  const keptNote = isPosted ? 'requests.form.draftPosted' : 'requests.form.draftKept';

  return (
    <>
      {isResumed && (
        <Notice
          tone={isPosted ? 'warning' : 'info'}
          message={t(form.isSubmitting ? 'outbox.stillSending' : keptNote)}
        >
          <Button small variant="outline" label={t('requests.form.startOver')} onPress={startOver} />
        </Notice>
      )}
      {lostPhotos && (
        <Notice
          announced
          tone="warning"
          message={t('outbox.lostPhotos', { count: lostPhotos.length, numbers: lostPhotos.join(', ') })}
        />
      )}
      {obstacle && <Notice announced tone="warning" message={t(`refusals.${obstacle}`)} />}
      {form.values.replacesId !== null && <Notice tone="info" message={t('requests.form.replaces')} />}
      <RequestFormCard
        form={form}
        submitLabel={t(
          edited ? 'common.save' : form.values.onlyTarget ? 'homes.only.send' : 'requests.form.post',
        )}
        onSubmit={form.submit}
      />
    </>
  );
}
