import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { findTechnician } from '@/domain/agenda/changes';
import { technicianSchema } from '@/domain/agenda/schema';
import { useDecision } from '@/hooks/forms/useDecision';
import { useForm } from '@/hooks/forms/useForm';
import { changeAgenda } from '@/lib/agenda/changeAgenda';
import { callServer } from '@/lib/server/callServer';
import type { Technician } from '@/types/agenda';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/TextField';
import { Column, Row } from '../ui/Layout';
import { FormSheet } from '../ui/overlays/FormSheet';
import { Text } from '../ui/Text';

type TechniciansSheetProps = { technicians: Technician[]; onClose(): void };
type TechnicianRowProps = { technician: Technician; onRename(): void };

function unnamed(): Technician {
  return { id: randomUUID(), name: '' };
}

/** A company's technicians, with one field that adds a name or corrects one. */
export function TechniciansSheet({ technicians, onClose }: TechniciansSheetProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [initialValues] = useState(unnamed);
  const form = useForm({
    schema: technicianSchema,
    initialValues,
    onSubmit: async (technician): Promise<void> => {
      await changeAgenda({ action: 'save_technician', ...technician }, t('agenda.team.saved'));
      form.reset(unnamed());
    },
  });
  const renamed = findTechnician(technicians, form.values.id);

  return (
    <FormSheet
      title={t('agenda.team.title')}
      form={form}
      onClose={onClose}
      submitLabel={t(renamed ? 'common.save' : 'agenda.team.add')}
    >
      <Text>{t('agenda.team.hint')}</Text>
      {technicians.length > 0 && (
        <Column role="list" gap="none">
          {technicians.map((technician) => (
            <TechnicianRow
              key={technician.id}
              technician={technician}
              onRename={() => {
                form.reset(technician);
                input.current?.focus();
              }}
            />
          ))}
        </Column>
      )}
      <TextField
        ref={input}
        label={renamed ? t('agenda.team.newName', { name: renamed.name }) : t('agenda.team.name')}
        hint={t('agenda.team.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      {renamed && (
        <Button variant="link" label={t('agenda.team.keepName')} onPress={() => form.reset(unnamed())} />
      )}
    </FormSheet>
  );
}

function TechnicianRow({ technician: { id, name }, onRename }: TechnicianRowProps): ReactElement {
  const { t } = useTranslation();
  const removal = useDecision(
    {
      title: t('agenda.team.removal.title', { name }),
      message: t('agenda.team.removal.message'),
      confirmLabel: t('agenda.team.removal.confirm'),
      cancelLabel: t('agenda.keep'),
      destructive: true,
    },
    () => callServer('changeAgenda', { action: 'remove_technician', id }),
    t('agenda.team.saved'),
  );
  return (
    <Row role="listitem" gap="none">
      <Column grow>
        <Text variant="section">{name}</Text>
      </Column>
      <Button
        iconOnly
        variant="plain"
        icon="edit-2"
        label={t('agenda.team.rename', { name })}
        onPress={onRename}
      />
      <Button
        iconOnly
        variant="plain"
        icon="trash-2"
        label={t('agenda.team.remove', { name })}
        {...removal}
      />
    </Row>
  );
}
