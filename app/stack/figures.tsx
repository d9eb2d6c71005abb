import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTiles } from '@/components/figures/FigureTiles';
import { OutcomesCard } from '@/components/figures/OutcomesCard';
import { TrackRecordCard } from '@/components/figures/TrackRecordCard';
import { Screen, ScrollBody } from '@/components/ui/frame/Screen';
import { LoadState, RefreshFailure } from '@/components/ui/lists/LoadState';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { FIGURES_MONTHS } from '@/constants/figures';
import { total } from '@/domain/figures/counts';
import { monthOf, shiftMonth } from '@/domain/figures/months';
import { useFigures } from '@/hooks/figures/useFigures';
import { useOwnProfile } from '@/hooks/installers/useInstaller';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';

const PERIODS = ['month', 'quarter', 'year'] as const;
const MONTHS_IN = { month: 1, quarter: 3, year: FIGURES_MONTHS };

export function FiguresScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const profile = useOwnProfile().data;
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('quarter');
  const first = shiftMonth(monthOf(useNow()), 1 - MONTHS_IN[period]);
  const months = figures.data?.filter(({ month }) => month >= first);
  const counts = months && total(months.map((month) => month.counts));
  return (
    <Screen title={t('figures.title')}>
      <ScrollBody>
        {counts ? (
          <>
            <RefreshFailure source={figures} />
            <Segments<typeof period>
              options={PERIODS.map((value) => ({ value, label: t(`figures.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            <FigureTiles counts={counts} />
            <Text variant="meta">{t('figures.since', { date: format.date(`${first}-01`) })}</Text>
            <OutcomesCard counts={counts} />
            {profile && <TrackRecordCard profile={profile} />}
          </>
        ) : (
          <LoadState source={figures} />
        )}
      </ScrollBody>
    </Screen>
  );
}
