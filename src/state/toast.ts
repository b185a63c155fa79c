import { observable, ObservableHint } from '@legendapp/state';

import { describeError } from '@/i18n/describe-error';

export interface Toast {
  id: number;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const toast$ = observable<Toast | null>(null);

let lastToastId = 0;

/** Replaces the visible toast. */
export function showToast(toast: Omit<Toast, 'id'>): void {
  lastToastId += 1;
  toast$.set(ObservableHint.opaque({ ...toast, id: lastToastId }));
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

export function hideToast(): void {
  toast$.set(null);
}
