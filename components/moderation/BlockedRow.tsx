import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Block } from '@/types/moderation';
import { BlockButton } from './BlockButton';

export function BlockedRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const age = useFormat().age(block.createdAt);
  return (
    <Card>
      <Row wrap>
        <Row gap="md" style={styles.person}>
          <Avatar name={block.blockedName} size={44} />
          <Column grow gap="none">
            <Text variant="section">{block.blockedName}</Text>
            <Text variant="meta">{t('moderation.blocks.since', { age })}</Text>
          </Column>
        </Row>
        <BlockButton small person={{ id: block.blockedId, name: block.blockedName }} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ person: { flexGrow: 1, flexBasis: 180 } });
