import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { ModalProps } from 'react-native';

const DISMISSAL_DURATION_MS = 300;

/** Like an iOS modal, it stays on screen during its dismissal and then calls `onDismiss`. */
export function TestModal({ visible = true, onDismiss, children }: ModalProps): ReactNode {
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible) return;
    const timer = setTimeout(() => reportDismissal(), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible]);

  return children;
}
