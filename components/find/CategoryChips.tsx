import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/categories';
import type { Category } from '@/types/category';
import type { FilterProps } from './filterProps';

export function CategoryChips({ filters, onChange }: FilterProps): ReactElement[] {
  const { t } = useTranslation();
  const isChosen = (category: Category): boolean => filters.categories.includes(category);
  const toggle = (toggled: Category): void =>
    onChange({ ...filters, categories: CATEGORIES.filter((each) => isChosen(each) !== (each === toggled)) });

  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      icon={CATEGORY_ICONS[category]}
      label={t(`categories.${category}.short`)}
      selected={isChosen(category)}
      onPress={() => toggle(category)}
    />
  ));
}
