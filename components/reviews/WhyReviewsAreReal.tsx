import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { REVIEW_EDIT_DAYS } from '@/domain/reviews/schema';

const POINTS = [
  ['job', 'check-circle'],
  ['once', 'edit-2'],
  ['repeat', 'repeat'],
  ['unpaid', 'bar-chart-2'],
  ['moderated', 'shield'],
] as const;

export function WhyReviewsAreReal(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon="shield"
        label={t('reviews.whyReal.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reviews.whyReal.title')} onClose={() => setIsOpen(false)}>
          {POINTS.map(([point, icon]) => (
            <Row key={point} top gap="md">
              <Ornament>
                <Icon name={icon} color="accent" />
              </Ornament>
              <Column grow gap="none">
                <Text variant="label" color="heading">
                  {t(`reviews.whyReal.${point}.title`)}
                </Text>
                <Text>{t(`reviews.whyReal.${point}.text`, { days: REVIEW_EDIT_DAYS })}</Text>
              </Column>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}
