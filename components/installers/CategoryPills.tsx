import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import type { Category } from '@/types/category';

type CategoryPillsProps = { categories: Category[]; sought: Category[]; room: number };

/** As many trades as there is room for, those being sought first, and a count of the rest. */
export function CategoryPills({ categories, sought, room }: CategoryPillsProps): ReactElement {
  const { t } = useTranslation();
  const ordered = new Set([...sought.filter((category) => categories.includes(category)), ...categories]);
  const names = [...ordered].map((category) => t(`categories.${category}.short`));
  const rest = names.length > room ? ` +${names.length - room}` : '';
  return (
    <Row accessible role="img" aria-label={names.join(', ')} wrap gap="xs">
      {names.slice(0, room).map((name, index) => (
        <Pill key={name} label={index === room - 1 ? name + rest : name} />
      ))}
    </Row>
  );
}
