import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { percent } from '@/domain/figures/counts';
import { useMarketTotals } from '@/hooks/market/useMarket';
import { useFormat } from '@/hooks/ui/useFormat';
import type { MarketWeek } from '@/types/market';
import { ColumnChart } from '../figures/Charts';
import { Card } from '../ui/Card';
import { List } from '../ui/lists/List';
import { Text } from '../ui/Text';

type Measure = {
  name: 'answered' | 'wait' | 'completed' | 'posted';
  unit: 'percent' | 'minutes' | 'requests';
  of(week: MarketWeek): number | null;
};

const MEASURES: Measure[] = [
  { name: 'answered', unit: 'percent', of: ({ answered, posted }) => percent(answered, posted) },
  { name: 'wait', unit: 'minutes', of: ({ waitMinutes }) => waitMinutes },
  { name: 'completed', unit: 'percent', of: ({ completed, posted }) => percent(completed, posted) },
  { name: 'posted', unit: 'requests', of: ({ posted }) => posted },
];

function written(value: number, unit: Measure['unit'], t: TFunction): string {
  if (unit !== 'minutes') return unit === 'percent' ? `${value}%` : String(value);
  if (value < minutesInHour) return t('figures.wait.minutes', { count: value });
  return value < minutesInDay
    ? t('figures.wait.hours', { count: value / minutesInHour })
    : t('figures.wait.days', { count: value / minutesInDay });
}

export function WeeklyCharts(): ReactElement {
  const { t } = useTranslation();
  const { data: weeks, error, refetch } = useMarketTotals('weeks');
  const hasRequests = weeks?.some(({ posted }) => posted > 0);
  return (
    <List
      source={{
        error,
        refetch,
        data: weeks && (hasRequests ? MEASURES.map((measure) => ({ measure, weeks })) : []),
      }}
      header={hasRequests && <Text variant="meta">{t('figures.market.weeks.explanation')}</Text>}
      keyOf={({ measure }) => measure.name}
      renderRow={(chart) => <WeeklyChart {...chart} />}
      empty={{ icon: 'bar-chart-2', title: t('figures.market.empty.weeks') }}
    />
  );
}

function WeeklyChart({ measure, weeks }: { measure: Measure; weeks: MarketWeek[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, unit } = measure;
  const bars = weeks.map((week) => {
    const value = measure.of(week);
    const text = value === null ? null : written(value, unit, t);
    return {
      label: `${Number(week.monday.slice(8))}/${week.monday.slice(5, 7)}`,
      value: value ?? 0,
      text: text ?? '–',
      spoken: t('figures.market.weeks.spoken', {
        date: format.date(week.monday),
        value: text ?? t('figures.market.weeks.nothing'),
      }),
      // This week is not over.
      quiet: week === weeks.at(-1),
    };
  });
  return (
    <Card gap="sm" title={t(`figures.market.weeks.${name}.title`)} testID={`chart-${name}`}>
      <Text variant="meta">{t(`figures.market.weeks.${name}.hint`)}</Text>
      <ColumnChart bars={bars} full={unit === 'percent' ? 100 : undefined} />
    </Card>
  );
}
