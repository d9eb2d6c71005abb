import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Balances } from '@/components/market/Balances';
import { Newcomers } from '@/components/market/Newcomers';
import { WaitingRequests } from '@/components/market/WaitingRequests';
import { WeeklyCharts } from '@/components/market/WeeklyCharts';
import { ViewChips } from '@/components/moderation/ViewChips';
import { Screen } from '@/components/ui/frame/Screen';
import { MARKET_PARTS } from '@/constants/market';
import type { Market } from '@/types/market';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const [part, show] = useState<keyof Market>('unanswered');
  return (
    <Screen title={t('figures.market.title')}>
      <ViewChips<typeof part>
        label={t('figures.market.title')}
        views={MARKET_PARTS}
        labelOf={(name) => t(`figures.market.parts.${name}`)}
        value={part}
        onChange={show}
      />
      {(part === 'unanswered' || part === 'unreached') && <WaitingRequests key={part} part={part} />}
      {part === 'weeks' && <WeeklyCharts />}
      {part === 'balance' && <Balances />}
      {part === 'newcomers' && <Newcomers />}
    </Screen>
  );
}
