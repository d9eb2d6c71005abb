import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_DAYS } from '@/constants/homes';
import type { HomeCheck } from '@/domain/homes/checks';
import { checkDatesSchema } from '@/domain/homes/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { callServer } from '@/lib/server/callServer';
import { DayField } from '../ui/forms/DayField';
import { IconLine } from '../ui/IconLine';
import { FormSheet } from '../ui/overlays/FormSheet';

export function CheckSheet({ check, onClose }: { check: HomeCheck; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const stored = { doneOn: check.doneOn ?? '', certifiedUntil: check.certifiedUntil ?? '' };
  const form = useForm({
    initialValues: stored,
    schema: checkDatesSchema,
    toInput: (dates) => ({ ...dates, id: check.appliance.id, check: check.check }),
    onSubmit: (input) =>
      callServer('changeHome', { ...input, homeId: check.home.id, action: 'date_check' }).then(onClose),
  });
  useStoredValues(form, stored, ['doneOn', 'certifiedUntil']);

  const changeDoneOn = (doneOn: string): void => {
    // A later check comes with a certificate of its own.
    const isOutdated =
      stored.doneOn !== '' && doneOn > stored.doneOn && form.values.certifiedUntil === stored.certifiedUntil;
    form.change({ doneOn, ...(isOutdated && { certifiedUntil: '' }) });
  };

  return (
    <FormSheet
      title={t(`homes.checks.${check.check}.title`)}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      <DayField label={t('homes.dates.doneOn')} {...form.field('doneOn')} onChange={changeDoneOn} />
      <DayField
        label={t('homes.dates.certifiedUntil')}
        hint={t('homes.dates.certifiedHint')}
        {...form.field('certifiedUntil')}
      />
      <IconLine icon="book-open" text={t(`homes.checks.${check.check}.rule`)} />
      <IconLine
        icon="bell"
        text={t('homes.dates.reminders', { first: REMINDER_DAYS[0], second: REMINDER_DAYS[1] })}
      />
    </FormSheet>
  );
}
