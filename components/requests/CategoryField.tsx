import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { Field } from '../ui/forms/Field';
import { FieldButton } from '../ui/forms/FieldButton';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/categories';
import type { Category } from '@/types/category';

type CategoryFieldProps = { value: Category | null; onChange(category: Category): void; error?: string };

export function CategoryField({ value, onChange, error }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('requests.form.category');

  const choose = (category: Category): void => {
    setIsOpen(false);
    onChange(category);
  };

  return (
    <Field required label={label} error={error}>
      <FieldButton
        label={label}
        icon={value ? CATEGORY_ICONS[value] : undefined}
        value={value ? t(`categories.${value}.name`) : undefined}
        placeholder={t('requests.form.chooseCategory')}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('requests.form.chooseCategory')} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={label} gap="sm">
            {CATEGORIES.map((category) => (
              <ChoiceCard
                key={category}
                icon={CATEGORY_ICONS[category]}
                label={t(`categories.${category}.name`)}
                hint={t(`categories.${category}.hint`)}
                selected={category === value}
                onPress={() => choose(category)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Field>
  );
}
