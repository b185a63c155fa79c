import { dueTodayWidget, quickWeightWidget } from '@/extensions/widgets/android-widgets';
import {
  buildDueTodayTimeline,
  buildQuickWeightContent,
} from '@/extensions/widgets/widget-content';
import { WIDGET_COLORS as colors } from '@/extensions/widgets/widget-props';

import type { Extensions } from '../extensions';

export const deviceExtensions: Extensions = {
  async publishSnapshot(snapshot) {
    const [{ content }, ...timeline] = buildDueTodayTimeline(snapshot);
    dueTodayWidget.updateSnapshot({ content, timeline, colors });
    quickWeightWidget.updateSnapshot({
      content: buildQuickWeightContent(snapshot),
      timeline: [],
      colors,
    });
  },

  // Android's widgets and launcher shortcuts only open links.
  subscribeToCommands: () => () => {},
};
