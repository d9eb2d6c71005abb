import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '@/constants/limits';
import { WARRANTY_MONTHS } from '@/constants/prices';
import { isPriced } from '@/domain/applications/estimates';
import { leiWords, priceWords } from '@/domain/applications/priceWords';
import { applicationSchemaFor } from '@/domain/applications/schema';
import { EMPTY_DIARY } from '@/domain/visits/diary';
import { suggestedTimes } from '@/domain/visits/suggestions';
import { useApplying } from '@/hooks/applications/useApplicationActions';
import { useForm } from '@/hooks/forms/useForm';
import { useWake } from '@/hooks/forms/useWake';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useDiary } from '@/hooks/visits/useDiary';
import { useLanguage } from '@/lib/accounts/language';
import type { Application, Terms } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { SectionLabel } from '../ui/forms/Field';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { TextField } from '../ui/forms/TextField';
import { FormSheet } from '../ui/overlays/FormSheet';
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

export function ApplySheet({ requestId, window, editing, earlier, onClose }: ApplySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const now = useNow();
  const times = suggestedTimes(window, useDiary(requestId) ?? EMPTY_DIARY, now);
  const terms = editing ?? earlier;
  const { greeting, usualConditions, send, edit } = useApplying();
  useWake(editing ? 'editApplication' : 'applyToRequest');
  const { withMaterials, callOutLei, warrantyMonths } = terms ? (terms.conditions ?? {}) : usualConditions;
  const initialValues = {
    proposedAt: editing?.proposedAt ?? times[0] ?? window.windowEnd,
    estimate:
      (isPriced(terms?.estimate) || terms?.estimate?.kind === 'free'
        ? priceWords(terms.estimate, language)
        : null) ?? '',
    afterInspection: terms?.estimate?.kind === 'after_inspection',
    message: terms?.message ?? greeting,
    withMaterials,
    callOutLei: callOutLei === undefined ? '' : leiWords([callOutLei], language),
    warrantyMonths,
  };
  const form = useForm({
    schema: applicationSchemaFor(window),
    initialValues,
    toInput: ({ proposedAt, estimate, afterInspection, message, ...conditions }) => ({
      conditions,
      requestId,
      message,
      proposedAt: proposedAt.toISOString(),
      estimate: afterInspection ? { kind: 'after_inspection' } : estimate,
    }),
    onSubmit: (input) => (editing ? edit : send)(input).then(onClose),
  });
  useStoredValues(form, editing ? initialValues : null, ['estimate', 'afterInspection']);

  return (
    <FormSheet
      title={t('jobs.application.title')}
      form={form}
      onClose={onClose}
      submitLabel={t(editing ? 'common.save' : 'jobs.apply.send')}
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
          autoCapitalize="none"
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
      <SectionLabel title={t('prices.form.conditions')} />
      <ChipChoice
        label={t('prices.form.materials')}
        options={[
          { value: true, label: t('prices.withMaterials') },
          { value: false, label: t('prices.withoutMaterials') },
        ]}
        {...form.field('withMaterials')}
      />
      <TextField
        label={t('prices.form.callOut')}
        hint={t('prices.form.callOutHint')}
        keyboardType="decimal-pad"
        {...form.field('callOutLei')}
        error={form.errorOf('conditions.callOutLei')}
      />
      <ChipChoice
        label={t('prices.form.warranty')}
        options={WARRANTY_MONTHS.offered.map((count) => ({
          value: count,
          label: t('prices.months', { count }),
        }))}
        {...form.field('warrantyMonths')}
      />
    </FormSheet>
  );
}
