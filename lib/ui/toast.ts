import { create } from 'zustand';
import { useSession } from '../accounts/session';
import { announce } from '../device/announce';
import { describeError, isDenied } from '../server/errors';

type ToastAction = { label: string; onPress(): unknown };

export const useToast = create<{ toast: { message: string; action?: ToastAction } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
  announce(message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showError(error: unknown): void {
  showToast(describeError(error));
}

/** A suspended account is denied everything, on a screen that says why. */
export function showIfDenied(error: unknown): void {
  if (isDenied(error) && !useSession.getState().account?.suspension) showError(error);
}
