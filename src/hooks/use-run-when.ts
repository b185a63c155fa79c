import { useEffect, useEffectEvent } from 'react';

/** Runs `callback` after the render in which `condition` becomes true. */
export function useRunWhen(condition: boolean, callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (condition) runCallback();
  }, [condition]);
}
