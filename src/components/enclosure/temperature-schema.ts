import { z } from 'zod';

import { recordSchemas } from '@/database/record-types';
import type { Formatters } from '@/i18n/formatters';
import { convertFromCelsius, convertToCelsius } from '@/utils/temperature-unit';

import { createOptionalNumberSchema } from '../form/field-schemas';

const celsiusSchema = recordSchemas.envReading.shape.tempC.unwrap();

/** The initial text of a `TemperatureField`. */
export function toTemperatureText(celsius: number | null, formatters: Formatters): string {
  const value = celsius === null ? null : convertFromCelsius(celsius, formatters.tempUnit);
  return formatters.formatNumberInput(value);
}

/** Reads an optional temperature as °C. An untouched field keeps `storedCelsius` exactly. */
export function createTemperatureSchema(
  storedCelsius: number | null,
  formatters: Formatters,
): z.ZodType<number | null, string> {
  const { tempUnit } = formatters;
  // The record's limits, converted so that a message names them in the keeper's unit.
  const displaySchema = z
    .number()
    .min(convertFromCelsius(celsiusSchema.minValue ?? -Infinity, tempUnit))
    .max(convertFromCelsius(celsiusSchema.maxValue ?? Infinity, tempUnit));

  return createOptionalNumberSchema(displaySchema.nullable(), formatters).transform((value) => {
    if (value === null) return null;
    const isUntouched =
      storedCelsius !== null && value === convertFromCelsius(storedCelsius, tempUnit);
    return isUntouched ? storedCelsius : convertToCelsius(value, tempUnit);
  });
}
