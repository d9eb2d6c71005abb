import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LoadState } from '../ui/lists/LoadState';
import { Sheet } from '../ui/overlays/Sheet';
import { decisionSchema } from '@/domain/moderation/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useDecide, useInspection } from '@/hooks/moderation/useModeration';
import { askToConfirm } from '@/lib/ui/confirm';
import { refusalOf } from '@/lib/server/errors';
import { closeSheets } from '@/lib/ui/sheets';
import { showError, showToast } from '@/lib/ui/toast';
import type { ModerationAction, ModerationTarget, Person } from '@/types/moderation';
import { ACTION_LOOKS } from './actionLooks';
import { Choices } from './Choices';
import { Evidence } from './Evidence';
import { ReasonField, wordingsFor } from './ReasonField';

type DecisionSheetProps = {
  target: ModerationTarget;
  onShowReviews(installer: Person): void;
  onClose(): void;
};

/** What these end cannot be brought back. */
const IRREVERSIBLE: ModerationAction[] = ['remove', 'suspend'];

export function DecisionSheet({ target, onShowReviews, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const inspection = useInspection(target);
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
      await decide({ ...decision, reportsSeen: inspection.data?.reportCount });
      onClose();
      showToast(t(`moderation.actions.${decision.action}.done`));
    },
    onError: (error) => {
      showError(error);
      if (refusalOf(error)) inspection.refetch();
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
    const usual = action === 'dismiss' ? t('moderation.decision.wordings.fine.text') : '';
    form.change({ action, reason: ownWords || usual });
  };

  const options = (inspection.data?.actions ?? []).map((value) => ({
    value,
    label: t(`moderation.actions.${value}.name`),
    hint: t(`moderation.actions.${value}.hint`),
    icon: ACTION_LOOKS[value].icon,
  }));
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
      {inspection.data ? <Evidence inspection={inspection.data} /> : <LoadState source={inspection} />}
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
      {form.values.action && (
        <ReasonField action={form.values.action} author={name} {...form.field('reason')} />
      )}
    </Sheet>
  );
}
