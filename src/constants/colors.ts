// This file imports nothing, because the widgets' build step evaluates it without React Native.

export const lightColors = {
  background: '#F8F4EA',
  surface: '#FFFDF8',
  surfaceInset: '#EFE8D8',
  /** The chosen segment, on `surfaceInset`. */
  surfaceRaised: '#FFFDF8',
  border: '#E4DCC8',
  text: '#26291F',
  textSecondary: '#62604E',
  accent: '#2F5D3F',
  onAccent: '#FFFDF8',
  accentSurface: '#E1EBDA',
  /** The track of a switch. Each has a contrast of 3:1 with the thumb and with `surface`. */
  switchOn: '#2F5D3F',
  switchOff: '#918D77',
  warning: '#855409',
  warningSurface: '#F8E9C8',
  danger: '#A5342A',
  dangerSurface: '#F8E2DD',
  series1: '#1F7A80',
  series2: '#B5651D',
  series3: '#7158B5',
  series4: '#B8436B',
  /** Text and icons on a photo's scrim. */
  onPhoto: '#FFFDF8',
  /** Icons on a category colour. */
  onCategory: '#26291F',
  scrim: 'rgba(16, 19, 14, 0.62)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#10130E',
  surface: '#1B2018',
  surfaceInset: '#272D22',
  surfaceRaised: '#46503C',
  border: '#30372A',
  text: '#F0EBDB',
  textSecondary: '#B1AF99',
  accent: '#A3CD8F',
  onAccent: '#12200F',
  accentSurface: '#26361F',
  switchOn: '#5E9B4E',
  switchOff: '#6B6F5E',
  warning: '#E9B75C',
  warningSurface: '#3A2E14',
  danger: '#F0917F',
  dangerSurface: '#40211B',
  series1: '#7CCBCF',
  series2: '#EDB06A',
  series3: '#B9A6F0',
  series4: '#F09AB6',
};
