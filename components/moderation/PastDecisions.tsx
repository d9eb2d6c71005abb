import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PastDecision } from '@/types/moderation';
import { SectionLabel } from '../ui/forms/Field';
import { Column, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ACTION_LOOKS, outcomeOf } from './actionLooks';

export function PastDecisions({
  title,
  decisions,
}: {
  title?: string;
  decisions: PastDecision[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (decisions.length === 0) return null;

  return (
    <Column>
      {title !== undefined && <SectionLabel title={title} />}
      {decisions.map(({ id, kind, reason, by, at, ...decision }) => (
        <Column key={id} gap="xs">
          <Row wrap gap="xs">
            <Pill tone="info" label={t(`moderation.kinds.${kind}`)} />
            <Pill tone={ACTION_LOOKS[decision.action].tone} label={outcomeOf(decision, t)} />
          </Row>
          <Text>{reason}</Text>
          <Text variant="meta">{`${t('moderation.log.by', { name: by ?? t('moderation.deletedAccount') })} · ${format.moment(new Date(at))}`}</Text>
        </Column>
      ))}
    </Column>
  );
}
