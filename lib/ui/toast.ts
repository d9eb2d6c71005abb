import { create } from 'zustand';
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

export function showIfDenied(error: unknown): void {
  if (isDenied(error)) showError(error);
}
