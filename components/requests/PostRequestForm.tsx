import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAutosave } from '@/hooks/forms/useAutosave';
import { useIsPosted } from '@/hooks/requests/useOwnRequests';
import { useRequestDraft, type DraftOrigin, type DraftStore } from '@/hooks/requests/useRequestDraft';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { askToDiscard } from '@/hooks/forms/useUnsavedGuard';
import { refusalOf } from '@/lib/server/errors';
import { releaseLocalCopies } from '@/lib/photos/uploads';
import { showError, showToast } from '@/lib/ui/toast';
import { RequestFormCard } from './RequestFormCard';

type PostRequestFormProps = DraftOrigin & { onSaved(requestId: string): void };
type DraftFormProps = Pick<PostRequestFormProps, 'onSaved'> & { store: DraftStore; onDiscarded(): void };

export function PostRequestForm({ onSaved, ...origin }: PostRequestFormProps): ReactElement | null {
  const store = useRequestDraft(origin);
  const [discarded, setDiscarded] = useState(0);
  if (!store) return null;
  return (
    <DraftForm
      key={discarded}
      store={store}
      onSaved={onSaved}
      onDiscarded={() => setDiscarded(discarded + 1)}
    />
  );
}

function DraftForm({ store, onSaved, onDiscarded }: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const [{ draft, isResumed }] = useState(store.open);
  const form = useRequestForm({
    call: 'postRequest',
    initialValues: draft,
    onSaved: (posted, requestId) => {
      keepNow(null);
      store.rememberHome(posted);
      if (requestId !== posted.id) showToast(t('refusals.request_already_replaced'));
      onSaved(requestId);
    },
    onError: (error) => {
      // What was changed since the first try can now only go out as a request of its own.
      if (refusalOf(error) === 'request_already_posted') form.change({ id: randomUUID() });
      showError(error);
    },
  });
  const keepNow = useAutosave(form.values, store.keep);
  const isPosted = useIsPosted(isResumed ? form.values.id : null) && !form.isSubmitting;

  const post = (): void => {
    // The id has to outlive the app before it is sent.
    keepNow(form.values);
    form.submit();
  };
  const startOver = async (): Promise<void> => {
    if (!isPosted && !(await askToDiscard())) return;
    keepNow(null);
    onDiscarded();
    await releaseLocalCopies(form.values.photos);
  };

  return (
    <>
      {isResumed && (
        <Notice
          tone={isPosted ? 'warning' : 'info'}
          message={t(isPosted ? 'requests.form.draftPosted' : 'requests.form.draftKept')}
        >
          <Button small variant="outline" label={t('requests.form.startOver')} onPress={startOver} />
        </Notice>
      )}
      {form.values.replacesId !== null && <Notice tone="info" message={t('requests.form.replaces')} />}
      <RequestFormCard form={form} submitLabel={t('requests.form.post')} onSubmit={post} />
    </>
  );
}
