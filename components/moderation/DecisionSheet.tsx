import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { decisionSchema } from '@/domain/moderation/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useDecide, useInspection } from '@/hooks/moderation/useModeration';
import { refusalOf } from '@/lib/server/errors';
import { askToConfirm } from '@/lib/ui/confirm';
import { closeSheets } from '@/lib/ui/sheets';
import { showError, showToast } from '@/lib/ui/toast';
import type { Inspection, ModerationAction, ModerationTarget, Person } from '@/types/moderation';
import { LoadState } from '../ui/lists/LoadState';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { ACTION_LOOKS, outcomeOf } from './actionLooks';
import { CaseView } from './CaseView';
import { Choices } from './Choices';
import { ReasonField, wordingsFor } from './ReasonField';
import { WhatChanged } from './WhatChanged';

type DecisionSheetProps = {
  target: ModerationTarget;
  /** The log's entry, when it is opened from there. */
  decisionId?: string;
  onShowReviews(installer: Person): void;
  onClose(): void;
};

/** What these end cannot be brought back. */
const IRREVERSIBLE: ModerationAction[] = ['remove', 'suspend'];

export function DecisionSheet({
  target,
  decisionId,
  onShowReviews,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const inspection = useInspection(target, decisionId);
  const [outdated, setOutdated] = useState<Inspection>();
  const decide = useDecide();
  const [id] = useState(randomUUID);

  const confirm = (action: ModerationAction): Promise<boolean> =>
    askToConfirm({
      title: t('moderation.decision.question', { action: t(`moderation.actions.${action}.name`) }),
      message: t(`moderation.actions.${action}.hint`),
      confirmLabel: t(`moderation.actions.${action}.name`),
      destructive: true,
    });
  const form = useForm({
    initialValues: { id, target, action: undefined as ModerationAction | undefined, reason: '' },
    schema: decisionSchema,
    onSubmit: async (decision) => {
      if (IRREVERSIBLE.includes(decision.action) && !(await confirm(decision.action))) return;
      const { staysHidden } = await decide({
        ...decision,
        reportsSeen: inspection.data?.reportCount,
        versionSeen: inspection.data?.version,
      });
      onClose();
      showToast(outcomeOf({ action: decision.action, staysHidden }, t));
    },
    onError: (error) => {
      showError(error);
      if (!refusalOf(error)) return;
      setOutdated(inspection.data);
      inspection.refetch();
    },
  });

  // A ready-made reason for one kind of decision would contradict the other kind.
  const choose = (action: ModerationAction): void => {
    const { action: earlier, reason } = form.values;
    if (earlier && wordingsFor(earlier) === wordingsFor(action)) return form.change({ action });
    const sentences = (earlier ? wordingsFor(earlier) : []).map((name) =>
      t(`moderation.decision.wordings.${name}.text`),
    );
    const ownWords = sentences.reduce((text, sentence) => text.replace(sentence, ''), reason).trim();
    const isRoutine = action === 'dismiss' || action === 'approve';
    const usual = isRoutine ? t(`moderation.decision.wordings.${wordingsFor(action)[0]}.text`) : '';
    form.change({ action, reason: ownWords || usual });
  };

  const isHeld = inspection.data?.state === 'waiting';
  const isSuspendedProfile = target.kind === 'profile' && inspection.data?.author?.isSuspended;
  const options = (inspection.data?.actions ?? []).map((value) => {
    const words =
      isHeld && (value === 'hide' || value === 'restore')
        ? (`held.${value}` as const)
        : (`actions.${value}` as const);
    return {
      value,
      label: t(`moderation.${words}.name`),
      hint: t(
        isSuspendedProfile && value === 'restore'
          ? 'moderation.staysHidden.hint'
          : `moderation.${words}.hint`,
      ),
      icon: ACTION_LOOKS[value].icon,
    };
  });
  const chosen = options.find(({ value }) => value === form.values.action)?.value;
  const canDecide = options.length > 0;
  const name = inspection.data?.content?.authorName;
  return (
    <Sheet
      title={t(`moderation.kinds.${target.kind}`)}
      onClose={onClose}
      hasUnsavedWork={form.values.reason !== ''}
      actions={
        canDecide && (
          <Button
            grow
            variant="accent"
            label={t('moderation.decision.apply')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      {inspection.data ? (
        <CaseView kind={target.kind} inspection={inspection.data} decisionId={decisionId} />
      ) : refusalOf(inspection.error) === 'own_matter' ? (
        <Notice tone="neutral" message={t('moderation.queue.own')} />
      ) : (
        <LoadState source={inspection} />
      )}
      {outdated && inspection.data && <WhatChanged opened={outdated} now={inspection.data} />}
      {target.kind === 'profile' && name ? (
        <Button
          small
          variant="tinted"
          icon="star"
          label={t('moderation.reviews.show')}
          onPress={async () => (await closeSheets()) && onShowReviews({ id: target.id, name })}
        />
      ) : null}
      {canDecide && (
        <Choices
          label={t('moderation.decision.title')}
          options={options}
          {...form.field('action')}
          onChange={choose}
        />
      )}
      {chosen && <ReasonField action={chosen} author={name} {...form.field('reason')} />}
    </Sheet>
  );
}
