import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { APPLICATION_ORDERS, type ApplicationOrder } from '@/domain/applications/order';

type ApplicationsHeadingProps = {
  title: string;
  isSortable: boolean;
  order: ApplicationOrder;
  onSort(order: ApplicationOrder): void;
};

export function ApplicationsHeading({
  title,
  isSortable,
  order,
  onSort,
}: ApplicationsHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="cardTitle" heading={2} aria-live="polite">
        {title}
      </Text>
      {isSortable && (
        <ChipStrip>
          {APPLICATION_ORDERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`requests.applications.orders.${option}`)}
              selected={option === order}
              onPress={() => onSort(option)}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
