import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/ui/useFormat';
import { Notice } from '../ui/Notice';

type AffectedPlansProps = { plans: { start: Date; title: string }[]; title: string; advice: string };

/** What a pause or time off would fall on, if anything. */
export function AffectedPlans({ plans, title, advice }: AffectedPlansProps): ReactElement | null {
  const format = useFormat();
  if (plans.length === 0) return null;
  const lines = plans.map((plan) => `${format.moment(plan.start)} · ${plan.title}`);
  return (
    <Notice announced tone="warning" icon="calendar" title={title} message={[...lines, advice].join('\n')} />
  );
}
