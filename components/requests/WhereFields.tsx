import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_OPENER_YET, typedOpener } from '@/domain/homes/door';
import { carrying } from '@/domain/homes/fillings';
import { isForeignNumber } from '@/domain/input/phones';
import { atHome, homeAt, type Doorstep, type RequestDraft } from '@/domain/requests/draft';
import { useAccount } from '@/hooks/accounts/useAccount';
import type { Form } from '@/hooks/forms/useForm';
import { useHomes, useKnownHome } from '@/hooks/homes/useHomes';
import type { Home } from '@/types/home';
import { ApplianceFields } from '../homes/ApplianceFields';
import { HomeChips } from '../homes/HomeChips';
import { OpenerFields } from '../homes/OpenerFields';
import { IconLine } from '../ui/IconLine';
import { DoorstepFields } from './DoorstepFields';

/** A saved home in one tap, or any address. */
export function WhereFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const homes = useHomes();
  const home = useKnownHome(values.homeId);
  const isAbroad = isForeignNumber(useAccount().phone);
  // Counts the homes chosen, so that each folds the fields again.
  const [choices, setChoices] = useState(0);
  const [asksForOpener, setAsksForOpener] = useState(false);
  if (!asksForOpener && ((isAbroad && !values.opener?.phone) || form.errorOf('opener')))
    setAsksForOpener(true);

  const noAppliance = carrying(undefined, values.photos);
  const choose = (chosen: Home): void => {
    const opener = typedOpener(chosen.opener) ?? (isAbroad ? NO_OPENER_YET : null);
    form.change({ ...atHome(chosen), opener, ...(chosen.id !== values.homeId && noAppliance) });
    setChoices(choices + 1);
    setAsksForOpener(false);
  };
  const move = (doorstep: Partial<Doorstep>): void => {
    const homeId = homeAt(homes ?? [], { ...values, ...doorstep })?.id ?? null;
    // A home's tenant does not open the door of another address.
    const leaving = home &&
      homeId !== home.id && {
        ...noAppliance,
        ...(isEqual(values.opener, typedOpener(home.opener)) && { opener: isAbroad ? NO_OPENER_YET : null }),
      };
    form.change({ ...doorstep, homeId, ...leaving });
  };
  const openerFields = <OpenerFields form={form} required={isAbroad} />;

  return (
    <>
      <HomeChips chosenId={values.homeId} onChoose={choose} />
      <DoorstepFields key={choices} form={{ ...form, change: move }}>
        {!asksForOpener && openerFields}
      </DoorstepFields>
      {asksForOpener
        ? openerFields
        : Boolean(values.opener?.name) && (
            <IconLine icon="key" text={t('homes.opener.line', { name: values.opener?.name })} />
          )}
      {home && <ApplianceFields home={home} form={form} />}
    </>
  );
}
