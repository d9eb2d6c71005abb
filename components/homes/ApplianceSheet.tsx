import { compact } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPLIANCE_KINDS } from '@/constants/homes';
import { applianceSchema } from '@/domain/homes/schema';
import { useDecision } from '@/hooks/forms/useDecision';
import { useForm, type Form } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useReleasedOnClose } from '@/hooks/photos/useReleasedOnClose';
import { finishUploads } from '@/lib/photos/uploads';
import { callServer } from '@/lib/server/callServer';
import type { Appliance } from '@/types/home';
import type { DraftPhoto } from '@/types/photo';
import { PhotoField } from '../photos/PhotoField';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { TextField } from '../ui/forms/TextField';
import { FormSheet } from '../ui/overlays/FormSheet';

type ApplianceSheetProps = { homeId: string; appliance?: Appliance; onClose(): void };

export function ApplianceSheet({ homeId, appliance, onClose }: ApplianceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => appliance?.id ?? randomUUID());
  const { kind, make = '', model = '', year, photoKey } = appliance ?? {};
  const stored = {
    kind,
    make,
    model,
    year: String(year ?? ''),
    photos: compact([photoKey]).map((key): DraftPhoto => ({ key })),
  };

  const form: Form<typeof stored> = useForm({
    initialValues: stored,
    schema: applianceSchema,
    toInput: (values) => ({ ...values, id, photoKey: values.photos[0]?.key }),
    onSubmit: async (input) => {
      await finishUploads(form.values.photos);
      await callServer('changeHome', { ...input, homeId, action: 'save_appliance' });
      onClose();
    },
  });
  useStoredValues(form, stored);
  useReleasedOnClose(form.values.photos);

  const removal = useDecision(
    { ...t('homes.appliance.removal', { returnObjects: true }), destructive: true },
    () => callServer('changeHome', { homeId, id, action: 'remove_appliance' }),
    t('homes.appliance.removed'),
  );

  return (
    <FormSheet
      title={t(kind ? `homes.kinds.${kind}` : 'homes.appliance.add')}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      {!appliance && (
        <ChipChoice
          label={t('homes.appliance.kind')}
          options={APPLIANCE_KINDS.map((value) => ({ value, label: t(`homes.kinds.${value}`) }))}
          {...form.field('kind')}
        />
      )}
      <TextField
        label={t('homes.appliance.make')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('make')}
      />
      <TextField label={t('homes.appliance.model')} autoCorrect={false} {...form.field('model')} />
      <TextField label={t('homes.appliance.year')} inputMode="numeric" {...form.field('year')} />
      <PhotoField label={t('homes.appliance.plate')} max={1} {...form.field('photos')} />
      {appliance && <Button {...removal} small variant="dangerTinted" label={t('homes.appliance.remove')} />}
    </FormSheet>
  );
}
