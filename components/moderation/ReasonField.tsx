import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Revealed } from '../ui/forms/Revealed';
import { TextField } from '../ui/forms/TextField';
import { DECISION_REASON_LENGTH } from '@/constants/moderation';
import type { ModerationAction } from '@/types/moderation';

type ReasonFieldProps = {
  action: ModerationAction;
  /** Named in the hint, as the content has scrolled out of sight by now. */
  author: string | null | undefined;
  value: string;
  onChange(reason: string): void;
  error?: string;
};

const BREACHES = ['abuse', 'fraud', 'personal_data', 'spam'] as const;
const NO_BREACH = ['fine'] as const;

const WORDINGS = {
  hide: BREACHES,
  remove: BREACHES,
  suspend: BREACHES,
  restore: NO_BREACH,
  dismiss: NO_BREACH,
  lift: NO_BREACH,
  approve: ['matches'],
  refuse: ['unreadable', 'mismatch'],
} as const;

export function wordingsFor(action: ModerationAction): (typeof WORDINGS)[ModerationAction] {
  return WORDINGS[action];
}

/** The reason for a decision, with the usual wordings one tap away. */
export function ReasonField({ action, author, ...field }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Revealed cue={action}>
      <Column>
        <TextField
          multiline
          required
          label={t('moderation.reason')}
          hint={
            action === 'dismiss'
              ? t('moderation.decision.reasonForLog')
              : t('moderation.decision.reasonForAuthor', { name: author ?? t('moderation.decision.author') })
          }
          limit={DECISION_REASON_LENGTH.max}
          {...field}
        />
        <Row wrap>
          {wordingsFor(action).map((wording) => {
            const sentence = t(`moderation.decision.wordings.${wording}.text`);
            const isUsed = field.value.includes(sentence);
            const toggled = isUsed ? field.value.replace(sentence, '') : `${field.value} ${sentence}`;
            return (
              <Chip
                key={wording}
                label={t(`moderation.decision.wordings.${wording}.name`)}
                selected={isUsed}
                onPress={() => field.onChange(toggled.trim())}
              />
            );
          })}
        </Row>
      </Column>
    </Revealed>
  );
}
