import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { CLOSING_DAYS } from '@/constants/visits';
import { callServer } from '@/lib/server/callServer';
import type { Booking } from '@/types/application';
import { useDecision, type Decision } from '../forms/useDecision';

/** The steps of a visit that cannot be taken back, and so ask first. */
export function useVisitDecision(
  step: 'done' | 'no_show' | 'cannot_come',
  { id, requestId, visit }: Booking,
): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t(`visits.questions.${step}.title`),
      message: compact([
        step === 'cannot_come' && visit.at && t('visits.countsAsMissed'),
        t(`visits.questions.${step}.message`, { days: CLOSING_DAYS.afterDone }),
      ]).join('\n\n'),
      confirmLabel: t(`visits.questions.${step}.confirm`),
      cancelLabel: t(`visits.questions.${step}.keep`),
      destructive: step !== 'done',
    },
    () =>
      step === 'cannot_come'
        ? callServer('reportCannotCome', { applicationId: id })
        : callServer('changeVisit', { requestId, action: step }),
    t(`visits.sent.${step}`),
  );
}
