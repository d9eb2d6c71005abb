import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationPicker } from '@/components/places/LocationPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipStrip } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { FieldButton } from '../ui/forms/FieldButton';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { CARD_PADDING } from '@/constants/theme';
import type { FindChoices } from '@/hooks/find/useFindChoices';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Origin } from '@/types/search';
import { ActiveFilters } from './ActiveFilters';
import { CategoryChips } from './CategoryChips';
import { FilterSheet } from './FilterSheet';

type SearchPanelProps = FindChoices & { origin: Origin };

const ORIGIN_WIDTH = 160;

export function SearchPanel({
  origin,
  failure,
  moveTo,
  filters,
  setFilters,
}: SearchPanelProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fontScale = useFontScale();
  const [sheet, setSheet] = useState<'origin' | 'filters' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Card gap="sm">
      <Row wrap>
        <View style={[styles.origin, { flexBasis: ORIGIN_WIDTH * fontScale }]}>
          <FieldButton
            icon={origin.source === 'device' ? 'navigation' : 'map-pin'}
            label={t('find.origin.label')}
            value={`${origin.city} · ${format.distance(filters.radiusKm)}`}
            placeholder={t('places.chooseCity')}
            onPress={() => setSheet('origin')}
          />
        </View>
        <Button
          small
          variant="outline"
          icon="sliders"
          label={t('find.filters.title')}
          style={styles.filters}
          onPress={() => setSheet('filters')}
        />
      </Row>
      {failure && <IconLine icon="alert-circle" text={t('find.origin.lastKnown')} />}
      <ChipStrip inset={CARD_PADDING}>
        <CategoryChips filters={filters} onChange={setFilters} />
      </ChipStrip>
      <ActiveFilters filters={filters} onChange={setFilters} />

      {sheet === 'origin' && (
        <Sheet title={t('find.origin.label')} onClose={close}>
          <LocationPicker
            onChoose={(location) => {
              close();
              moveTo(location);
            }}
          />
        </Sheet>
      )}
      {sheet === 'filters' && <FilterSheet filters={filters} onChange={setFilters} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button widens only once it has a line to itself.
  origin: { flexGrow: 100, flexShrink: 1 },
  filters: { flexGrow: 1, alignSelf: 'stretch' },
});
