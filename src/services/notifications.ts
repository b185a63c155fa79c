export interface LocalNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

/** Local notifications. Nothing is pushed from a server. */
export interface Notifications {
  /** Never shows a prompt. */
  isPermitted(): Promise<boolean>;
  /** Shows the system's prompt, unless the keeper has answered it for good. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Makes `notifications` the only pending ones. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Removes the pending and the delivered ones. */
  clearAll(): Promise<void>;
  /** Reports each tap once, also one that launched the app. Returns a function that stops. */
  subscribeToTaps(listener: () => void): () => void;
}
