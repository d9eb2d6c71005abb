import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { entrySchema } from '@/domain/agenda/schema';
import { displacedBy, obstacleIn } from '@/domain/agenda/workload';
import { formatPhone } from '@/domain/input/phones';
import { useDecision } from '@/hooks/forms/useDecision';
import { useForm } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useWorkload } from '@/hooks/visits/useDiary';
import { changeAgenda } from '@/lib/agenda/changeAgenda';
import { callServer } from '@/lib/server/callServer';
import type { AgendaEntry } from '@/types/agenda';
import { ClashNotice } from '../applications/ClashWarning';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { TextField } from '../ui/forms/TextField';
import { FormSheet } from '../ui/overlays/FormSheet';
import { AffectedPlans } from './AffectedPlans';
import { DaysFields, HoursFields } from './SpanFields';

/** A new entry comes with its id, so that a retry finds the first attempt. */
type EntrySheetProps = { entry: AgendaEntry; onClose(): void; onSaved(start: Date): void };

function valuesOf(entry: AgendaEntry): AgendaEntry & { phone: string } {
  return { ...entry, phone: entry.phone ? formatPhone(entry.phone) : '' };
}

export function EntrySheet({ entry, onClose, onSaved }: EntrySheetProps): ReactElement {
  const { id, kind } = entry;
  const { t } = useTranslation();
  const { technicians, entries } = useWorkload();
  const form = useForm({
    schema: entrySchema,
    initialValues: valuesOf(entry),
    toInput: (values) => ({ ...values, start: values.start.toISOString(), end: values.end.toISOString() }),
    onSubmit: async (input) => {
      await changeAgenda({ action: 'save_entry', ...input }, t('agenda.entry.saved'));
      onSaved(new Date(input.start));
      onClose();
    },
  });
  const stored = entries.find((one) => one.id === id);
  useStoredValues(form, stored ? valuesOf(stored) : null, ['start', 'end']);
  const removal = useDecision(
    {
      title: t(`agenda.${kind}.removeTitle`),
      message: t('agenda.entry.removeMessage'),
      confirmLabel: t('agenda.entry.removeConfirm'),
      cancelLabel: t('agenda.keep'),
      destructive: true,
    },
    () => callServer('changeAgenda', { action: 'remove_entry', id }).then(onClose),
    t('agenda.entry.removed'),
  );
  const isAppointment = kind === 'appointment';
  const When = isAppointment ? HoursFields : DaysFields;

  return (
    <FormSheet title={t(`agenda.${kind}.name`)} form={form} onClose={onClose} submitLabel={t('common.save')}>
      <TextField
        required={isAppointment}
        label={t(`agenda.${kind}.title`)}
        placeholder={t(`agenda.${kind}.example`)}
        hint={t(`agenda.${kind}.hint`)}
        {...form.field('title')}
      />
      <When value={form.values} onChange={form.change} error={form.errorOf('end') ?? form.errorOf('start')} />
      {technicians.length > 0 && (
        <ChipChoice<string | null>
          label={t(`agenda.${kind}.who`)}
          options={[
            { value: null, label: t(`agenda.${kind}.nobody`) },
            ...technicians.map((technician) => ({ value: technician.id, label: technician.name })),
          ]}
          value={form.values.technicianId}
          onChange={(technicianId = null) => form.change({ technicianId })}
        />
      )}
      <EntryClashes entry={form.values} />
      {isAppointment && (
        <>
          <TextField label={t('agenda.entry.address')} autoComplete="off" {...form.field('address')} />
          <TextField
            label={t('agenda.entry.phone')}
            keyboardType="phone-pad"
            autoComplete="off"
            {...form.field('phone')}
          />
        </>
      )}
      {stored && (
        <Button small variant="dangerTinted" icon="trash-2" label={t('agenda.entry.remove')} {...removal} />
      )}
    </FormSheet>
  );
}

function EntryClashes({ entry }: { entry: AgendaEntry }): ReactElement | null {
  const { t } = useTranslation();
  const workload = useWorkload();
  if (entry.kind === 'appointment') {
    const clash = obstacleIn(workload, entry);
    return clash && <ClashNotice announced clash={clash} />;
  }
  return (
    <AffectedPlans
      plans={displacedBy(entry, workload)}
      title={t('agenda.time_off.clashTitle')}
      advice={t('agenda.time_off.clashMessage')}
    />
  );
}
