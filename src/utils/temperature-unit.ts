export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** Temperatures and humidity are shown, and compared with their targets, to one decimal. */
export function roundToTenth(value: number): number {
  // Adding 0 turns -0 into 0, which Intl would otherwise print with its sign.
  return Math.round(value * 10) / 10 + 0;
}

/** The value that the keeper sees in `unit`. */
export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return roundToTenth(unit === 'celsius' ? celsius : (celsius * 9) / 5 + 32);
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  // Six decimals drop floating-point noise: 87.8 °F is 31 °C, not 30.999999999999996.
  return unit === 'celsius' ? value : Number((((value - 32) * 5) / 9).toFixed(6));
}
