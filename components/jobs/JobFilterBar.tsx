import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { CATEGORY_ICONS } from '@/constants/categories';
import { RADII_KM } from '@/constants/limits';
import { useFormat } from '@/hooks/ui/useFormat';
import type { JobFilters, WorkArea } from '@/types/job';

type JobFilterBarProps = { area: WorkArea; value: JobFilters; onChange(filters: JobFilters): void };

export function JobFilterBar({ area, value, onChange }: JobFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const distanceOf = (radiusKm: number | null): string => format.distance(radiusKm ?? area.radiusKm);
  const chooseRadius = (radiusKm: number | null): void => {
    onChange({ ...value, radiusKm });
    setIsChoosingRadius(false);
  };

  return (
    <>
      <ChipStrip>
        {/* First, so that many categories cannot push it out of sight. */}
        <Chip
          role="button"
          icon="navigation"
          label={distanceOf(value.radiusKm)}
          selected={value.radiusKm !== null}
          onPress={() => setIsChoosingRadius(true)}
        />
        <Row role="radiogroup" aria-label={t('jobs.filters.category')}>
          {[null, ...area.categories].map((category) => (
            <Chip
              key={String(category)}
              role="radio"
              icon={category ? CATEGORY_ICONS[category] : undefined}
              label={category ? t(`categories.${category}.short`) : t('jobs.filters.all')}
              selected={value.category === category}
              onPress={() => onChange({ ...value, category })}
            />
          ))}
        </Row>
      </ChipStrip>
      {isChoosingRadius && (
        <Sheet title={t('jobs.filters.distance')} onClose={() => setIsChoosingRadius(false)}>
          <Column role="radiogroup" gap="sm">
            {[...RADII_KM.filter((km) => km < area.radiusKm), null].map((km) => (
              <ChoiceCard
                key={String(km)}
                label={t(km ? 'jobs.filters.within' : 'jobs.filters.wholeArea', { distance: distanceOf(km) })}
                selected={value.radiusKm === km}
                onPress={() => chooseRadius(km)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
