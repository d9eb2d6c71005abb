import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../ui/forms/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Star } from '@/components/ui/Star';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STARS } from '@/domain/reviews/ratings';
import { haptics } from '@/lib/device/haptics';

type StarPickerProps = { value: number; error?: string; onChange(stars: number): void };

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const chosen = STARS.find((stars) => stars === value);
  const choose = (stars: number): void => {
    haptics.choice();
    onChange(stars);
  };
  return (
    <Column centred gap="xs">
      <Row role="radiogroup" aria-label={t('reviews.form.rating')}>
        {STARS.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => choose(stars)}
          >
            <Star size={44} lit={stars <= value} />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant={chosen ? 'metaBold' : 'meta'}>
          {t(chosen ? `reviews.verdicts.stars${chosen}` : 'reviews.form.tapAStar')}
        </Text>
      )}
    </Column>
  );
}
