import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { byVersion, versionOf } from '@/domain/moderation/content';
import type { Inspection } from '@/types/moderation';
import { SectionLabel } from '../ui/forms/Field';
import { ContentView } from './ContentView';

type EvidenceProps = Pick<Inspection, 'content' | 'reports'> & {
  /** Heads `content`, when it is not one of the versions reported. */
  title?: string;
  testID: string;
};

/** Each version that was reported with what people said of it, then the content itself if that differs. */
export function Evidence({ content: own, reports: all, title, testID }: EvidenceProps): ReactElement {
  const { t } = useTranslation();
  const versions = byVersion(all);

  return (
    <>
      {[...versions].map(([version, { content, reports }]) => (
        <Column key={version} gap="sm" testID="as-reported">
          <SectionLabel title={t('moderation.decision.asReported')} />
          <ContentView content={content} />
          {reports.map(({ id, reason, details }) => (
            <Row key={id} wrap>
              <Pill tone="danger" label={t(`moderation.reasons.${reason}.name`)} />
              {details !== '' && <Text variant="meta">{details}</Text>}
            </Row>
          ))}
        </Column>
      ))}
      {own && !versions.has(versionOf(own)) && (
        <Column gap="sm" testID={testID}>
          {title !== undefined && <SectionLabel title={title} />}
          <ContentView content={own} />
        </Column>
      )}
    </>
  );
}
