import { differenceBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { versionOf } from '@/domain/moderation/content';
import type { Inspection, PastDecision } from '@/types/moderation';
import { SectionLabel } from '../ui/forms/Field';
import { Revealed } from '../ui/forms/Revealed';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ContentView } from './ContentView';
import { PastDecisions } from './PastDecisions';
function decisionsIn({ decisions, author }: Inspection): PastDecision[] {
  return [...decisions, ...(author?.decisions ?? [])];
}

/** What a colleague decided, or the author rewrote, while a moderator had the case open. */
export function WhatChanged({ opened, now }: Record<'opened' | 'now', Inspection>): ReactElement | null {
  const { t } = useTranslation();
  if (opened.version === now.version) return null;

  return (
    <Revealed cue={now.version} testID="what-changed">
      <Column>
        <Notice tone="warning" title={t('moderation.decision.changed')} />
        <PastDecisions decisions={differenceBy(decisionsIn(now), decisionsIn(opened), ({ id }) => id)} />
        {opened.content && now.content && versionOf(opened.content) !== versionOf(now.content) && (
          <>
            <SectionLabel title={t('moderation.decision.asOpened')} />
            <ContentView content={opened.content} />
            <SectionLabel title={t('moderation.decision.asNow')} />
            <ContentView content={now.content} />
          </>
        )}
      </Column>
    </Revealed>
  );
}
