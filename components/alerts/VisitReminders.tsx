import { useEffect } from 'react';
import { remindersFor } from '@/domain/alerts/reminders';
import { useOpenVisits } from '@/hooks/visits/useOpenVisits';
import { useLanguage } from '@/lib/accounts/language';
import { setReminders } from '@/lib/alerts/reminders';

/** Keeps the phone's own reminders equal to the visits, so that they show with the app closed and no signal. */
export function VisitReminders(): null {
  const visits = useOpenVisits().data;
  const language = useLanguage();
  useEffect(() => {
    // The phone's clock is the one that sets them off.
    if (visits) setReminders(remindersFor(visits, language, new Date()));
  }, [visits, language]);
  return null;
}
