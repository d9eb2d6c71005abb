import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOP_RATED_MIN_REVIEWS } from '@/constants/limits';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';

const TOPICS = ['nearest', 'topRated', 'listed', 'unpaid'] as const;

function Topics(): ReactElement[] {
  const { t } = useTranslation();
  const reviews = t('rating.reviews', { count: TOP_RATED_MIN_REVIEWS });
  return TOPICS.map((topic) => (
    <Column key={topic} gap="xs">
      <Text variant="section" heading={2}>
        {t(`find.ranking.${topic}.title`)}
      </Text>
      <Text>{t(`find.ranking.${topic}.text`, { reviews })}</Text>
    </Column>
  ));
}

/** A link to how results are ranked. Inside a sheet it unfolds `inPlace`. */
export function RankingHelp({ inPlace }: { inPlace?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="link" icon="info" label={t('find.ranking.title')} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && inPlace && <Topics />}
      {isOpen && !inPlace && (
        <Sheet title={t('find.ranking.title')} onClose={() => setIsOpen(false)}>
          <Topics />
        </Sheet>
      )}
    </>
  );
}
