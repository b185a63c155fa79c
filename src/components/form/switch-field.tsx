import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../switch-row';
import type { FieldProps } from './field-row';

export function SwitchField<Values extends FieldValues>(
  props: FieldProps<Values, boolean>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />;
}
