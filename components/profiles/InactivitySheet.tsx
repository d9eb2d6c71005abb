import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { plannedInactivity, weekAwayFrom } from '@/domain/profiles/availability';
import { inactiveRangeSchema } from '@/domain/profiles/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useSaveInactivity } from '@/hooks/profiles/useSaveProfile';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { FormSheet } from '../ui/overlays/FormSheet';
import { InactiveRangeFields } from './InactiveRangeFields';

type InactivitySheetProps = { profile: InstallerProfile; onClose(): void };

export function InactivitySheet({ profile, onClose }: InactivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const today = wallClock(useNow()).day;
  const save = useSaveInactivity(profile);
  const form = useForm({
    initialValues: plannedInactivity(profile, today) ?? weekAwayFrom(today),
    schema: inactiveRangeSchema,
    onSubmit: (range) => save(range).then(onClose),
  });
  return (
    <FormSheet
      title={t('profile.inactivity.start')}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      <InactiveRangeFields from={form.field('inactiveFrom')} until={form.field('inactiveUntil')} />
    </FormSheet>
  );
}
