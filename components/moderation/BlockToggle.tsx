import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { isVisitAhead } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAction } from '@/hooks/forms/useAction';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useNow } from '@/hooks/ui/useNow';
import { useOpenVisits } from '@/hooks/visits/useOpenVisits';
import { callServer } from '@/lib/server/callServer';
import { askToConfirm } from '@/lib/ui/confirm';
import { showToast } from '@/lib/ui/toast';
import type { Person } from '@/types/moderation';

type BlockToggleProps = { person: Person; onDone?(): void; grow?: boolean; small?: boolean };

/** Blocks a person, after a question, or unblocks one who is blocked. */
export function BlockToggle({ person: { id, name }, onDone, ...size }: BlockToggleProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const now = useNow();
  const hasVisit = useOpenVisits().data?.some(
    (booking) => [booking.householdId, booking.installerId].includes(id) && isVisitAhead(booking, now),
  );
  const change = useBlockedIds().has(id) ? 'unblock' : 'block';
  const action = useAction(async () => {
    await callServer(`${change}Person`, { userId: id });
    onDone?.();
    showToast(t(`moderation.blocks.${change}ed`, { name }));
  });

  const confirmBlock = (): Promise<boolean> =>
    askToConfirm({
      title: t('moderation.blocks.question', { name }),
      message: [
        hasVisit && t('moderation.blocks.callsOffVisit', { name }),
        t(`moderation.blocks.effect.${role}`),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('moderation.blocks.block'),
      destructive: true,
    });
  return (
    <Button
      {...size}
      variant={change === 'block' ? 'dangerTinted' : 'tinted'}
      icon={change === 'block' ? 'slash' : 'unlock'}
      label={t(`moderation.blocks.${change}`)}
      spokenLabel={t(`moderation.blocks.${change}Named`, { name })}
      busy={action.isRunning}
      onPress={async () => (change === 'unblock' || (await confirmBlock())) && action.run()}
    />
  );
}
