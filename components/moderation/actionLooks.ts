import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Decision, ModerationAction } from '@/types/moderation';
import type { OrUnknown } from '@/types/unknown';

export const ACTION_LOOKS: Record<OrUnknown<ModerationAction>, { icon: IconName; tone: Tone }> = {
  approve: { icon: 'award', tone: 'success' },
  refuse: { icon: 'x-circle', tone: 'warning' },
  hide: { icon: 'eye-off', tone: 'warning' },
  remove: { icon: 'trash-2', tone: 'danger' },
  restore: { icon: 'eye', tone: 'success' },
  dismiss: { icon: 'check', tone: 'neutral' },
  suspend: { icon: 'user-x', tone: 'danger' },
  lift: { icon: 'user-check', tone: 'success' },
  unknown: { icon: 'shield', tone: 'neutral' },
};

/** The words for what a decision did. */
export function outcomeOf(
  { action, staysHidden }: Pick<Decision, 'action' | 'staysHidden'>,
  t: TFunction,
): string {
  return t(staysHidden ? 'moderation.staysHidden.done' : `moderation.actions.${action}.done`);
}
