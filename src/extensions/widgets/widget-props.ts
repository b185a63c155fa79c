// The native build evaluates this file with every package import stubbed, so its imports are relative.
import { darkColors, lightColors, type Colors } from '../../constants/colors';
import texts from '../../i18n/en/extensions.json';

/** Everything that a widget shows. iOS stores it in a property list, which has no `null`. */
export interface WidgetContent {
  title: string;
  symbol: 'checklist' | 'scalemass.fill';
  /** A count, or a short message. */
  headline: string;
  caption: string;
  isWarning: boolean;
  /** The next tasks. With any, `headline` is their count. */
  rows: { title: string; isOverdue: boolean }[];
  footer: string;
  url: string;
}

type WidgetColors = Pick<
  Colors,
  'background' | 'surface' | 'text' | 'textSecondary' | 'accent' | 'danger'
>;

export interface WidgetProps {
  content: WidgetContent;
  colors: Record<'light' | 'dark', WidgetColors>;
}

export interface WidgetEntry {
  /** When `content` starts to apply, in epoch milliseconds. */
  startMs: number;
  content: WidgetContent;
}

export type WidgetHeader = Pick<WidgetContent, 'title' | 'symbol'>;

function pickWidgetColors(colors: Colors): WidgetColors {
  const { background, surface, text, textSecondary, accent, danger } = colors;
  return { background, surface, text, textSecondary, accent, danger };
}

export const WIDGET_COLORS: WidgetProps['colors'] = {
  light: pickWidgetColors(lightColors),
  dark: pickWidgetColors(darkColors),
};

export const DUE_TODAY_HEADER: WidgetHeader = {
  title: texts.widgets.dueToday,
  symbol: 'checklist',
};

export const QUICK_WEIGHT_HEADER: WidgetHeader = {
  title: texts.widgets.quickWeight,
  symbol: 'scalemass.fill',
};

export function buildMessage(
  header: WidgetHeader,
  headline: string,
  caption: string,
  url = 'scutebook://today',
): WidgetContent {
  return { ...header, headline, caption, isWarning: false, rows: [], footer: '', url };
}

/** It also shows before the app's first launch. */
export function buildSignedOutMessage(header: WidgetHeader): WidgetContent {
  return buildMessage(header, texts.widgets.signedOut, texts.widgets.signedOutHint);
}
