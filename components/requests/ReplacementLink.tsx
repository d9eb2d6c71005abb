import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function ReplacementLink({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      icon="repeat"
      title={t('requests.detail.postedAgain')}
      message={t('requests.detail.seeNewRequest')}
      onPress={() => navigation.dispatch(StackActions.push('RequestDetail', { requestId }))}
    />
  );
}
