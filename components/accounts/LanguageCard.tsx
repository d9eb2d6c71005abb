import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { LANGUAGES } from '@/constants/app';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAccountLanguage } from '@/hooks/accounts/useAccountLanguage';

export function LanguageCard(): ReactElement {
  const { t } = useTranslation();
  const { language } = useAccount();
  const change = useAccountLanguage();
  const options = LANGUAGES.map((value) => ({ value, label: t(`account.language.${value}`) }));
  return (
    <Card>
      <Row spread wrap>
        <Text variant="section" heading={2}>
          {t('account.language.title')}
        </Text>
        <Segments options={options} value={language} onChange={change.run} />
      </Row>
    </Card>
  );
}
