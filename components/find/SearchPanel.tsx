import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVICES, type Service } from '@/constants/services';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { withCategories } from '@/domain/find/search';
import { searchWork } from '@/domain/services/search';
import type { FindChoices } from '@/hooks/find/useFindChoices';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useFormat } from '@/hooks/ui/useFormat';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { ChosenLocation } from '@/types/place';
import type { Origin } from '@/types/search';
import { SearchNearHome } from '../homes/HomeChips';
import { useViewChoice, type ResultsView } from '../map/ViewToggle';
import { LikelyTowns } from '../places/LikelyTowns';
import { LocationPicker } from '../places/LocationPicker';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldButton } from '../ui/forms/FieldButton';
import type { IconName } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { NameSearch } from './NameSearch';
import { TradeGrid } from './TradeGrid';

type SearchPanelProps = FindChoices & {
  origin: Origin;
  view: ResultsView;
  onChangeView(view: ResultsView): void;
};

const ORIGIN_WIDTH = 160;
const SERVICES_SUGGESTED = 4;

export function SearchPanel(props: SearchPanelProps): ReactElement {
  const { origin, failure, moveTo, filters, ownRadiusKm, setFilters, view } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const fontScale = useFontScale();
  const chooseView = useViewChoice(props.onChangeView);
  const [sheet, setSheet] = useState<'origin' | 'filters' | null>(null);
  const [isNaming, setIsNaming] = useState(Boolean(filters.name));
  const filterProps = { filters, ownRadiusKm, onChange: setFilters };
  const otherView = view === 'list' ? 'map' : 'list';

  const close = (): void => setSheet(null);
  const chooseOrigin = (location: ChosenLocation): void => {
    close();
    moveTo(location);
  };
  const searchName = (typed: string): void => {
    const { name: _, ...others } = filters;
    setFilters(typed.trim() ? { ...others, name: typed } : others);
  };
  const toggleNaming = (): void => {
    setIsNaming(!isNaming);
    searchName('');
  };
  const services = filters.name ? searchWork(filters.name).services.slice(0, SERVICES_SUGGESTED) : [];
  const chooseService = (service: Service): void => {
    const { name: _, ...others } = filters;
    setIsNaming(false);
    setFilters({ ...others, service, categories: [SERVICES[service].category] });
  };
  const tool = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Button iconOnly variant="outline" icon={icon} label={label} style={styles.tool} onPress={onPress} />
  );

  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        <View style={[styles.origin, { flexBasis: ORIGIN_WIDTH * fontScale }]}>
          <FieldButton
            small
            icon={origin.source === 'device' ? 'navigation' : 'map-pin'}
            label={t('find.origin.label')}
            value={`${origin.village ?? origin.city} · ${format.distance(filters.radiusKm)}`}
            placeholder={t('places.chooseCity')}
            onPress={() => setSheet('origin')}
          />
        </View>
        {isNaming
          ? tool('x', t('find.name.close'), toggleNaming)
          : tool('search', t('find.name.open'), toggleNaming)}
        {tool('sliders', t('find.filters.title'), () => setSheet('filters'))}
        {tool(otherView, t(`common.${otherView}`), () => chooseView(otherView))}
      </Row>
      {failure && <IconLine icon="alert-circle" text={t('find.origin.lastKnown')} />}
      {isNaming && <NameSearch value={filters.name ?? ''} onChange={searchName} />}
      {services.length > 0 && (
        <Row wrap>
          {services.map((service) => (
            <Chip
              key={service}
              role="button"
              icon="filter"
              label={t(`services.names.${service}.label`)}
              selected={false}
              onPress={() => chooseService(service)}
            />
          ))}
        </Row>
      )}
      <TradeGrid
        aboveResults
        value={filters.categories}
        onChange={(categories) => setFilters(withCategories(filters, categories))}
      />
      <ActiveFilters {...filterProps} />

      {sheet === 'origin' && (
        <Sheet title={t('find.origin.label')} onClose={close}>
          <SearchNearHome onChoose={chooseOrigin} />
          {origin.source === 'device' && <LikelyTowns value={origin} onChange={chooseOrigin} />}
          <LocationPicker onChoose={chooseOrigin} />
        </Sheet>
      )}
      {sheet === 'filters' && <FilterSheet {...filterProps} onClose={close} />}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The tools widen only once they have a line to themselves.
  origin: { flexGrow: 100, flexShrink: 1 },
  tool: {
    flexGrow: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.input,
    borderColor: colors.chipBorder,
  },
}));
