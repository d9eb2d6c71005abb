import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaSelects } from '@/components/places/AreaSelects';
import { PlaceSearch } from '@/components/places/PlaceSearch';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { SPECIFIC_AUTHORISATIONS } from '@/constants/categories';
import { RADII_KM, TOP_RATED_MIN_REVIEWS } from '@/constants/limits';
import { SERVICE_NAMES } from '@/constants/services';
import { DEFAULT_FILTERS, withArea, withCategories } from '@/domain/find/search';
import { servicesIn } from '@/domain/services/choice';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Authorisation } from '@/types/category';
import type { Area } from '@/types/place';
import type { Filters } from '@/types/search';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { SectionLabel } from '../ui/forms/Field';
import { Select } from '../ui/forms/Select';
import { SwitchRow } from '../ui/forms/SwitchRow';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';
import type { FilterProps } from './filterProps';
import { RankingHelp } from './RankingHelp';
import { TradeGrid } from './TradeGrid';

export function FilterSheet({
  filters,
  ownRadiusKm,
  onChange,
  onClose,
}: FilterProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(filters);
  const [chosenRadiusKm, setChosenRadiusKm] = useState(ownRadiusKm);

  const change = (changed: Partial<Filters>): void => {
    setDraft({ ...draft, ...changed });
    setChosenRadiusKm(changed.radiusKm ?? chosenRadiusKm);
  };
  const chooseArea = (area: Area): void => setDraft(withArea(draft, area, chosenRadiusKm));
  const reset = (): void => change(DEFAULT_FILTERS);
  const apply = (): void => {
    onClose();
    onChange(draft);
  };

  const offered = draft.categories.length > 0 ? servicesIn(draft.categories) : SERVICE_NAMES;

  const actions = (
    <>
      <Button grow variant="quiet" label={t('find.filters.reset')} onPress={reset} />
      <Button grow variant="accent" label={t('find.filters.apply')} onPress={apply} />
    </>
  );
  return (
    <Sheet title={t('find.filters.title')} onClose={onClose} actions={actions}>
      <SectionLabel title={t('find.filters.radius')} />
      <Row wrap gap="xs" role="radiogroup" aria-label={t('find.filters.radius')}>
        {RADII_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="radio"
            label={format.distance(radiusKm)}
            selected={radiusKm === draft.radiusKm}
            onPress={() => change({ radiusKm })}
          />
        ))}
      </Row>

      <SectionLabel title={t('find.filters.categories')} />
      <TradeGrid
        value={draft.categories}
        onChange={(categories) => setDraft(withCategories(draft, categories))}
      />
      <Select
        label={t('services.label')}
        placeholder={t('services.any')}
        options={offered.map((value) => ({ value, label: t(`services.names.${value}.label`) }))}
        value={draft.service ?? ''}
        onChange={(chosen) => change({ service: offered.find((service) => service === chosen) })}
      />

      <SectionLabel title={t('find.filters.installers')} />
      <SwitchRow
        label={t('availability.workingNow')}
        hint={t('find.filters.workingNowHint')}
        value={draft.workingNow}
        onChange={(workingNow) => change({ workingNow })}
      />
      <SwitchRow
        label={t('availability.emergencies')}
        hint={t('find.filters.emergenciesHint')}
        value={draft.emergencies}
        onChange={(emergencies) => change({ emergencies })}
      />
      {draft.workingNow && draft.emergencies && <Text variant="meta">{t('find.filters.either')}</Text>}
      <SwitchRow
        label={t('find.topRated')}
        hint={t('find.filters.topRatedHint', {
          reviews: t('rating.reviews', { count: TOP_RATED_MIN_REVIEWS }),
        })}
        value={draft.order === 'topRated'}
        onChange={(isOn) => change({ order: isOn ? 'topRated' : 'nearest' })}
      />
      <ChipChoice<Authorisation>
        label={t('services.authorisation')}
        options={SPECIFIC_AUTHORISATIONS.map((value) => ({
          value,
          label: t(`authorisations.${value}.name`),
        }))}
        value={draft.authorisation}
        onChange={(authorisation) => change({ authorisation })}
      />

      <SectionLabel title={t('find.filters.area')} />
      <PlaceSearch
        county={draft.area.county}
        onPick={({ place: { county, id } }) => chooseArea({ county, placeId: id })}
      />
      <AreaSelects optional value={draft.area} onChange={chooseArea} />
      <RankingHelp inPlace />
    </Sheet>
  );
}
