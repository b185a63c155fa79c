import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/navigation/go-back';

import { DRAWN_HEADER_HEIGHT, type HeaderProps } from './drawn-header';

export const PaneWidthContext = createContext<number | null>(null);

/** The width of the nearest pane or of the window, known before anything is measured. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidthContext) ?? width;
}

/** Set in a pane that draws its screen's header itself. */
export const PaneHeaderContext = createContext<((header: HeaderProps | null) => void) | null>(null);

/** The height of the pane's header with the status bar, or `null` under a native header. */
export function usePaneHeaderHeight(): number | null {
  const { top } = useSafeAreaInsets();
  return use(PaneHeaderContext) ? top + DRAWN_HEADER_HEIGHT : null;
}

/** What a header shows in place of a back button, unless its screen sets `leading`. */
export const HeaderLeadingContext = createContext<ReactNode>(null);

export const CloseScreenContext = createContext<() => void>(goBack);

/** Leaves a detail screen: it closes the pane beside a list, and otherwise goes back. */
export function useCloseScreen(): () => void {
  return use(CloseScreenContext);
}
