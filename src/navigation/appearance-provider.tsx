import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { FontScaleContext } from '@/hooks/use-font-scale';
import { useServices } from '@/hooks/use-services';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { preferences$ } from '@/state/preferences';

/** Subscribes to the colour scheme and the text size once, for every text and icon below it. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  'use no memo'; // React Compiler cannot verify that a hook from a context never changes.
  const fontScale = useServices().useFontScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useValue(preferences$.theme);

  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorSchemeContext>
  );
}
