import { useValue } from '@legendapp/state/react';
import { useWindowDimensions } from 'react-native';

import { resolveLayout, type HomeLayout } from '@/domain/layout/home-layout';
import { preferences$ } from '@/state/preferences';

/** The layout on screen now, from the keeper's choice and the window's width. */
export function useHomeLayout(): HomeLayout {
  return resolveLayout(useValue(preferences$.layout), useWindowDimensions().width);
}
