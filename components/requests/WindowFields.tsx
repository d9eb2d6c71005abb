import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Layout';
import { presetTiming, type RequestDraft } from '@/domain/requests/draft';
import { agreedWindow, WINDOW_PRESETS, withStart } from '@/domain/requests/window';
import type { Form } from '@/hooks/forms/useForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { serverNow } from '@/lib/server/clock';
import { FieldError } from '../ui/forms/Field';
import { MomentField } from '../ui/forms/MomentField';

export function WindowFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCustom = form.values.preset === null;

  if (form.values.agreed) {
    return (
      <MomentField
        {...form.field('windowStart')}
        label={t('homes.agreed.time')}
        hint={t('requests.form.romanianTime')}
        onChange={(at) => form.change(agreedWindow(at, serverNow()))}
      />
    );
  }
  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('requests.form.when')}>
        {WINDOW_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`requests.form.windows.${preset}`)}
            selected={form.values.preset === preset}
            onPress={() => form.change(presetTiming(preset, serverNow()))}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar"
          label={t('requests.form.windows.custom')}
          selected={isCustom}
          onPress={() => form.change({ preset: null })}
        />
      </Row>
      {isCustom ? (
        <>
          <MomentField
            {...form.field('windowStart')}
            label={t('requests.form.start')}
            onChange={(start) => form.change(withStart(form.values, start))}
          />
          <MomentField
            {...form.field('windowEnd')}
            label={t('requests.form.end')}
            hint={t('requests.form.romanianTime')}
          />
        </>
      ) : (
        <>
          <IconLine icon="clock" text={format.window(form.values)} />
          <FieldError message={form.errorOf('windowEnd')} />
        </>
      )}
    </>
  );
}
