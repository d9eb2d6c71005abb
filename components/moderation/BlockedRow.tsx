import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Block } from '@/types/moderation';
import { BlockToggle } from './BlockToggle';

export function BlockedRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const age = useFormat().age(block.createdAt);
  return (
    <Card>
      <Row gap="md">
        <Ornament>
          <Avatar name={block.blockedName} size={44} />
        </Ornament>
        <Column grow gap="none">
          <Text variant="section">{block.blockedName}</Text>
          <Text variant="meta">{t('moderation.blocks.since', { age })}</Text>
        </Column>
      </Row>
      <BlockToggle small person={{ id: block.blockedId, name: block.blockedName }} />
    </Card>
  );
}
