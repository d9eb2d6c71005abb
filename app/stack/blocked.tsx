import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedRow } from '@/components/moderation/BlockedRow';
import { List } from '@/components/ui/lists/List';
import { Screen } from '@/components/ui/frame/Screen';
import { Text } from '@/components/ui/Text';
import { useBlocks } from '@/hooks/moderation/useBlocks';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <Screen title={t('moderation.blocks.title')}>
      <List
        source={blocks}
        keyOf={(block) => block.blockedId}
        renderRow={(block) => <BlockedRow block={block} />}
        header={Boolean(blocks.data?.length) && <Text>{t('moderation.blocks.intro')}</Text>}
        empty={{
          icon: 'slash',
          title: t('moderation.blocks.empty'),
          message: t('moderation.blocks.emptyHint'),
        }}
      />
    </Screen>
  );
}
