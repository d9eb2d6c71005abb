import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

export function UrgentPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="late" label={t('jobs.card.urgent')} />;
}
