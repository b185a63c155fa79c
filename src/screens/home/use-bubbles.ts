import { selectionAsync } from 'expo-haptics';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BubbleSpec } from '@/domain/layout/bubble-layout';
import { isBubbleHomeOpen$ } from '@/state/bubble-home';
import { preferences$ } from '@/state/preferences';

import { useHomeCounts } from './use-home-counts';

/** `initialCount` gives a new device sensible sizes. A few days of real use outweigh it. */
const BUBBLES = [
  { name: 'today', href: '/', alignment: 0, initialCount: 12 },
  { name: 'schedule', href: '/schedule', alignment: 1, initialCount: 3 },
  { name: 'management', href: '/management', alignment: 0.98, initialCount: 9 },
  { name: 'records', href: '/records', alignment: 0, initialCount: 4.5 },
  { name: 'feeding', href: '/log/feeding', alignment: 0.34, initialCount: 5 },
  { name: 'weight', href: '/log/weight', alignment: 1, initialCount: 1.2 },
  { name: 'scan', href: '/scan', alignment: 0, initialCount: 0.4 },
  { name: 'shed', href: '/log/shed', alignment: 0.86, initialCount: 0.6 },
] as const;

type BubbleDefinition = (typeof BUBBLES)[number];

export interface BubbleModel extends BubbleSpec {
  name: BubbleDefinition['name'];
  caption: string | null;
  onPress(): void;
}

function copyUsage(): Record<string, number | undefined> {
  return { ...preferences$.bubbleUsage.peek() };
}

function openBubble({ name, href }: BubbleDefinition): void {
  void selectionAsync();
  preferences$.bubbleUsage.assign({ [name]: (copyUsage()[name] ?? 0) + 1 });
  if (name === 'today') isBubbleHomeOpen$.set(false);
  else router.navigate(href);
}

export function useBubbles(): BubbleModel[] {
  const { t } = useTranslation();
  const counts = useHomeCounts();
  // Read once a visit, so that no bubble changes size under the finger.
  const [usage, setUsage] = useState(copyUsage);
  useFocusEffect(useCallback(() => setUsage(copyUsage()), []));

  function getCaption(name: BubbleModel['name']): string | null {
    if (!counts) return null;
    if (name === 'management') return t('home.animalCount', { count: counts.activeAnimalCount });
    if (name !== 'today') return null;
    return counts.dueCount ? t('home.dueCount', { count: counts.dueCount }) : t('home.nothingDue');
  }

  return BUBBLES.map((bubble) => ({
    name: bubble.name,
    label: t(`home.bubbles.${bubble.name}`),
    caption: getCaption(bubble.name),
    // True before the counts have loaded, so that their arrival moves nothing.
    hasCaption: bubble.name === 'today' || bubble.name === 'management',
    alignment: bubble.alignment,
    usageCount: bubble.initialCount + (usage[bubble.name] ?? 0),
    onPress: () => openBubble(bubble),
  }));
}
