import { useServices } from './use-services';

const LARGE_TEXT_SCALE = 1.35;

export function useFontScale(): number {
  'use no memo'; // React Compiler cannot verify that a hook from a context never changes.
  return useServices().useFontScale();
}

/** True when side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
