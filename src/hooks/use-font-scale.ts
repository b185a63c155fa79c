import { createContext, use } from 'react';

const LARGE_TEXT_SCALE = 1.35;

export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** True when side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}
