import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkInput } from '@/domain/input/fields';
import { answerTo } from '@/domain/lifecycle/view';
import { isInactiveOn } from '@/domain/profiles/availability';
import { draftToWiden, inputOf, saysNoWork } from '@/domain/requests/draft';
import { requestSchema } from '@/domain/requests/schema';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { serverNow } from '@/lib/server/clock';
import { contactRef } from '@/lib/server/collections';
import { readDocument } from '@/lib/server/documents';
import type { ServiceRequest } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { useAction } from '../forms/useAction';
import { useBlockedIds } from '../moderation/useBlocks';
import { useRecord } from '../storage/useList';
import { useNow } from '../ui/useNow';

/** What has come of asking one installer alone. One who is away, gone or blocked will not answer. */
export function useAnswerTo(request: ServiceRequest): ReturnType<typeof answerTo> | 'unavailable' {
  const now = useNow();
  const answer = answerTo(request, now);
  const awaitedId = answer === 'awaited' || answer === 'silence' ? request.targetInstallerId : null;
  const row = useRecord('installers', awaitedId).data?.row;
  const isBlocked = useBlockedIds().has(awaitedId ?? '');
  return isBlocked || row === null || (row && isInactiveOn(row, wallClock(now).day)) ? 'unavailable' : answer;
}

/** In one tap, unless the request has yet to say what the work is. */
export function useAskOthers(request: ServiceRequest): { label: string; busy: boolean; onPress(): unknown } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const widen = useAction(async () => {
    const contact = await readDocument(contactRef(request.id));
    const now = serverNow();
    await callServer(
      'editRequest',
      checkInput(requestSchema, inputOf(draftToWiden({ request, contact }, now)), now),
    );
    haptics.success();
  });
  return {
    label: t('homes.only.askOthers'),
    busy: widen.isRunning,
    onPress: saysNoWork(request)
      ? (): void => navigation.navigate('NewRequest', { editId: request.id, widen: true })
      : widen.run,
  };
}
