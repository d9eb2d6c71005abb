import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEMAND_DAYS } from '@/constants/market';
import { COUNTIES, countyByCode } from '@/domain/places/counties';
import { useMarketTotals } from '@/hooks/market/useMarket';
import type { Balance } from '@/types/market';
import { BarChart } from '../figures/Charts';
import { Card } from '../ui/Card';
import { Select } from '../ui/forms/Select';
import { Row } from '../ui/Layout';
import { List } from '../ui/lists/List';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const COUNTY_OPTIONS = COUNTIES.map(({ code, name }) => ({ value: code, label: name }));
const BARS = ['posted', 'answered', 'installers'] as const;

/** Supply against demand, for each county and trade. */
export function Balances(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState('');
  const { data, error, refetch } = useMarketTotals('balance');
  return (
    <List
      source={{ error, refetch, data: data?.filter(({ county }) => !chosen || county === chosen) }}
      header={
        <>
          <Select
            label={t('figures.market.balance.county')}
            placeholder={t('figures.market.balance.everywhere')}
            options={COUNTY_OPTIONS}
            value={chosen}
            onChange={setChosen}
          />
          <Text variant="meta">{t('figures.market.balance.explanation', { days: DEMAND_DAYS })}</Text>
        </>
      }
      keyOf={({ county, category }) => `${county} ${category}`}
      renderRow={(balance) => <BalanceCard balance={balance} />}
      empty={{ icon: 'map', title: t('figures.market.empty.balance') }}
    />
  );
}

function BalanceCard({ balance }: { balance: Balance }): ReactElement {
  const { t } = useTranslation();
  const { county, category, installers } = balance;
  return (
    <Card gap="sm" testID="balance">
      <Row wrap spread>
        <Text variant="section" heading={2}>
          {countyByCode(county)?.name} · {t(`categories.${category}.short`)}
        </Text>
        {installers === 0 && <Pill tone="danger" label={t('figures.market.balance.noInstaller')} />}
      </Row>
      <BarChart
        bars={BARS.map((name) => ({
          label: t(`figures.market.balance.${name}`),
          value: balance[name],
          quiet: name !== 'installers',
        }))}
      />
    </Card>
  );
}
