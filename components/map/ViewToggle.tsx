import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';
import { showToast } from '@/lib/ui/toast';
import { canShowMap } from './PinMap';

export type ResultsView = 'list' | 'map';

type ViewToggleProps = { value: ResultsView; onChange(view: ResultsView): void };

/** In a build that has no map, choosing it says so and keeps the list. */
export function useViewChoice(onChange: ViewToggleProps['onChange']): ViewToggleProps['onChange'] {
  const { t } = useTranslation();
  return (view) => (view === 'list' || canShowMap() ? onChange(view) : showToast(t('places.mapUnavailable')));
}

export function ViewToggle({ value, onChange }: ViewToggleProps): ReactElement {
  const { t } = useTranslation();
  const options = (['list', 'map'] as const).map((view) => ({
    value: view,
    icon: view,
    label: t(`common.${view}`),
  }));
  return <Segments options={options} value={value} onChange={useViewChoice(onChange)} />;
}
