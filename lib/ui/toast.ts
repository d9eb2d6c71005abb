import { create } from 'zustand';
import { announce } from '../device/announce';
import { describeError, isDenied } from '../server/errors';

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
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
