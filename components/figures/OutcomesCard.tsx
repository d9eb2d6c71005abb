import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOSSES } from '@/constants/figures';
import type { ApplicationOutcome, Counts, Figure } from '@/types/figures';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BarChart } from './Charts';

export function OutcomesCard({ counts }: { counts: Counts<Figure> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countOf = (outcome: ApplicationOutcome): number => counts[outcome] ?? 0;
  const commonestFirst = [...LOSSES].sort((one, other) => countOf(other) - countOf(one));
  const outcomes: ApplicationOutcome[] = ['won', ...commonestFirst, 'waiting'];
  const bars = outcomes
    .filter((outcome) => countOf(outcome) > 0)
    .map((outcome) => ({
      label: t(`figures.outcomes.${outcome}`),
      value: countOf(outcome),
      quiet: outcome !== 'won',
    }));
  return (
    <Card title={t('figures.outcomes.title')}>
      {bars.length > 0 ? (
        <BarChart bars={bars} full={counts.applied} />
      ) : (
        <>
          <Text>{t('figures.outcomes.none')}</Text>
          <Button
            icon="briefcase"
            label={t('figures.seeJobs')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })}
          />
        </>
      )}
    </Card>
  );
}
