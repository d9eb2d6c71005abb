import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { OFFER_ORDERS, type OfferOrder } from '@/domain/offerOrder';

type OffersHeadingProps = {
  count: number;
  isSortable: boolean;
  order: OfferOrder;
  onSort(order: OfferOrder): void;
};

export function OffersHeading({ count, isSortable, order, onSort }: OffersHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="cardTitle" heading={2} aria-live="polite">
        {t('requests.offers.count', { count })}
      </Text>
      {isSortable && (
        <ChipStrip>
          {OFFER_ORDERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`requests.offers.orders.${option}`)}
              selected={option === order}
              onPress={() => onSort(option)}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
