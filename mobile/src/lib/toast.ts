import { create } from 'zustand';
import { describeError, i18n } from './i18n';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(i18n.t, error), isError: true });
}
