import { withCall, type RecentCall } from '@/domain/requests/recentCalls';
import { dial } from '@/lib/device/dialler';
import { serverNow } from '@/lib/server/clock';
import type { Slot } from '@/lib/storage/remembered';
import type { InstallerRow } from '@/types/search';
import { useRemembered, type Remembered } from '../storage/useRemembered';

export const RECENT_CALLS: Slot = { name: 'recentCalls' };

export function useRecentCalls(): Remembered<RecentCall[]> {
  return useRemembered(RECENT_CALLS);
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
