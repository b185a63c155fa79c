import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/navigation/go-back';

import { useDiscardConfirmation } from './use-discard-confirmation';
import { useRunWhen } from './use-run-when';

/** Asks before the route closes with unsaved input. Returns a function that leaves unasked. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation();
  const [isAbandoned, setIsAbandoned] = useState(false);

  usePreventRemove(hasUnsavedInput && !isAbandoned, () => {
    void confirmDiscard().then(setIsAbandoned);
  });
  // The guard is off only after a render.
  useRunWhen(isAbandoned, goBack);
  return () => setIsAbandoned(true);
}
