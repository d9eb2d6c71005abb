import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../ui/forms/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { byVersion, versionOf } from '@/domain/moderation/content';
import type { Inspection } from '@/types/moderation';
import { ContentView } from './ContentView';

/** Each version that was reported with what people said of it, then the content as it is now if that differs. */
export function Evidence({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const { content: current } = inspection;
  const versions = byVersion(inspection.reports);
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
      {!current && <Notice tone="neutral" message={t('moderation.decision.gone')} />}
      {current && !versions.has(versionOf(current)) && (
        <Column gap="sm" testID="as-now">
          {versions.size > 0 && <SectionLabel title={t('moderation.decision.asNow')} />}
          <ContentView content={current} />
        </Column>
      )}
    </>
  );
}
