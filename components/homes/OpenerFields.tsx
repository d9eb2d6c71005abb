import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_OPENER_YET } from '@/domain/homes/door';
import type { Whereabouts } from '@/domain/requests/draft';
import type { Form } from '@/hooks/forms/useForm';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { TextField } from '../ui/forms/TextField';
import { Notice } from '../ui/Notice';

type OpenerFieldsProps = {
  form: Pick<Form<Pick<Whereabouts, 'opener'>>, 'values' | 'errorOf' | 'change'>;
  /** For a request from a household whose own number is foreign. */
  required?: boolean;
};

export function OpenerFields({ form, required }: OpenerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { opener } = form.values;
  // What was typed comes back with the switch.
  const [setAside, putAside] = useState(NO_OPENER_YET);
  const toggle = (): void => {
    if (opener) putAside(opener);
    form.change({ opener: opener ? null : setAside });
  };

  return (
    <>
      {required ? (
        <Notice tone="info" icon="phone" message={t('refusals.opener_needed')} />
      ) : (
        <SwitchRow
          label={t('homes.opener.other')}
          hint={t('homes.opener.hint')}
          value={Boolean(opener)}
          onChange={toggle}
        />
      )}
      {opener && (
        <>
          <TextField
            required
            label={t('homes.opener.name')}
            placeholder={t('homes.opener.nameExample')}
            autoCapitalize="words"
            value={opener.name}
            error={form.errorOf('opener.name')}
            onChange={(name) => form.change({ opener: { ...opener, name } })}
          />
          <TextField
            required
            label={t('homes.opener.phone')}
            inputMode="tel"
            value={opener.phone}
            error={form.errorOf('opener.phone')}
            onChange={(phone) => form.change({ opener: { ...opener, phone } })}
          />
        </>
      )}
    </>
  );
}
