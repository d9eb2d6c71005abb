import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import { Revealed } from '@/components/ui/Scroller';
import type { RequestDraft } from '@/domain/requestDraft';
import type { Form } from '@/hooks/useForm';
import { FaultFields } from './FaultFields';
import { HomeFields } from './HomeFields';
import { TargetNotice } from './TargetNotice';
import { WindowFields } from './WindowFields';

type RequestFormCardProps = { form: Form<RequestDraft>; submitLabel: string; onSubmit(): void };

/** `inputs` are the names under which the section's problems are reported. */
const SECTIONS = [
  { name: 'what', Fields: FaultFields, inputs: ['category', 'title', 'description', 'photoKeys'] },
  { name: 'where', Fields: HomeFields, inputs: ['placeId', 'address'] },
  { name: 'when', Fields: WindowFields, inputs: ['windowStart', 'windowEnd'] },
] as const;

export function RequestFormCard({ form, submitLabel, onSubmit }: RequestFormCardProps): ReactElement {
  const { t } = useTranslation();
  const { targetInstallerId } = form.values;
  const [attempts, setAttempts] = useState(0);
  const firstFaulty = SECTIONS.find(({ inputs }) => inputs.some(form.errorOf));

  const submit = (): void => {
    setAttempts(attempts + 1);
    onSubmit();
  };

  return (
    <Card>
      {targetInstallerId !== null && (
        <TargetNotice
          installerId={targetInstallerId}
          onRemove={() => form.change({ targetInstallerId: null })}
        />
      )}
      {SECTIONS.map((section) => (
        <Revealed key={section.name} cue={form.isSubmitting ? null : attempts} when={section === firstFaulty}>
          <SectionLabel title={t(`requests.form.${section.name}`)} />
          <section.Fields form={form} />
        </Revealed>
      ))}
      <Button label={submitLabel} busy={form.isSubmitting} onPress={submit} />
    </Card>
  );
}
