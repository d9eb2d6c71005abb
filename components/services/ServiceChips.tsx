import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@/constants/categories';
import { SERVICES, type Service } from '@/constants/services';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/forms/Field';
import { Row } from '../ui/Layout';

type ServiceChipsProps = {
  role: 'radio' | 'checkbox';
  services: Service[];
  chosen: Service[];
  onPress(service: Service): void;
};

/** Services under their categories. */
export function ServiceChips({ role, services, chosen, onPress }: ServiceChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return CATEGORIES.flatMap((category) => {
    const own = services.filter((service) => SERVICES[service].category === category);
    const label = t(`categories.${category}.name`);
    return own.length === 0 ? (
      []
    ) : (
      <Field key={category} label={label}>
        <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
          {own.map((service) => (
            <Chip
              key={service}
              role={role}
              label={t(`services.names.${service}.label`)}
              selected={chosen.includes(service)}
              onPress={() => onPress(service)}
            />
          ))}
        </Row>
      </Field>
    );
  });
}
