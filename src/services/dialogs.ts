export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to `false` when the keeper cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}
