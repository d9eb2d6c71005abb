import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applianceWords } from '@/domain/homes/words';
import { answerLines } from '@/domain/services/words';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLanguage } from '@/lib/accounts/language';
import type { ServiceRequest } from '@/types/request';
import { IconLine } from '../ui/IconLine';
import { Column } from '../ui/Layout';
import { PillRow } from '../ui/PillRow';
import { Text } from '../ui/Text';

/** What goes with a description: the answers to its service's questions, and any later notes. */
export function RequestAdditions({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  return (
    <>
      {request.appliance && <IconLine icon="tool" text={applianceWords(request.appliance, language)} />}
      <PillRow pills={answerLines(request, language).map((label) => ({ label }))} />
      {request.notes?.map(
        ({ id, text, at }) =>
          text !== '' && (
            <Column key={id} gap="none">
              <Text variant="metaBold">{t('requests.add.added', { age: format.age(at) })}</Text>
              <Text selectable>{text}</Text>
            </Column>
          ),
      )}
    </>
  );
}
