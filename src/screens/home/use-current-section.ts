import { useSegments } from 'expo-router';
import { useState } from 'react';

import { AREAS, type Area } from '@/constants/areas';

export type SectionName = Area['name'] | 'settings';

/** A detail screen or a sheet belongs to the area, or to Settings, that it was opened from. */
export function useCurrentSection(): SectionName | null {
  const segments: readonly string[] = useSegments();
  const [lastSection, setLastSection] = useState<SectionName | null>(null);
  const area = AREAS.find(({ routeName }) => segments.includes(routeName));
  const section = segments.includes('settings') ? 'settings' : (area?.name ?? lastSection);
  if (section !== lastSection) setLastSection(section);
  return section;
}
