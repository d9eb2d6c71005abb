import { withCall, type RecentCall } from '@/domain/requests/recentCalls';
import { dial } from '@/lib/device/dialler';
import { serverNow } from '@/lib/server/clock';
import type { InstallerRow } from '@/types/search';
import { useRemembered } from '../storage/useRemembered';

export function useRecentCalls(): ReturnType<typeof useRemembered<RecentCall[]>> {
  return useRemembered<RecentCall[]>('recentCalls');
}

/** Dials an installer, and notes it on this phone so that it can ask later what came of it. */
export function useCallInstaller(): (
  installer: Pick<InstallerRow, 'userId' | 'name' | 'phone'>,
  about?: Pick<RecentCall, 'sought' | 'requestId'>,
) => void {
  const [calls, remember] = useRecentCalls();
  return ({ userId: installerId, name, phone }, about) => {
    dial(phone);
    remember(withCall(calls ?? [], { installerId, name, ...about, at: serverNow() }));
  };
}
