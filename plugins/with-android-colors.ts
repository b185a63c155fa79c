import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { darkColors } from '../src/constants/colors.ts';

/** Expo writes the light values, from `primaryColor` and `backgroundColor`. */
const NIGHT_COLORS = { colorPrimary: darkColors.accent, activityBackground: darkColors.background };

const withNightColors: ConfigPlugin = (config) =>
  withAndroidColorsNight(config, (modConfig) => {
    for (const [name, value] of Object.entries(NIGHT_COLORS)) {
      AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name, value });
    }
    return modConfig;
  });

/** Dialog buttons and text selection use `colorAccent`, which is teal by default. */
const withAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });

/** Gives the views that Android draws itself the app's colours, in both themes. */
const withAndroidColors: ConfigPlugin = (config) =>
  withPlugins(config, [withNightColors, withAccentColor]);

export default withAndroidColors;
