import type { ReportTarget } from '@/types/moderation';

type ReportButtonProps = {
  target: ReportTarget;
  /** Whose content it is. When given, the menu offers to block them too. */
  author?: { id: string; name: string };
};

export function ReportButton(_: ReportButtonProps): null {
  return null;
}
