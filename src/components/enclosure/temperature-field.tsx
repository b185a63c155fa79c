import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/use-formatters';

import type { FieldProps } from '../form/field-row';
import { NumberField } from '../form/text-field';

type TemperatureFieldProps<Values extends FieldValues> = FieldProps<Values, string> & {
  placeholder?: string;
  autoFocus?: boolean;
};

/** Typed in the keeper's unit. `createTemperatureSchema` reads it as °C. */
export function TemperatureField<Values extends FieldValues>(
  props: TemperatureFieldProps<Values>,
): ReactNode {
  return <NumberField {...props} kind="signed" unit={useFormatters().temperatureSymbol} />;
}
