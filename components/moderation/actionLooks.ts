import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { ModerationAction } from '@/types/moderation';
import type { OrUnknown } from '@/types/unknown';

export const ACTION_LOOKS: Record<OrUnknown<ModerationAction>, { icon: IconName; tone: Tone }> = {
  hide: { icon: 'eye-off', tone: 'warning' },
  remove: { icon: 'trash-2', tone: 'danger' },
  restore: { icon: 'eye', tone: 'success' },
  dismiss: { icon: 'check', tone: 'neutral' },
  suspend: { icon: 'user-x', tone: 'danger' },
  lift: { icon: 'user-check', tone: 'success' },
  unknown: { icon: 'shield', tone: 'neutral' },
};
