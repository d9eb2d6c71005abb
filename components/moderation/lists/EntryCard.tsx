import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Content, ModerationTarget } from '@/types/moderation';
import { ContentView } from '../ContentView';

/** What each of the moderator's lists is given. */
export type EntryListProps = {
  header: ReactNode;
  onOpen(target: ModerationTarget, decisionId?: string): void;
};

type EntryCardProps = Partial<Pick<EntryListProps, 'onOpen'>> & {
  target: ModerationTarget;
  content: Content;
  hidden?: boolean;
  pills?: ReactNode;
  footnote?: string;
};

export function EntryCard({
  target,
  content,
  hidden,
  pills,
  footnote,
  onOpen,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" testID="moderation-entry" onPress={onOpen && (() => onOpen(target))}>
      <Row>
        <Row grow wrap gap="xs">
          <Pill tone="info" label={t(`moderation.kinds.${target.kind}`)} />
          {hidden && <Pill tone="warning" label={t('moderation.hidden')} />}
          {pills}
        </Row>
        {onOpen && <Icon name="chevron-right" color="muted" />}
      </Row>
      <ContentView brief content={content} />
      {footnote !== undefined && <Text variant="meta">{footnote}</Text>}
    </Card>
  );
}
