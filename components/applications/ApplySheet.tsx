import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LENGTH } from '@/constants/limits';
import { applicationSchemaFor } from '@/domain/applications/schema';
import { bestTime } from '@/domain/visits/suggestions';
import { useApplying } from '@/hooks/useApplicationActions';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { useAgenda } from '@/hooks/useOwnApplications';
import { useStoredValues } from '@/hooks/useStoredValues';
import { useLanguage } from '@/lib/language';
import type { Application } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { formatAmounts } from '@/domain/applications/amounts';
import { ClashWarning } from './ClashWarning';
import { VisitTimeField } from './VisitTimeField';

type ApplySheetProps = { requestId: string; window: TimeWindow; editing?: Application; onClose(): void };

// A range needs a hyphen, which the number pads of iOS lack.
const AMOUNT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function ApplySheet({ requestId, window, editing, onClose }: ApplySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { data: agenda = [] } = useAgenda();
  const { lastMessage, send, edit } = useApplying();
  const initialValues = {
    proposedAt: editing?.proposedAt ?? bestTime(window, agenda, now),
    estimate: editing?.estimate?.kind === 'amount' ? formatAmounts(editing.estimate, language) : '',
    afterInspection: editing?.estimate?.kind === 'after_inspection',
    message: editing?.message ?? lastMessage,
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
      <VisitTimeField window={window} {...form.field('proposedAt')} />
      <ClashWarning announced agenda={agenda} time={form.values.proposedAt} />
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
