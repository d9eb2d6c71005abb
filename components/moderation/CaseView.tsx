import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { versionOf } from '@/domain/moderation/content';
import type { ContentState, Inspection, ModerationTarget } from '@/types/moderation';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { AuthorRecordView } from './AuthorRecordView';
import { Evidence } from './Evidence';
import { PastDecisions } from './PastDecisions';

type CaseViewProps = {
  kind: ModerationTarget['kind'];
  inspection: Inspection;
  decisionId: string | undefined;
};

const STATE_TONES: Record<ContentState, Tone> = {
  visible: 'success',
  seen: 'success',
  waiting: 'info',
  hidden: 'warning',
  refused: 'warning',
  removed: 'danger',
};

/** All that a moderator reads before deciding. Opened from the log, it starts with that decision and what it rested on. */
export function CaseView({ kind, inspection, decisionId }: CaseViewProps): ReactElement {
  const { t } = useTranslation();
  const { content, state, reports, evidence, author, pattern } = inspection;
  const [opened, earlier] = partition(inspection.decisions, ({ id }) => id === decisionId);
  const isAsDecided = content && evidence?.content && versionOf(content) === versionOf(evidence.content);

  return (
    <>
      <Row wrap gap="xs" testID="case-state">
        {state && kind !== 'account' && (
          <Pill tone={STATE_TONES[state]} label={t(`moderation.states.${state}`)} />
        )}
        {author && <Pill label={t(`account.roles.${author.role}.name`)} />}
        {author?.isSuspended && <Pill tone="danger" label={t('moderation.authorSuspended')} />}
      </Row>
      <PastDecisions title={t('moderation.decision.thisOne')} decisions={opened} />
      {evidence && <Evidence {...evidence} title={t('moderation.decision.asDecided')} testID="as-decided" />}
      <Evidence
        content={isAsDecided || (evidence && kind === 'account') ? null : content}
        reports={reports}
        title={evidence || reports.length > 0 ? t('moderation.decision.asNow') : undefined}
        testID="as-now"
      />
      {!content && <Notice tone="neutral" message={t('moderation.decision.gone')} />}
      <PastDecisions title={t('moderation.record.earlier')} decisions={earlier} />
      {author && <AuthorRecordView author={author} pattern={pattern} />}
    </>
  );
}
