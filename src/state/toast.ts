import { observable, ObservableHint } from '@legendapp/state';

import { describeError } from '@/i18n/describe-error';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const toast$ = observable<Toast | null>(null);

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  toast$.set(ObservableHint.opaque(toast));
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

export function hideToast(): void {
  toast$.set(null);
}
