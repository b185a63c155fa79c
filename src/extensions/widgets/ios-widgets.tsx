import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import {
  buildSignedOutMessage,
  DUE_TODAY_HEADER,
  QUICK_WEIGHT_HEADER,
  WIDGET_COLORS,
  type WidgetProps,
} from './widget-props';

/** It runs in the widget extension, which has `@expo/ui` and nothing else of this file. */
function WidgetLayout(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { content } = props;
  const colors = props.colors[environment.colorScheme ?? 'light'];
  const hasRows = content.rows.length > 0;
  const hasList = hasRows && environment.widgetFamily === 'systemMedium';

  const rows = content.rows.map((row, index) => (
    <HStack key={index} spacing={6}>
      <Image
        systemName={row.isOverdue ? 'exclamationmark.circle' : 'circle'}
        size={13}
        color={row.isOverdue ? colors.danger : colors.accent}
        modifiers={[accessibilityHidden()]}
      />
      <Text
        modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.text), lineLimit(1)]}
      >
        {row.title}
      </Text>
    </HStack>
  ));

  return (
    <HStack
      alignment="top"
      spacing={hasList ? 20 : 0}
      modifiers={[
        padding({ all: 16 }),
        containerBackground(colors.background, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <VStack alignment="leading" spacing={2}>
        <HStack spacing={6} modifiers={[foregroundStyle(colors.accent)]}>
          <Image systemName={content.symbol} size={14} modifiers={[accessibilityHidden()]} />
          <Text modifiers={[font({ textStyle: 'footnote', weight: 'semibold' }), lineLimit(1)]}>
            {content.title}
          </Text>
        </HStack>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ size: hasRows ? 44 : 24, weight: 'bold', design: 'serif' }),
            foregroundStyle(colors.text),
            lineLimit(1),
            minimumScaleFactor(0.6),
          ]}
        >
          {content.headline}
        </Text>
        <Text
          modifiers={[
            font({ textStyle: 'footnote', weight: 'medium' }),
            foregroundStyle(content.isWarning ? colors.danger : colors.textSecondary),
            lineLimit(2),
          ]}
        >
          {content.caption}
        </Text>
        {hasList ? null : rows.slice(0, 1)}
      </VStack>
      {hasList ? (
        <VStack alignment="leading" spacing={8}>
          {rows}
          <Text modifiers={[font({ textStyle: 'caption' }), foregroundStyle(colors.textSecondary)]}>
            {content.footer}
          </Text>
        </VStack>
      ) : null}
      <Spacer minLength={0} />
    </HStack>
  );
}

export const dueTodayWidget = createWidget('DueToday', WidgetLayout, {
  content: buildSignedOutMessage(DUE_TODAY_HEADER),
  colors: WIDGET_COLORS,
});

export const quickWeightWidget = createWidget('QuickWeight', WidgetLayout, {
  content: buildSignedOutMessage(QUICK_WEIGHT_HEADER),
  colors: WIDGET_COLORS,
});
