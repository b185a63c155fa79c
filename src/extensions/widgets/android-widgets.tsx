import { Column, Image, Row, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxHeight,
  fillMaxSize,
  openURL,
  padding,
  paddingAll,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import {
  buildSignedOutMessage,
  DUE_TODAY_HEADER,
  QUICK_WEIGHT_HEADER,
  WIDGET_COLORS,
  type WidgetEntry,
  type WidgetProps,
} from './widget-props';

/** Android has no timelines, so the layout picks its entry whenever the system redraws it. */
interface AndroidWidgetProps extends WidgetProps {
  /** Each replaces `content` from its start. */
  timeline: WidgetEntry[];
}

/** It runs outside the app's runtime, with `@expo/ui` and nothing else of this file. */
function WidgetLayout(props: AndroidWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const currentEntry = props.timeline.filter((entry) => entry.startMs <= Date.now()).pop();
  const content = currentEntry ? currentEntry.content : props.content;
  const colors = props.colors[environment.colorScheme ?? 'light'];
  const hasRows = content.rows.length > 0;

  return (
    <Row
      modifiers={[
        fillMaxSize(),
        background(colors.background),
        cornerRadius(24),
        paddingAll(12),
        openURL(content.url),
      ]}
    >
      <Column
        verticalArrangement="center"
        modifiers={[hasRows ? width(112) : fillMaxSize(), fillMaxHeight(), paddingAll(4)]}
      >
        <Row verticalAlignment="center">
          <Image
            source={{ uri: 'notification_icon' }}
            tint={colors.accent}
            modifiers={[size(18, 18)]}
          />
          <Text
            color={colors.accent}
            maxLines={1}
            style={{ fontSize: 13, fontWeight: 'bold' }}
            modifiers={[padding(4, 0, 0, 0)]}
          >
            {content.title}
          </Text>
        </Row>
        <Text
          color={colors.text}
          maxLines={1}
          style={{ fontSize: hasRows ? 40 : 20, fontWeight: 'bold' }}
          modifiers={[padding(0, 4, 0, 0)]}
        >
          {content.headline}
        </Text>
        <Text
          color={content.isWarning ? colors.danger : colors.textSecondary}
          maxLines={2}
          style={{ fontSize: 13 }}
        >
          {content.caption}
        </Text>
      </Column>
      {hasRows ? (
        <Column
          verticalArrangement="center"
          modifiers={[
            fillMaxSize(),
            background(colors.surface),
            cornerRadius(16),
            padding(12, 4, 12, 4),
          ]}
        >
          {content.rows.map((row, index) => (
            <Text
              key={index}
              color={row.isOverdue ? colors.danger : colors.text}
              maxLines={1}
              style={{ fontSize: 14 }}
              modifiers={[padding(0, 3, 0, 3)]}
            >
              {row.title}
            </Text>
          ))}
          {content.footer ? (
            <Text color={colors.textSecondary} style={{ fontSize: 12 }}>
              {content.footer}
            </Text>
          ) : null}
        </Column>
      ) : null}
    </Row>
  );
}

export const dueTodayWidget = createWidget<AndroidWidgetProps>('DueToday', WidgetLayout, {
  content: buildSignedOutMessage(DUE_TODAY_HEADER),
  timeline: [],
  colors: WIDGET_COLORS,
});

export const quickWeightWidget = createWidget<AndroidWidgetProps>('QuickWeight', WidgetLayout, {
  content: buildSignedOutMessage(QUICK_WEIGHT_HEADER),
  timeline: [],
  colors: WIDGET_COLORS,
});
