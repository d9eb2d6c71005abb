import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeError, refusalOf } from '@/lib/server/errors';
import type { RefusalReason } from '@/locales';

type SubmitOrRetryProps = {
  label: string;
  form: { failure: unknown; isSubmitting: boolean; submit(): void };
};

// With no reason, the server was never reached.
const PASSING: (RefusalReason | undefined)[] = [undefined, 'offline', 'server_failed', 'code_not_sent'];

export function SubmitOrRetry({ label, form }: SubmitOrRetryProps): ReactElement {
  const { t } = useTranslation();
  const hasFailed = Boolean(form.failure);
  return (
    <>
      {hasFailed && <Notice announced tone="danger" message={describeError(form.failure)} />}
      <Button
        label={hasFailed && PASSING.includes(refusalOf(form.failure)) ? t('common.retry') : label}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
