import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { TextField } from '../ui/forms/TextField';
import { TEXT_LENGTH } from '@/constants/limits';
import { formatAmounts } from '@/domain/applications/amounts';
import { applicationSchemaFor } from '@/domain/applications/schema';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useApplying } from '@/hooks/applications/useApplicationActions';
import { useForm } from '@/hooks/forms/useForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useDiary } from '@/hooks/visits/useDiary';
import { useLanguage } from '@/lib/accounts/language';
import type { Application, Terms } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { ClashWarning } from './ClashWarning';
import { VisitTimeField } from './VisitTimeField';

type ApplySheetProps = {
  requestId: string;
  window: TimeWindow;
  editing?: Application;
  /** What was offered for an earlier posting of the request. */
  earlier?: Terms;
  onClose(): void;
};

// A range needs a hyphen, which the number pads of iOS lack.
const AMOUNT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function ApplySheet({ requestId, window, editing, earlier, onClose }: ApplySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const now = useNow();
  const times = suggestedTimes(window, useDiary(requestId) ?? EMPTY_DIARY, now);
  const terms = editing ?? earlier;
  const { lastMessage, send, edit } = useApplying();
  const initialValues = {
    proposedAt: editing?.proposedAt ?? times[0] ?? window.windowEnd,
    estimate: terms?.estimate?.kind === 'amount' ? formatAmounts(terms.estimate, language) : '',
    afterInspection: terms?.estimate?.kind === 'after_inspection',
    message: terms?.message ?? lastMessage,
  };
  const form = useForm({
    schema: applicationSchemaFor(window),
    initialValues,
    toInput: ({ proposedAt, estimate, afterInspection, message }) => ({
      requestId,
      message,
      proposedAt: proposedAt.toISOString(),
      estimate: afterInspection ? { kind: 'after_inspection' } : estimate,
    }),
    onSubmit: (input) => (editing ? edit : send)(input).then(onClose),
  });
  useStoredValues(form, editing ? initialValues : null, ['estimate', 'afterInspection']);

  const submit = (
    <Button
      grow
      variant="accent"
      label={t(editing ? 'common.save' : 'jobs.apply.send')}
      busy={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <Sheet
      title={t('jobs.application.title')}
      hasUnsavedWork={form.isDirty}
      onClose={onClose}
      actions={submit}
    >
      <VisitTimeField
        suggested={times}
        label={t('jobs.apply.time')}
        hint={t('jobs.apply.windowHint', { window: format.window(window) })}
        withDays={wallClock(window.windowStart).day !== wallClock(window.windowEnd).day}
        {...form.field('proposedAt')}
      />
      <ClashWarning announced requestId={requestId} time={form.values.proposedAt} />
      {!form.values.afterInspection && (
        <TextField
          label={t('jobs.estimate.field')}
          placeholder={t('jobs.estimate.placeholder')}
          hint={t('jobs.estimate.hint')}
          keyboardType={AMOUNT_KEYBOARD}
          autoComplete="off"
          autoCorrect={false}
          {...form.field('estimate')}
        />
      )}
      <SwitchRow
        label={t('jobs.estimate.afterInspection')}
        hint={t('jobs.estimate.afterInspectionHint')}
        {...form.field('afterInspection')}
      />
      <TextField
        multiline
        label={t('jobs.apply.message')}
        placeholder={t('jobs.apply.messagePlaceholder')}
        limit={TEXT_LENGTH.applicationMessage.max}
        {...form.field('message')}
      />
    </Sheet>
  );
}
