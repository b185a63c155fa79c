import { dueTodayWidget, quickWeightWidget } from '@/extensions/widgets/ios-widgets';
import {
  buildDueTodayTimeline,
  buildQuickWeightContent,
} from '@/extensions/widgets/widget-content';
import { WIDGET_COLORS as colors } from '@/extensions/widgets/widget-props';

import type { Extensions } from '../extensions';
import { appIntents } from './app-intents';
import { appleWatch } from './apple-watch';

/** For iOS. Android has device-extensions.android.ts. */
export const deviceExtensions: Extensions = {
  async publishSnapshot(snapshot) {
    dueTodayWidget.updateTimeline(
      buildDueTodayTimeline(snapshot).map(({ startMs, content }) => ({
        date: new Date(startMs),
        props: { content, colors },
      })),
    );
    quickWeightWidget.updateSnapshot({ content: buildQuickWeightContent(snapshot), colors });
    await appleWatch.publishSnapshot(snapshot);
    await appIntents.publishSnapshot(snapshot);
  },

  subscribeToCommands(listener) {
    const stopWatch = appleWatch.subscribeToCommands(listener);
    const stopIntents = appIntents.subscribeToCommands(listener);
    return () => {
      stopWatch();
      stopIntents();
    };
  },
};
